import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useSelector } from "react-redux";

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
        <>
            <Content />
            <MessageBar />
        </>
    );
};

export default RootLayout;
