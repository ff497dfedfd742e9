import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { useSelector } from "react-redux";

import { selectAlbum } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { SCREENS } from "@/utils/screens";

import AmbientBackdrop from "./AmbientBackdrop";
import NoPictureScreen from "./NoPictureScreen";
import PicturePage from "./PicturePage";
import RemovePictureDialog from "./RemovePictureDialog";
import SetNowSheet from "./SetNowSheet";
import Viewer from "./Viewer";
import { usePictureActions } from "./usePictureActions";

const isPortrait = ({ width, height }) => height > width;

const AlbumViewerScreen = () => {
    const { albumId, pictureId } = useLocalSearchParams();
    const album = useSelector((state) => selectAlbum(state, albumId));
    const pictures = useSelector((state) => selectAlbumPictures(state, albumId));
    const windowSize = useWindowDimensions();
    const { getStarAction, getFrameAction, getRemoveAction, removeDialogProps } =
        usePictureActions();
    const [initialIndex] = useState(() =>
        pictures.findIndex(({ id }) => id === pictureId)
    );
    const [pictureToSet, setPictureToSet] = useState(null);
    const [prefersWhole, setPrefersWhole] = useState(null);

    if (pictures.length === 0) {
        return (
            <NoPictureScreen
                title="No pictures left"
                message="Add photos to see them here."
            />
        );
    }

    // Until the user chooses, a picture fills the window if it has the same orientation.
    const isShownWhole = (picture) =>
        prefersWhole ?? isPortrait(picture) !== isPortrait(windowSize);

    const renderPage = (picture, pageSize, { isZoomed }) => (
        <PicturePage
            path={picture.localPath}
            size={
                isShownWhole(picture)
                    ? fitContainer(picture.width / picture.height, pageSize)
                    : pageSize
            }
            pageSize={pageSize}
            isZoomed={isZoomed}
        />
    );

    const getHeaderActions = (picture) => [
        {
            icon: isShownWhole(picture) ? "arrow-expand" : "arrow-collapse",
            label: isShownWhole(picture) ? "Fill the screen" : "Show the whole picture",
            onPress: () => setPrefersWhole(!isShownWhole(picture))
        },
        getRemoveAction(picture)
    ];

    const getActions = (picture) => [
        getStarAction(picture),
        ...SCREENS.map((screen) => getFrameAction(picture, screen)),
        { icon: "wallpaper", label: "Set now", onPress: () => setPictureToSet(picture) }
    ];

    return (
        <Viewer
            items={pictures}
            initialIndex={initialIndex}
            getItemKey={(picture) => picture.id}
            getTitle={() => album.name}
            getActions={getActions}
            getHeaderActions={getHeaderActions}
            renderPage={renderPage}
            renderBackdrop={(picture) => <AmbientBackdrop path={picture.localPath} />}
        >
            <SetNowSheet
                visible={pictureToSet !== null}
                getPictureId={() => pictureToSet.id}
                onDismiss={() => setPictureToSet(null)}
            />
            {removeDialogProps && <RemovePictureDialog {...removeDialogProps} />}
        </Viewer>
    );
};

export default AlbumViewerScreen;
