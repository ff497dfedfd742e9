import { formatCount, formatNumber } from "@/utils/format";
import { MAX_PICTURE_COUNT } from "@/utils/limits";

export const PICKING_LABEL = "Getting your photos…";
export const MEASURING_LABEL = "Counting pictures…";

const STOP_NOTICES = {
    cancelled: { tone: "info", title: "Stopped adding pictures" },
    storageFull: {
        tone: "error",
        title: "Phone storage is full",
        advice: "Free up some space, then try again."
    },
    libraryFull: {
        tone: "error",
        title: `Wallturn holds up to ${formatNumber(MAX_PICTURE_COUNT)} pictures`,
        advice: "Remove some to add the rest."
    },
    saveFailed: {
        tone: "error",
        title: "Some pictures couldn’t be saved",
        advice: "Try adding them again."
    }
};

/** Returns the `{ label, progress }` of a progress bar for a running import. */
export const describeImportProgress = ({ phase, processedCount, totalCount }) => {
    if (phase === "scanning" || totalCount === 0) return { label: "Looking for photos…" };
    const pictureNumber = Math.min(processedCount + 1, totalCount);
    return {
        label: `Adding ${formatNumber(pictureNumber)} of ${formatNumber(totalCount)}`,
        progress: processedCount / totalCount
    };
};

/** Returns the `{ tone, icon, title, message }` of a banner for a finished import. */
export const describeImportResult = ({
    addedCount,
    duplicateCount,
    skippedCount,
    stopReason
}) => {
    const addedText =
        addedCount > 0
            ? `${formatCount(addedCount, "picture")} added`
            : "No new pictures";
    const details = [
        duplicateCount > 0 &&
            `${formatCount(duplicateCount, "was", "were")} already in the album.`,
        skippedCount > 0 &&
            `${formatCount(skippedCount, "file was", "files were")} skipped: damaged or not a supported picture.`
    ].filter(Boolean);

    if (stopReason) {
        const { advice, ...notice } = STOP_NOTICES[stopReason];
        const sentences = [`${addedText}.`, ...details, advice];
        return { ...notice, message: sentences.filter(Boolean).join(" ") };
    }
    const appearance =
        skippedCount > 0
            ? { tone: "warning" }
            : { tone: "info", icon: "check-circle-outline" };
    return { ...appearance, title: addedText, message: details.join(" ") };
};
