import { useLocalSearchParams } from "expo-router";

import NotFoundScreen from "@/components/Shell/NotFoundScreen";
import { SCREENS } from "@/utils/screens";

import PictureChooser from "./PictureChooser";

/** Chooses the single picture of the screen `target`. */
const PictureChooserScreen = () => {
    const { target: screen } = useLocalSearchParams();
    return SCREENS.includes(screen) ? (
        <PictureChooser screen={screen} />
    ) : (
        <NotFoundScreen />
    );
};

export default PictureChooserScreen;
