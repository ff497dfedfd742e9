import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";

import { leaveApp, openApp, resumeApp } from "@/operations/lifecycle";

/** Reports the first launch and every move between foreground and background. */
export const useAppLifecycle = () => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(openApp());
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active") dispatch(resumeApp());
            if (appState === "background") dispatch(leaveApp());
        });
        return () => subscription.remove();
    }, [dispatch]);
};
