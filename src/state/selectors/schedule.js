import { createSelector } from "@reduxjs/toolkit";

import { canTriggerChange, getNextBoundary, getTimerDueTime } from "@/rotation/dueTimes";
import { getModeAlbumId } from "@/rotation/modes";
import { sortByPriority } from "@/rotation/priority";
import { resolveSource } from "@/rotation/resolveSource";
import { SCREENS } from "@/utils/screens";

import { selectFilledAlbumIds } from "./albums";
import { selectLeadScreen } from "./rotation";

/** Returns the modes in winning order. */
export const selectModes = createSelector([(state) => state.modes], sortByPriority);

/** Returns the screen's time rules in winning order. */
export const selectTimeRules = createSelector(
    [(state) => state.timeRules, (state, screen) => screen],
    (timeRules, screen) =>
        sortByPriority(timeRules.filter((rule) => rule.screen === screen))
);

/** Returns the `setup` argument of the functions in `@/rotation`. */
export const selectSetup = createSelector(
    [
        (state, screen) => state.screens[screen],
        selectModes,
        selectTimeRules,
        (state) => state.session.device,
        selectFilledAlbumIds
    ],
    (config, modes, timeRules, device, filledAlbumIds) => ({
        config,
        modes,
        timeRules,
        device,
        filledAlbumIds
    })
);

/** Returns a new `resolveSource` result; a mirrored Lock gets `kind: "mirror"`. */
export const selectSource = (state, screen, now) => {
    if (!state.screens[screen].mirrorHome) {
        return resolveSource(selectSetup(state, screen), new Date(now));
    }
    const { currentPictureId: pictureId, lastChangedAt } = state.rotation.home;
    // The id names Home's last change, so Lock is due exactly once after each.
    return (
        pictureId && { kind: "mirror", id: `${pictureId}@${lastChangedAt}`, pictureId }
    );
};

const selectHasAssignedAlbum = (state, screen) =>
    state.screens[screen].defaultAlbumId !== null ||
    selectTimeRules(state, screen).length > 0 ||
    state.modes.some((mode) => mode.enabled && getModeAlbumId(mode, screen));

/** Returns whether anything is assigned to the screen, even if it does not resolve. */
export const selectIsSetUp = (state, screen) => {
    const leadScreen = selectLeadScreen(state, screen);
    return (
        state.screens[leadScreen].singlePictureId !== null ||
        selectHasAssignedAlbum(state, leadScreen)
    );
};

/** Returns why automatic changes are held back: "paused", "batterySaver" or null. */
export const selectHoldReason = (state, screen) => {
    if (state.screens[selectLeadScreen(state, screen)].paused) return "paused";
    const { isBatterySaver } = state.session.device;
    return state.settings.pauseOnBatterySaver && isBatterySaver ? "batterySaver" : null;
};

/**
 * Returns a new { source, timerDueTime, nextBoundary, changesOnLock } for the screen's
 * lead screen, regardless of any hold. `nextBoundary` is { time, source } or null.
 */
export const selectForecast = (state, screen, now) => {
    const leadScreen = selectLeadScreen(state, screen);
    const config = state.screens[leadScreen];
    const rotation = state.rotation[leadScreen];
    const source = selectSource(state, leadScreen, now);
    return {
        source,
        timerDueTime: source && getTimerDueTime({ source, config, rotation }),
        nextBoundary: getNextBoundary(selectSetup(state, leadScreen), now),
        changesOnLock:
            config.trigger === "onLock" && canTriggerChange({ source, rotation })
    };
};

// An alarm may not start the monitor, so it also runs for an album that wins only later.
export const selectNeedsLockMonitor = (state, now) =>
    SCREENS.some((screen) => {
        const { trigger, paused, mirrorHome } = state.screens[screen];
        if (trigger !== "onLock" || paused || mirrorHome) return false;
        return (
            selectHasAssignedAlbum(state, screen) ||
            selectForecast(state, screen, now).changesOnLock
        );
    });
