import { minutesInDay } from "date-fns/constants";

import { getRuleDuration, hasWeekday } from "./timeRules";
import { parseClockTime, toClockTime } from "./wallClock";

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const getWindow = (rule, dayOffset) => {
    const start = parseClockTime(rule.start) + dayOffset * minutesInDay;
    return { start, end: start + getRuleDuration(rule) };
};

/** Returns the period shared with a window of `loser` that starts `dayOffset` later. */
const findSharedPeriod = (winner, loser, dayOffset) => {
    const winnerWindow = getWindow(winner, 0);
    const loserWindow = getWindow(loser, dayOffset);
    const start = Math.max(winnerWindow.start, loserWindow.start);
    const end = Math.min(winnerWindow.end, loserWindow.end);
    if (start >= end) return null;

    const startDayOffset = Math.floor(start / minutesInDay);
    const weekdays = WEEKDAY_INDEXES.filter(
        (index) =>
            hasWeekday(winner.weekdays, index) &&
            hasWeekday(loser.weekdays, index + dayOffset)
    ).reduce((mask, index) => mask | (1 << ((index + startDayOffset) % 7)), 0);
    if (weekdays === 0) return null;
    return { weekdays, start: toClockTime(start), end: toClockTime(end) };
};

/**
 * Returns { winner, loser, periods } for each overlapping pair of one screen's rules,
 * given in winning order. A period is { weekdays, start, end }, read like a rule.
 */
export const findRuleOverlaps = (timeRules) =>
    timeRules
        .flatMap((winner, index) =>
            timeRules.slice(index + 1).map((loser) => ({
                winner,
                loser,
                periods: [-1, 0, 1]
                    .map((dayOffset) => findSharedPeriod(winner, loser, dayOffset))
                    .filter(Boolean)
            }))
        )
        .filter(({ periods }) => periods.length > 0);
