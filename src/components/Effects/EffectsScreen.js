import DarkTheme from "@/components/Common/DarkTheme";
import { useTargetScreen } from "@/hooks/useTargetScreen";

import Effects from "./Effects";

const EffectsScreen = () => {
    const screen = useTargetScreen();

    return (
        <DarkTheme>
            <Effects screen={screen} />
        </DarkTheme>
    );
};

export default EffectsScreen;
