import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import RestoreProvider from "@/components/Backup/RestoreProvider";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { useAppFonts } from "@/theme/useAppFonts";

import LoadingScreen from "./LoadingScreen";
import MessageBar from "./MessageBar";
import RootStack from "./RootStack";
import UnreadableDataScreen from "./UnreadableDataScreen";

const CONTENT_BY_HYDRATION = {
    loading: LoadingScreen,
    failed: UnreadableDataScreen,
    ready: RootStack
};

const RootLayout = () => {
    const areFontsReady = useAppFonts();
    const hydration = useSelector((state) => state.session.hydration);
    const Content = CONTENT_BY_HYDRATION[hydration];
    useAppLifecycle();

    useEffect(() => {
        if (areFontsReady) SplashScreen.hideAsync();
    }, [areFontsReady]);

    if (!areFontsReady) return <LoadingScreen />;

    return (
        <RestoreProvider>
            <Content />
            <MessageBar />
        </RestoreProvider>
    );
};

export default RootLayout;
