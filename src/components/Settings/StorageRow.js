import ListRow from "@/components/Common/ListRow";
import { useDiskUsage } from "@/hooks/useDiskUsage";
import { formatBytes } from "@/utils/format";

// Paths are relative to the document directory.
const DOCUMENT_DIRECTORY = "";

const describeUsage = ({ usedBytes, freeBytes, hasFailed }) => {
    if (hasFailed) return "Couldn’t be measured";
    if (usedBytes === undefined) return "Measuring…";
    return `${formatBytes(usedBytes)} · ${formatBytes(freeBytes)} free`;
};

const StorageRow = () => {
    const subtitle = describeUsage(useDiskUsage(DOCUMENT_DIRECTORY));
    return <ListRow icon="chart-donut" title="Storage used" subtitle={subtitle} />;
};

export default StorageRow;
