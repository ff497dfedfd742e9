import { useSelector } from "react-redux";

import { useNow } from "@/hooks/useNow";
import { selectAlbumUses } from "@/state/selectors/albums";
import { selectLeadScreen } from "@/state/selectors/rotation";
import { selectSource } from "@/state/selectors/schedule";
import { SCREENS } from "@/utils/screens";

const BADGES = {
    home: { label: "On Home", icon: "home-outline" },
    lock: { label: "On Lock", icon: "lock-outline" },
    both: { label: "Home and Lock", icon: "cellphone" },
    scheduled: { label: "Scheduled", icon: "clock-outline" }
};

const selectUsageBadge = (state, albumId, now) => {
    const screens = SCREENS.filter(
        (screen) =>
            selectSource(state, selectLeadScreen(state, screen), now)?.albumId === albumId
    );
    if (screens.length > 0) return screens.length > 1 ? BADGES.both : BADGES[screens[0]];

    const isScheduled = selectAlbumUses(state, albumId).some(
        ({ screen, kind, mode }) =>
            kind !== "picture" &&
            mode?.enabled !== false &&
            !state.screens[screen].mirrorHome
    );
    return isScheduled ? BADGES.scheduled : null;
};

/** Returns `{ label, icon }` for where the album shows now or will show, or null. */
export const useUsageBadge = (albumId) => {
    const now = useNow();
    return useSelector((state) => selectUsageBadge(state, albumId, now));
};
