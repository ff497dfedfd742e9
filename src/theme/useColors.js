import { useTheme } from "react-native-paper";

/** Returns the colour tokens of the nearest theme. */
export const useColors = () => useTheme().colors;
