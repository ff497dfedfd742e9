import { minutesInDay } from "date-fns/constants";

import { resolveSource } from "./resolveSource";
import { getBoundaryMinutes } from "./timeRules";
import { getWallClockTime } from "./wallClock";

/**
 * Returns the day of `date` as consecutive { startMinute, endMinute, source } segments.
 * Modes are left out, because nothing tells when they start or end.
 */
export const getDayTimeline = (setup, date) => {
    const scheduledSetup = { ...setup, modes: [] };
    const segments = [];
    for (const startMinute of new Set([0, ...getBoundaryMinutes(setup.timeRules)])) {
        const startDate = new Date(getWallClockTime(date, 0, startMinute));
        const source = resolveSource(scheduledSetup, startDate);
        const lastSegment = segments[segments.length - 1];
        if (lastSegment && lastSegment.source?.id === source?.id) continue;
        if (lastSegment) lastSegment.endMinute = startMinute;
        segments.push({ startMinute, endMinute: minutesInDay, source });
    }
    return segments;
};
