import { ActivityIndicator } from "react-native";

import FieldError from "@/components/Common/FieldError";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import { useColors } from "@/theme/useColors";
import { formatBytes, formatCount } from "@/utils/format";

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
    const colors = useColors();

    return (
        <>
            <RowGroup>
                {isMeasuring ? (
                    <ListRow
                        icon="folder-search-outline"
                        title="Counting pictures…"
                        trailing={
                            <ActivityIndicator
                                accessibilityLabel="Counting"
                                color={colors.accent}
                            />
                        }
                    />
                ) : (
                    <ListRow
                        icon="folder-outline"
                        disabled={disabled}
                        onPress={onPress}
                        {...describeDirectory(album, directory)}
                    />
                )}
            </RowGroup>
            <FieldError message={error} />
        </>
    );
};

export default DirectoryRow;
