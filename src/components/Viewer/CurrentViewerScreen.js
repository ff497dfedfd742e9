import { useRouter } from "expo-router";
import { fitContainer } from "react-native-zoom-toolkit";
import { shallowEqual, useSelector } from "react-redux";

import ScreenOverlay from "@/components/Common/ScreenOverlay";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useTargetScreen } from "@/hooks/useTargetScreen";
import { selectCurrentPicture } from "@/state/selectors/rotation";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

import AmbientBackdrop from "./AmbientBackdrop";
import NoPictureScreen from "./NoPictureScreen";
import PicturePage from "./PicturePage";
import RemovePictureDialog from "./RemovePictureDialog";
import Viewer from "./Viewer";
import { usePictureActions } from "./usePictureActions";

const selectCurrentPictures = (state) => ({
    home: selectCurrentPicture(state, "home"),
    lock: selectCurrentPicture(state, "lock")
});

/** Shows the rendered file that was set on each screen. */
const CurrentViewerScreen = () => {
    const initialScreen = useTargetScreen();
    const router = useRouter();
    const rotation = useSelector((state) => state.rotation);
    const screenSize = useScreenSize();
    const pictures = useSelector(selectCurrentPictures, shallowEqual);
    const { getStarAction, getFrameAction, getRemoveAction, removeDialogProps } =
        usePictureActions();

    const screens = SCREENS.filter((screen) => rotation[screen].renderedPath);

    if (screens.length === 0) {
        return (
            <NoPictureScreen
                title="No wallpaper set yet"
                message="Choose an album in Schedule, and its pictures appear here."
            />
        );
    }

    const renderPage = (screen, pageSize, { isZoomed, areControlsVisible }) => (
        <PicturePage
            path={rotation[screen].renderedPath}
            size={fitContainer(screenSize.width / screenSize.height, pageSize)}
            pageSize={pageSize}
            isZoomed={isZoomed}
            missingMessage="It comes back with the next change of wallpaper."
        >
            {!isZoomed && !areControlsVisible && <ScreenOverlay screen={screen} />}
        </PicturePage>
    );

    const getActions = (screen) => {
        const picture = pictures[screen];
        const effectsAction = {
            icon: "tune-variant",
            label: "Effects",
            onPress: () => router.navigate(`/effects?target=${screen}`)
        };
        // A wallpaper stays set after its picture has left the library.
        if (!picture) return [effectsAction];

        return [getStarAction(picture), getFrameAction(picture, screen), effectsAction];
    };

    const getHeaderActions = (screen) =>
        pictures[screen] ? [getRemoveAction(pictures[screen])] : [];

    return (
        <Viewer
            items={screens}
            initialIndex={screens.indexOf(initialScreen)}
            getItemKey={(screen) => screen}
            getTitle={(screen) => `${SCREEN_NAMES[screen]} screen`}
            getActions={getActions}
            getHeaderActions={getHeaderActions}
            renderPage={renderPage}
            renderBackdrop={(screen) => (
                <AmbientBackdrop path={rotation[screen].renderedPath} />
            )}
        >
            {removeDialogProps && <RemovePictureDialog {...removeDialogProps} />}
        </Viewer>
    );
};

export default CurrentViewerScreen;
