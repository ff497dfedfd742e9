import { millisecondsInMinute } from "date-fns/constants";
import { minBy } from "es-toolkit";

import { changeSession } from "@/state/reducers/sessionReducer";
import { selectAlbum } from "@/state/selectors/albums";
import { selectCurrentPicture, selectHasPrevious } from "@/state/selectors/rotation";
import {
    selectForecast,
    selectHoldReason,
    selectIsSetUp,
    selectModes,
    selectNeedsLockMonitor
} from "@/state/selectors/schedule";
import { logError } from "@/utils/errors";
import { formatInterval } from "@/utils/intervals";
import { SCREENS } from "@/utils/screens";

// An alarm in the past would fire at once, and loop while a change fails or is held.
const RETRY_DELAY_MS = 15 * millisecondsInMinute;

const selectAlarm = (state, now) => {
    const alarms = SCREENS.filter(
        (screen) => selectHoldReason(state, screen) !== "paused"
    )
        .map((screen) => selectForecast(state, screen, now))
        .flatMap(({ timerDueTime, nextBoundary }) => [
            nextBoundary && { time: nextBoundary.time, allowWhileIdle: true },
            timerDueTime && {
                time: timerDueTime > now ? timerDueTime : now + RETRY_DELAY_MS,
                allowWhileIdle: false
            }
        ])
        .filter(Boolean);
    return minBy(alarms, ({ time }) => time) ?? null;
};

const selectShortcuts = (state) => {
    const shortcuts = selectModes(state)
        .filter(({ kind }) => kind === "manual")
        .map(({ id, name }) => ({ modeId: id, label: name }));
    return shortcuts.length > 0
        ? [{ modeId: null, label: "Normal schedule" }, ...shortcuts]
        : [];
};

const selectWidgetSubtitle = (state, now) => {
    if (!selectIsSetUp(state, "home")) return "Tap to choose an album";
    const { source } = selectForecast(state, "home", now);
    const { trigger, intervalMin } = state.screens.home;
    if (!source) return "Nothing to show right now";
    if (selectHoldReason(state, "home")) return "Paused";
    if (source.kind === "picture") return "Single picture";
    return trigger === "onLock"
        ? "Changes when you lock"
        : `Every ${formatInterval(intervalMin)}`;
};

const selectWidget = (state, now) => {
    const isSetUp = selectIsSetUp(state, "home");
    const album = selectAlbum(state, selectCurrentPicture(state, "home")?.albumId);
    return {
        isSetUp,
        title: isSetUp ? (album?.name ?? "Home screen") : "Home isn’t set up",
        subtitle: selectWidgetSubtitle(state, now),
        path: state.rotation.home.renderedPath,
        hasPrevious: selectHasPrevious(state, "home")
    };
};

const syncLockMonitor =
    (now) =>
    async (dispatch, getState, { services: { wallpaper } }) => {
        const isNeeded = selectNeedsLockMonitor(getState(), now);
        await wallpaper.setLockMonitorEnabled(isNeeded);
        const isLockMonitorStopped =
            isNeeded && !(await wallpaper.isLockMonitorRunning());
        dispatch(changeSession({ isLockMonitorStopped }));
    };

/** Brings the alarm, lock monitor, shortcuts and widget in line with the state. */
export const syncSystem =
    () =>
    async (dispatch, getState, { services: { clock, wallpaper } }) => {
        const state = getState();
        const now = clock.now();
        const updates = [
            wallpaper.setAlarm(selectAlarm(state, now)),
            dispatch(syncLockMonitor(now)),
            wallpaper.setShortcuts(selectShortcuts(state)),
            wallpaper.updateWidget(selectWidget(state, now))
        ];
        await Promise.all(updates.map((update) => update.catch(logError)));
    };
