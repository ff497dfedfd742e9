import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns a function that closes the screen, or opens Albums when no screen is below. */
export const useGoBack = () => {
    const router = useRouter();
    return useCallback(() => {
        if (router.canGoBack()) router.back();
        else router.replace("/");
    }, [router]);
};
