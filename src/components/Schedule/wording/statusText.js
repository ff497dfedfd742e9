import { differenceInCalendarDays, format } from "date-fns";
import { millisecondsInHour } from "date-fns/constants";

import { SCREEN_NAMES } from "@/utils/screens";

// `status` is a result of `selectScreenStatus`, and `context` one of `useTextContext`.

// Within this span a clock time is unambiguous without its day.
const NEAR_FUTURE_MS = 12 * millisecondsInHour;

const MODE_CONDITIONS = {
    dnd: "during Do Not Disturb",
    dark: "with dark theme",
    charging: "while charging"
};

const HOLD_TEXTS = { paused: "Paused", batterySaver: "Paused by battery saver" };

/** Returns "06:00", "09:00 tomorrow", "09:00 on Sat" or "09:00 next Mon". */
const formatFutureTime = (time, { now, formatTime }) => {
    const dayCount = differenceInCalendarDays(time, now);
    if (dayCount === 0 || time - now < NEAR_FUTURE_MS) return formatTime(time);
    if (dayCount === 1) return `${formatTime(time)} tomorrow`;
    return `${formatTime(time)} ${dayCount < 7 ? "on" : "next"} ${format(time, "EEE")}`;
};

const describeCause = ({ source, sourceEndTime }, context) => {
    if (source.kind === "album") return "default album";
    if (source.kind === "mode") {
        return MODE_CONDITIONS[source.mode.kind] ?? `for ${source.mode.name}`;
    }
    return sourceEndTime
        ? `until ${formatFutureTime(sourceEndTime, context)}`
        : "by time rule";
};

/** Returns the status line that says why the screen shows its picture. */
export const describeReason = (status, context) => {
    if (status.isMirrored) return "Same as Home";
    if (!status.isSetUp) return "Not set up";
    if (!status.source) return "Nothing to show now";

    const albumName = context.albumNames[status.shownAlbumId];
    if (status.isSetByHand) return `${albumName}, set by you`;
    if (!status.isSourceShown) return albumName ?? "No picture set yet";
    if (status.source.kind === "picture") return "Single picture";
    return `${albumName}, ${describeCause(status, context)}`;
};

/** Returns the status line that says when the picture changes. */
export const describeNextChange = (status, context) => {
    const { nextChangeTime } = status;
    if (!status.isSetUp) return "Stays as it is";
    if (status.holdReason) return HOLD_TEXTS[status.holdReason];
    if (status.changesOnLock) return "Next when you lock";
    if (nextChangeTime === null) {
        return status.isOnlyPicture ? "Only picture in the album" : "Stays as it is";
    }
    return nextChangeTime <= context.now
        ? "Next change is due"
        : `Next at about ${formatFutureTime(nextChangeTime, context)}`;
};

/** Says which mode or rule wins over the screen's default; null when none does. */
export const describeOverride = (screen, status, context) => {
    const { source, sourceEndTime } = status;
    if (source?.kind !== "mode" && source?.kind !== "rule") return null;

    const choice = `${SCREEN_NAMES[screen]} uses ${context.albumNames[source.albumId]}`;
    if (source.kind === "mode") return `${choice} while ${source.mode.name} is on.`;
    return sourceEndTime
        ? `${choice} until ${formatFutureTime(sourceEndTime, context)}, because a time rule wins.`
        : `${choice} for now, because a time rule wins.`;
};
