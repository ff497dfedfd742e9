import { useLocalSearchParams } from "expo-router";

/** Returns the route's `target`, "home" or "lock". The router reserves the name `screen`. */
export const useTargetScreen = () => {
    const { target } = useLocalSearchParams();
    return target === "lock" ? "lock" : "home";
};
