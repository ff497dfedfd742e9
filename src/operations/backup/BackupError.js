import { UserFacingError } from "@/utils/errors";
import { formatBytes, formatCount, formatNumber } from "@/utils/format";
import { MAX_PICTURE_COUNT } from "@/utils/limits";

const SLICE_NAMES = {
    albums: "albums",
    pictures: "pictures",
    ignoredFiles: "followed folders",
    queues: "picture order",
    rotation: "wallpaper history",
    screens: "screen settings",
    timeRules: "time rules",
    modes: "modes",
    settings: "settings"
};

const getSliceName = (slice) => SLICE_NAMES[slice] ?? "details";

const USER_MESSAGES = {
    insufficientSpace: ({ requiredBytes, freeBytes }) =>
        `This needs ${formatBytes(requiredBytes)} of free storage, and the phone has ${formatBytes(freeBytes)}. Free up some space and try again.`,
    writeFailed: () =>
        "Wallturn couldn’t write to the phone’s storage. Check that it isn’t full, and try again.",
    copyFailed: () =>
        "The backup couldn’t be saved in that folder. Check that it has enough space, or choose another one.",
    unreadableFile: () =>
        "This file couldn’t be read. If it’s kept online, download it to the phone first.",
    invalidArchive: () =>
        "This file is incomplete or isn’t a zip file. Copy the backup to the phone again.",
    damagedArchive: () =>
        "This file is damaged or protected by a password, so it couldn’t be unpacked.",
    notBackup: () => "This file isn’t a Wallturn backup.",
    newerVersion: () =>
        "This backup was made by a newer version of Wallturn. Update the app, then try again.",
    unsafePath: () =>
        "This backup refers to files outside itself, so it isn’t safe to restore.",
    invalidJson: () => "This backup is damaged: its list of contents can’t be read.",
    invalidValue: ({ slice }) =>
        `This backup is damaged: there’s an invalid value in its ${getSliceName(slice)}.`,
    invalidReference: ({ slice }) =>
        `This backup is damaged: something in its ${getSliceName(slice)} is listed twice or refers to something missing.`,
    missingPictures: ({ missingCount }) =>
        `This backup is incomplete: it’s missing ${formatCount(missingCount, "picture")}.`,
    tooManyPictures: ({ pictureCount }) =>
        `This backup has ${formatNumber(pictureCount)} pictures, and Wallturn holds up to ${formatNumber(MAX_PICTURE_COUNT)}.`,
    tooLarge: () => "This backup holds more than Wallturn can store."
};

/** A backup or restore that was refused or failed. `code` is a key of USER_MESSAGES. */
export class BackupError extends UserFacingError {
    constructor(code, { cause, ...details } = {}) {
        super(`${code}: ${JSON.stringify(details)}`, {
            userMessage: USER_MESSAGES[code](details),
            cause
        });
        this.code = code;
    }
}

/** Returns a rejection handler that gives `code` to any error without a user message. */
export const rethrowAs = (code) => (cause) => {
    throw cause instanceof UserFacingError ? cause : new BackupError(code, { cause });
};
