import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import DarkTheme from "@/components/Common/DarkTheme";
import NoPictureScreen from "@/components/Viewer/NoPictureScreen";
import { useTargetScreen } from "@/hooks/useTargetScreen";
import { selectPicture } from "@/state/selectors/pictures";

import Framer from "./Framer";

const FramerScreen = () => {
    const { pictureId } = useLocalSearchParams();
    const screen = useTargetScreen();
    const picture = useSelector((state) => selectPicture(state, pictureId));

    if (!picture) {
        return (
            <NoPictureScreen
                title="Nothing to frame"
                message="This picture is no longer in an album."
            />
        );
    }

    return (
        <DarkTheme>
            <Framer key={`${pictureId}/${screen}`} picture={picture} screen={screen} />
        </DarkTheme>
    );
};

export default FramerScreen;
