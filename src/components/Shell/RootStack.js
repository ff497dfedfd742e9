import { Stack, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";

import IncomingPhotosProvider from "@/components/Albums/Share/IncomingPhotosProvider";
import { createNavigationTheme } from "@/theme/navigationTheme";

const RootStack = () => {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    return (
        <ThemeProvider value={navigationTheme}>
            <IncomingPhotosProvider>
                <Stack screenOptions={{ headerShown: false }} />
            </IncomingPhotosProvider>
        </ThemeProvider>
    );
};

export default RootStack;
