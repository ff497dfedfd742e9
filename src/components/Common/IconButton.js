import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const VARIANTS = {
    plain: { iconColor: "text" },
    tonal: { mode: "contained", iconColor: "text", containerColor: "surface" },
    filled: { mode: "contained", iconColor: "onAccent", containerColor: "accent" }
};

/** `variant` is "plain", "tonal" or "filled"; `color` is the icon's colour token. */
const IconButton = ({ label, variant = "plain", color, style, ...props }) => {
    const colors = useColors();
    const { mode, iconColor, containerColor } = VARIANTS[variant];

    return (
        <PaperIconButton
            mode={mode}
            iconColor={colors[color ?? iconColor]}
            containerColor={colors[containerColor]}
            accessibilityLabel={label}
            hitSlop={0}
            style={[styles.button, style]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        margin: 0
    }
});

export default IconButton;
