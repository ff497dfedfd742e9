import EmptyState from "@/components/Common/EmptyState";
import Screen from "@/components/Common/Screen";
import { isolateText } from "@/utils/isolateText";

import AddPicturesButton from "./AddPicturesButton";
import AlbumHeader from "./AlbumHeader";
import AlbumNotices from "./AlbumNotices";

const describeEmptyAlbum = (album, isImporting) => {
    if (isImporting) {
        return {
            icon: "image-sync-outline",
            title: "Your pictures are on their way",
            message: "You can keep using Wallturn while they’re copied."
        };
    }
    return album.source === "folder"
        ? {
              icon: "folder-sync-outline",
              title: "No pictures yet",
              message: `Photos that you add to ${isolateText(album.folderName)} will appear here.`
          }
        : {
              icon: "image-multiple-outline",
              title: "No pictures yet",
              message: "Add photos from your phone, or add a design from the Designs tab."
          };
};

const EmptyAlbum = ({ album, actions, isImporting, footer }) => (
    <Screen
        scrollable
        header={<AlbumHeader album={album} actions={actions} />}
        footer={footer}
    >
        <AlbumNotices album={album} actions={actions} isImporting={isImporting} />
        <EmptyState {...describeEmptyAlbum(album, isImporting)}>
            {!isImporting && <AddPicturesButton album={album} actions={actions} />}
        </EmptyState>
    </Screen>
);

export default EmptyAlbum;
