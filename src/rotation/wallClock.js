import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

/** Converts "HH:mm" to minutes after midnight. */
export const parseClockTime = (clockTime) =>
    Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** Converts minutes to "HH:mm", wrapping at midnight. */
export const toClockTime = (minutes) =>
    [Math.floor((minutes % minutesInDay) / 60), minutes % 60]
        .map((part) => String(part).padStart(2, "0"))
        .join(":");

export const getMinuteOfDay = (date) => date.getHours() * 60 + date.getMinutes();

/** Returns 0 for Monday to 6 for Sunday. */
export const getWeekdayIndex = (date) => (date.getDay() + 6) % 7;

/**
 * Returns the epoch time at which the local clock first reaches `minuteOfDay`,
 * `dayOffset` days after `date`. A time that DST skips is reached at the jump.
 */
export const getWallClockTime = (date, dayOffset, minuteOfDay) => {
    const day = date.getDate() + dayOffset;
    const localDate = new Date(date.getFullYear(), date.getMonth(), day, 0, minuteOfDay);
    // Date moves a skipped time forward by the length of the jump.
    const offset = localDate.getTimezoneOffset();
    let time = localDate.getTime();
    if (getMinuteOfDay(localDate) === minuteOfDay) return time;
    while (new Date(time - millisecondsInMinute).getTimezoneOffset() === offset) {
        time -= millisecondsInMinute;
    }
    return time;
};
