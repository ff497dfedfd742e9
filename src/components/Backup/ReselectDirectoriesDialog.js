import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import AlbumCover from "@/components/Common/AlbumCover";
import ListRow from "@/components/Common/ListRow";
import { selectAlbums } from "@/state/selectors/albums";
import { isolateText } from "@/utils/isolateText";

import NoticeDialog from "./NoticeDialog";

/** Lists the followed albums after a restore, because a grant does not move with a backup. */
const ReselectDirectoriesDialog = ({ onDismiss }) => {
    const router = useRouter();
    const albums = useSelector(selectAlbums).filter(({ source }) => source === "folder");

    const openAlbum = (albumId) => {
        onDismiss();
        router.navigate(`/albums/${albumId}`);
    };

    return (
        <NoticeDialog
            title="Backup restored"
            message="Your pictures are back. To keep adding new ones, open each album below and reselect its folder."
            dismissLabel="Later"
            onDismiss={onDismiss}
        >
            {albums.map(({ id, name, folderName }) => (
                <ListRow
                    key={id}
                    compact
                    leading={<AlbumCover albumId={id} size={40} />}
                    title={name}
                    subtitle={folderName && `Folder: ${isolateText(folderName)}`}
                    onPress={() => openAlbum(id)}
                />
            ))}
        </NoticeDialog>
    );
};

export default ReselectDirectoriesDialog;
