import { isEqual } from "es-toolkit";
import { useCallback } from "react";
import { useSelector } from "react-redux";

import { useNow } from "@/hooks/useNow";
import { selectScreenStatus } from "@/state/selectors/status";

export const useScreenStatus = (screen) => {
    const now = useNow();
    const selectStatus = useCallback(
        (state) => selectScreenStatus(state, screen, now),
        [screen, now]
    );
    return useSelector(selectStatus, isEqual);
};
