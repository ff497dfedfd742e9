import { useLocalSearchParams } from "expo-router";

import DarkTheme from "@/components/Common/DarkTheme";

import Effects from "./Effects";

const EffectsScreen = () => {
    const { screen } = useLocalSearchParams();

    return (
        <DarkTheme>
            <Effects screen={screen === "lock" ? "lock" : "home"} />
        </DarkTheme>
    );
};

export default EffectsScreen;
