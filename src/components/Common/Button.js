import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { RADII, SPACING, TOUCH_TARGET, TYPOGRAPHY } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";

const PAPER_MODES = {
    primary: "contained",
    secondary: "contained-tonal",
    text: "text",
    danger: "text"
};

// Paper keeps a label on one line, so it must fit 320 dp at the largest font scale.
const MAX_FONT_SCALE = 1.6;

/** `variant` is "primary", "secondary", "text" or "danger". */
const Button = ({
    label,
    variant = "primary",
    icon,
    accessibilityLabel = label,
    style,
    ...props
}) => {
    const colors = useColors();
    const isFilled = PAPER_MODES[variant] !== "text";

    return (
        <PaperButton
            mode={PAPER_MODES[variant]}
            textColor={variant === "danger" ? colors.error : undefined}
            icon={icon && (({ color }) => <Icon name={icon} size={20} color={color} />)}
            accessibilityLabel={accessibilityLabel}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.button, style]}
            contentStyle={isFilled ? styles.filledContent : styles.textContent}
            labelStyle={[
                isFilled ? styles.filledLabel : TYPOGRAPHY.labelSmall,
                isFilled && icon && styles.labelAfterIcon
            ]}
            {...props}
        >
            {label}
        </PaperButton>
    );
};

const styles = StyleSheet.create({
    button: { borderRadius: RADII.full },
    filledContent: { minHeight: 52 },
    textContent: { minHeight: TOUCH_TARGET },
    filledLabel: { ...TYPOGRAPHY.label, marginHorizontal: SPACING.lg },
    labelAfterIcon: { marginLeft: SPACING.xl }
});

export default Button;
