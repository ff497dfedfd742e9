import { useWindowDimensions } from "react-native";

/** Returns how many columns of `minColumnWidth` dp fit the window, at least `minCount`. */
export const useColumnCount = (minColumnWidth, minCount) => {
    const { width } = useWindowDimensions();
    return Math.max(minCount, Math.floor(width / minColumnWidth));
};
