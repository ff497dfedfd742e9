import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Text from "./Text";
import Touchable from "./Touchable";

/** `options` is `[{ value, label }]`; `label` names the group for screen readers. */
const SegmentedControl = ({ label, options, value, onChange, disabled, style }) => {
    const colors = useColors();

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, { backgroundColor: colors.surface }, style]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                const backgroundColor = isSelected
                    ? colors.raisedSurface
                    : colors.surface;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.pill, { backgroundColor }]}>
                            <Text
                                variant="labelSmall"
                                color={isSelected ? "text" : "secondaryText"}
                                style={styles.label}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { flexDirection: "row", borderRadius: RADII.sheet },
    segment: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        padding: SPACING.xs,
        borderRadius: RADII.sheet
    },
    pill: {
        flexGrow: 1,
        justifyContent: "center",
        padding: SPACING.sm,
        borderRadius: RADII.card
    },
    label: { textAlign: "center" }
});

export default SegmentedControl;
