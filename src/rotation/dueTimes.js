import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

import { resolveSource } from "./resolveSource";
import { getBoundaryMinutes, isAllDayRule } from "./timeRules";
import { getWallClockTime } from "./wallClock";

// Rules repeat weekly, so any boundary occurs within this many days.
const LOOKAHEAD_DAY_COUNT = 8;

/** Returns false when a trigger would only set the picture that is already shown. */
export const canTriggerChange = ({ source, rotation }) =>
    source !== null && source.pictureId !== rotation.currentPictureId;

/** Returns the epoch time at which the screen's timer is due, or null without one. */
export const getTimerDueTime = ({ source, config, rotation }) => {
    if (config.trigger !== "timer" || source.kind === "mirror") return null;
    if (!rotation.lastChangedAt || !canTriggerChange({ source, rotation })) return null;
    // The daily window start replaces the timer, which would fire too on a 25-hour day.
    const changesDaily = source.kind === "rule" && isAllDayRule(source.rule);
    if (changesDaily && config.intervalMin === minutesInDay) return null;
    return Date.parse(rotation.lastChangedAt) + config.intervalMin * millisecondsInMinute;
};

/** Returns whether a screen that resolves to `source` should change at `now`. */
export const isChangeDue = ({ source, config, rotation, now, isLockEvent }) => {
    if (source.id !== rotation.sourceId || !rotation.currentPictureId) return true;
    if (source.kind === "mirror") return false;
    if (source.windowStartTime > Date.parse(rotation.lastChangedAt)) return true;
    if (config.trigger === "onLock") {
        return isLockEvent && canTriggerChange({ source, rotation });
    }
    const timerDueTime = getTimerDueTime({ source, config, rotation });
    return timerDueTime !== null && timerDueTime <= now;
};

/**
 * Returns { time, source } for the first rule boundary after `now` at which the source
 * changes or a winning window starts, or null. The device state is taken as constant.
 */
export const getNextBoundary = (setup, now) => {
    const date = new Date(now);
    const currentSourceId = resolveSource(setup, date)?.id;
    const boundaryMinutes = getBoundaryMinutes(setup.timeRules);

    for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAY_COUNT; dayOffset += 1) {
        for (const minuteOfDay of boundaryMinutes) {
            const time = getWallClockTime(date, dayOffset, minuteOfDay);
            if (time <= now) continue;
            const source = resolveSource(setup, new Date(time));
            if (source?.id !== currentSourceId || source?.windowStartTime === time) {
                return { time, source };
            }
        }
    }
    return null;
};
