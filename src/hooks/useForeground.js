import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `handler` each time the app returns to the foreground. */
export const useForeground = (handler) => {
    const onForeground = useEffectEvent(handler);

    useEffect(() => {
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active") onForeground();
        });
        return () => subscription.remove();
    }, []);
};
