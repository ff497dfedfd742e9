import { createSelector } from "@reduxjs/toolkit";

import { canTriggerChange } from "@/rotation/dueTimes";
import { getForwardPictureIds } from "@/rotation/history";
import { getModeAlbumId, isModeActive } from "@/rotation/modes";
import { isolateText } from "@/utils/isolateText";
import { SCREENS } from "@/utils/screens";

import { selectAlbums } from "./albums";
import { selectPictureCount } from "./pictures";
import { selectCurrentPicture, selectLeadScreen } from "./rotation";
import {
    selectForecast,
    selectHoldReason,
    selectIsSetUp,
    selectSource
} from "./schedule";

// The facts that the screens put into words.

/** Returns the names by album id, ready for use inside a sentence. */
export const selectAlbumNames = createSelector([selectAlbums], (albums) =>
    Object.fromEntries(albums.map(({ id, name }) => [id, isolateText(name)]))
);

/**
 * Returns a new object that says why a screen shows its picture and when that changes.
 * A mirrored Lock gets the facts of Home. Times are epoch ms or null.
 */
export const selectScreenStatus = (state, screen, now) => {
    const leadScreen = selectLeadScreen(state, screen);
    const rotation = state.rotation[leadScreen];
    const picture = selectCurrentPicture(state, leadScreen);
    const forecast = selectForecast(state, screen, now);
    const { source, nextBoundary } = forecast;

    const isSourceShown =
        source !== null && [picture?.id, picture?.albumId].includes(source.id);
    const isOnlyPicture =
        isSourceShown && selectPictureCount(state, source.albumId) === 1;
    const changeTimes = [
        !isOnlyPicture && forecast.timerDueTime,
        nextBoundary?.source && nextBoundary.time
    ].filter(Boolean);
    const isSourceEnding = nextBoundary && nextBoundary.source?.id !== source?.id;

    return {
        isSetUp: selectIsSetUp(state, screen),
        isMirrored: leadScreen !== screen,
        holdReason: selectHoldReason(state, screen),
        source,
        sourceEndTime: isSourceEnding ? nextBoundary.time : null,
        shownAlbumId: picture?.albumId ?? null,
        isSourceShown,
        isSetByHand:
            Boolean(picture) && !isSourceShown && rotation.sourceId === source?.id,
        isOnlyPicture,
        hasNext:
            getForwardPictureIds(rotation, source).length > 0 ||
            (!isOnlyPicture && canTriggerChange({ source, rotation })),
        changesOnLock: !isOnlyPicture && forecast.changesOnLock,
        nextChangeTime: changeTimes.length > 0 ? Math.min(...changeTimes) : null
    };
};

/**
 * Returns a new { outcome, winnerName } for a mode. `outcome` is "inactive", "winning",
 * "outranked" (by the mode `winnerName`), "mirrored" or "empty".
 */
export const selectModeStatus = (state, mode, now) => {
    const sources = SCREENS.filter((screen) => getModeAlbumId(mode, screen)).map(
        (screen) => selectSource(state, screen, now)
    );
    if (sources.length === 0 || !isModeActive(mode, state.session.device)) {
        return { outcome: "inactive" };
    }
    const winners = sources.map((source) => source?.mode).filter(Boolean);
    if (winners.some(({ id }) => id === mode.id)) return { outcome: "winning" };
    const winner = winners.find(({ priority }) => priority > mode.priority);
    if (winner) return { outcome: "outranked", winnerName: winner.name };
    const isMirrored = !mode.homeAlbumId && state.screens.lock.mirrorHome;
    return { outcome: isMirrored ? "mirrored" : "empty" };
};
