import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Text from "./Text";

/** A slider under its label and `valueText`. Other props go to the slider. */
const SliderRow = ({
    label,
    value,
    valueText,
    minimumValue = 0,
    maximumValue = 1,
    disabled = false,
    ...props
}) => {
    const colors = useColors();

    return (
        <View style={disabled && styles.disabled}>
            <View aria-hidden style={styles.labels}>
                <Text variant="labelSmall">{label}</Text>
                <Text variant="bodySmall" color="secondaryText">
                    {valueText}
                </Text>
            </View>
            <Slider
                // The native slider is not a View, so Android reads no aria-* prop from it.
                accessibilityLabel={label}
                accessibilityValue={{ text: valueText }}
                aria-valuetext={valueText}
                value={value}
                minimumValue={minimumValue}
                maximumValue={maximumValue}
                disabled={disabled}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={colors.accent}
                style={styles.slider}
                {...props}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    disabled: { opacity: DISABLED_OPACITY },
    labels: {
        flexDirection: "row",
        justifyContent: "space-between",
        marginBottom: -SPACING.sm
    },
    slider: { height: TOUCH_TARGET }
});

export default SliderRow;
