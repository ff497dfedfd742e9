import { Pressable, StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Text from "./Text";

/** A 36 dp pill inside a full-size touch target. `role` is "radio" or "checkbox". */
const Chip = ({
    label,
    selected,
    onPress,
    role = "radio",
    accessibilityLabel = label,
    style
}) => {
    const colors = useColors();
    const backgroundColor = selected ? colors.accent : colors.surface;

    return (
        <Pressable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={selected}
            onPress={onPress}
            style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
        >
            <View style={[styles.pill, { backgroundColor }]}>
                <Text
                    variant="labelSmall"
                    color={selected ? "onAccent" : "secondaryText"}
                >
                    {label}
                </Text>
            </View>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
    pressed: { opacity: 0.7 },
    pill: {
        alignItems: "center",
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.full
    }
});

export default Chip;
