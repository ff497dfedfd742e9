import { useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { createPaperTheme } from "./paperTheme";

export const usePaperTheme = (isDark) => {
    const isMotionReduced = useReducedMotion();
    return useMemo(
        () => createPaperTheme({ isDark, isMotionReduced }),
        [isDark, isMotionReduced]
    );
};
