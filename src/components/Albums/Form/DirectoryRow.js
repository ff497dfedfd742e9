import FieldNote from "@/components/Common/FieldNote";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import { formatBytes, formatCount } from "@/utils/format";

import { MEASURING_LABEL } from "../importText";
import BusyRow from "./BusyRow";

const describeDirectory = (album, directory) => {
    if (directory) {
        const { name, pictureCount, totalBytes } = directory;
        const size = `${formatCount(pictureCount, "picture")} · ${formatBytes(totalBytes)}`;
        return { title: name, subtitle: pictureCount > 0 ? size : "No pictures yet" };
    }
    if (!album?.folderUri) {
        return { title: "Choose a folder", subtitle: "Folders inside it are included" };
    }
    return {
        title: album.folderName,
        subtitle: album.accessLost
            ? "Access lost – reselect folder"
            : "Tap to choose another folder"
    };
};

/** Shows the newly picked `directory`, or else the one that `album` follows. */
const DirectoryRow = ({ album, directory, error, isMeasuring, disabled, onPress }) => {
    if (isMeasuring) {
        return <BusyRow icon="folder-search-outline" title={MEASURING_LABEL} />;
    }

    return (
        <>
            <RowGroup>
                <ListRow
                    icon="folder-outline"
                    disabled={disabled}
                    onPress={onPress}
                    {...describeDirectory(album, directory)}
                />
            </RowGroup>
            <FieldNote error={error} />
        </>
    );
};

export default DirectoryRow;
