import Banner from "@/components/Common/Banner";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import ValueRow from "@/components/Common/ValueRow";
import { formatBytes, formatCount } from "@/utils/format";
import { isolateText } from "@/utils/isolateText";
import { MAX_PICTURE_COUNT, STORAGE_RESERVE_BYTES } from "@/utils/limits";

/** Asks before a large `directory`, a result of `measureDirectory` with its name, is copied. */
const LargeDirectoryDialog = ({ directory, onConfirm, onDismiss }) => {
    if (!directory) return null;
    const { name, pictureCount, totalBytes, freeBytes, exceedsFreeSpace, exceedsLimit } =
        directory;

    return (
        <ConfirmDialog
            visible
            title={`Copy ${formatCount(pictureCount, "picture")}?`}
            message={`Wallturn keeps its own copy of each picture in ${isolateText(name)}. Copies are usually smaller than the originals.`}
            confirmLabel="Continue"
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        >
            <ValueRow label="Size of the originals" value={formatBytes(totalBytes)} />
            <ValueRow label="Free on this phone" value={formatBytes(freeBytes)} />
            {exceedsLimit && (
                <Banner
                    message={`Wallturn holds up to ${formatCount(MAX_PICTURE_COUNT, "picture")}, so some will be left out.`}
                />
            )}
            {exceedsFreeSpace && (
                <Banner
                    message={`They may not all fit: copying stops when your phone has ${formatBytes(STORAGE_RESERVE_BYTES)} left.`}
                />
            )}
        </ConfirmDialog>
    );
};

export default LargeDirectoryDialog;
