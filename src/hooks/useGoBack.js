import { useNavigation, useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns a function that closes the screen, or opens Albums when no screen is below. */
export const useGoBack = () => {
    const router = useRouter();
    const navigation = useNavigation();

    // Unlike router.back, goBack is not queued, so a double tap finds the screen unfocused.
    return useCallback(() => {
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace("/");
    }, [navigation, router]);
};
