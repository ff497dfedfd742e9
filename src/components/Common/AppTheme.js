import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";

import { usePaperTheme } from "@/theme/usePaperTheme";

import Icon from "./Icon";

const PAPER_SETTINGS = {
    icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />
};

/** Provides the theme that follows the system. */
const AppTheme = ({ children }) => {
    const theme = usePaperTheme(useColorScheme() === "dark");

    // PaperProvider resets a custom theme's animation scale; ThemeProvider restores it.
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <ThemeProvider theme={theme}>
                <StatusBar style={theme.dark ? "light" : "dark"} />
                {children}
            </ThemeProvider>
        </PaperProvider>
    );
};

export default AppTheme;
