import { useSelector } from "react-redux";

import { useNow } from "@/hooks/useNow";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { selectAlbumNames } from "@/state/selectors/status";

/** Returns the `context` argument of the functions in wording/. */
export const useTextContext = () => ({
    now: useNow(),
    formatTime: useTimeFormat(),
    albumNames: useSelector(selectAlbumNames)
});
