import { Stack, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";

import { createNavigationTheme } from "@/theme/navigationTheme";

const RootStack = () => {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    return (
        <ThemeProvider value={navigationTheme}>
            <Stack screenOptions={{ headerShown: false }} />
        </ThemeProvider>
    );
};

export default RootStack;
