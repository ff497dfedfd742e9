import { range } from "es-toolkit";

import { EVERY_DAY, hasWeekday, isAllDayRule } from "@/rotation/timeRules";
import { toClockTime } from "@/rotation/wallClock";
import { formatList } from "@/utils/format";

// `context` is a result of `useTextContext`.

export const MIDNIGHT = "00:00";

// A button has one line, which must fit 320 dp at the largest font scale.
const MAX_BUTTON_NAME_LENGTH = 14;

export const WEEKDAY_NAMES = [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
    "Sunday"
];

/** Returns the short names of the days, and whether three or more run without a gap. */
const listWeekdays = (weekdays) => {
    const indexes = range(7).filter((index) => hasWeekday(weekdays, index));
    return {
        names: indexes.map((index) => WEEKDAY_NAMES[index].slice(0, 3)),
        isRange: indexes.length > 2 && indexes.at(-1) - indexes[0] === indexes.length - 1
    };
};

/** Returns "Every day", "Mon – Fri" or "Fri, Sat". */
export const formatWeekdays = (weekdays) => {
    if (weekdays === EVERY_DAY) return "Every day";
    const { names, isRange } = listWeekdays(weekdays);
    return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(", ");
};

/** Returns "22:00 – 06:00", "All day" or "All day from 05:00". */
export const formatWindow = (rule, { formatTime }) => {
    if (!isAllDayRule(rule)) return `${formatTime(rule.start)} – ${formatTime(rule.end)}`;
    return rule.start === MIDNIGHT ? "All day" : `All day from ${formatTime(rule.start)}`;
};

export const describeRule = (rule, context) =>
    `${formatWindow(rule, context)} · ${formatWeekdays(rule.weekdays)}`;

/** Explains a window that runs into the next day; null for any other. */
export const describeWindowEnd = (rule, { formatTime }) => {
    if (rule.start < rule.end || rule.end === MIDNIGHT) return null;
    return `Starts on the days you choose and ends at ${formatTime(rule.end)} the next day.`;
};

const describeDays = (weekdays) => {
    if (weekdays === EVERY_DAY) return "every day";
    const { names, isRange } = listWeekdays(weekdays);
    return `on ${isRange ? `${names[0]} to ${names.at(-1)}` : formatList(names)}`;
};

const describePeriod = (period, { formatTime }) => {
    const [start, end] = [period.start, period.end].map((time) => formatTime(time));
    const hours = isAllDayRule(period)
        ? `for 24 hours from ${start}`
        : `from ${start} to ${end}`;
    return `${describeDays(period.weekdays)} ${hours}`;
};

/** Returns { message, actionLabel } for one result of `findRuleOverlaps`. */
export const describeOverlap = ({ winner, loser, periods }, context) => {
    // A rule is named after its album, so two rules of one album need their hours too.
    const [winnerName, loserName] = [winner, loser].map((rule) =>
        winner.albumId === loser.albumId
            ? `${context.albumNames[rule.albumId]} (${formatWindow(rule, context)})`
            : context.albumNames[rule.albumId]
    );
    const periodText = formatList(
        periods.map((period) => describePeriod(period, context))
    );
    return {
        message: `${winnerName} and ${loserName} overlap ${periodText}. ${winnerName} wins.`,
        actionLabel: `Let ${loserName.length > MAX_BUTTON_NAME_LENGTH ? "the other rule" : loserName} win`
    };
};

export const getSourceName = (source, { albumNames }) => {
    if (!source) return "No change";
    return source.albumId ? albumNames[source.albumId] : "Single picture";
};

/** Reads out the result of `getDayTimeline`. */
export const describeTimeline = (segments, context) => {
    const parts = segments.map(({ startMinute, source }) => {
        const startTime = context.formatTime(toClockTime(startMinute));
        return `${getSourceName(source, context)} from ${startTime}`;
    });
    return `Today: ${parts.join(", ")}`;
};
