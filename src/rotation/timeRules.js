import { minutesInDay } from "date-fns/constants";

import {
    getMinuteOfDay,
    getWallClockTime,
    getWeekdayIndex,
    parseClockTime
} from "./wallClock";

export const EVERY_DAY = 127;

/** `weekdayIndex` is 0 for Monday and wraps, so -1 is Sunday. */
export const hasWeekday = (weekdays, weekdayIndex) =>
    (weekdays & (1 << ((weekdayIndex + 7) % 7))) !== 0;

export const isAllDayRule = (rule) => rule.start === rule.end;

/** Returns the length of the rule's window in wall-clock minutes, 1..1440. */
export const getRuleDuration = (rule) =>
    isAllDayRule(rule)
        ? minutesInDay
        : (parseClockTime(rule.end) - parseClockTime(rule.start) + minutesInDay) %
          minutesInDay;

/** Returns 0 when the rule's start time last passed today, or -1 for yesterday. */
const getStartDayOffset = (rule, date) =>
    getMinuteOfDay(date) >= parseClockTime(rule.start) ? 0 : -1;

/** A window includes its start, excludes its end and belongs to its start day. */
export const isTimeRuleActive = (rule, date) => {
    const dayOffset = getStartDayOffset(rule, date);
    const elapsedMinutes =
        getMinuteOfDay(date) - parseClockTime(rule.start) - dayOffset * minutesInDay;
    return (
        elapsedMinutes < getRuleDuration(rule) &&
        hasWeekday(rule.weekdays, getWeekdayIndex(date) + dayOffset)
    );
};

/** Returns the epoch time at which the window of a rule active at `date` began. */
export const getWindowStartTime = (rule, date) =>
    getWallClockTime(date, getStartDayOffset(rule, date), parseClockTime(rule.start));

/** Returns the distinct minutes of the day at which a rule starts or ends, ascending. */
export const getBoundaryMinutes = (timeRules) =>
    [...new Set(timeRules.flatMap((rule) => [rule.start, rule.end]))]
        .map(parseClockTime)
        .sort((first, second) => first - second);
