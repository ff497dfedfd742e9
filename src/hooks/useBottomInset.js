import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the bottom safe-area inset, or 0 on a tab, where the tab bar covers it. */
export const useBottomInset = () => {
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const { bottom } = useSafeAreaInsets();
    return isTab ? 0 : bottom;
};
