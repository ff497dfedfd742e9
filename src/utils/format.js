import { format, parse } from "date-fns";

const BYTE_UNITS = ["KB", "MB", "GB", "TB"];

const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (value) => numberFormat.format(value);

/** Returns "1 picture" or "3,012 pictures". */
export const formatCount = (itemCount, singular, plural = `${singular}s`) =>
    `${formatNumber(itemCount)} ${itemCount === 1 ? singular : plural}`;

/** Returns "640 KB" or "2.9 GB", in the decimal units that Android's settings use. */
export const formatBytes = (byteCount) => {
    let value = byteCount / 1000;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
    }
    const fractionDigits = value < 10 && unitIndex > 0 ? 1 : 0;
    return `${Number(value.toFixed(fractionDigits))} ${BYTE_UNITS[unitIndex]}`;
};

// "HH:mm" is parsed on a date without a DST change, where every time of day exists.
const REFERENCE_DATE = new Date(2001, 0, 1);

/** Returns "22:00" or "10:00 PM". `time` is a Date, epoch ms or "HH:mm". */
export const formatTime = (time, is24Hour) => {
    const date = typeof time === "string" ? parse(time, "HH:mm", REFERENCE_DATE) : time;
    return format(date, is24Hour ? "HH:mm" : "h:mm a");
};

/** Returns "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export const formatList = (items) =>
    items.length < 2
        ? items.join("")
        : `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;
