import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";

import { FONTS } from "./tokens";

/** Loads the bundled fonts. Returns true once loading has ended, even in failure. */
export const useAppFonts = () => {
    const [isLoaded, error] = useFonts({
        [FONTS.regular]: Roboto_400Regular,
        [FONTS.medium]: Roboto_500Medium,
        MaterialDesignIcons
    });
    return isLoaded || error !== null;
};
