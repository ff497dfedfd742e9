import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Button from "./Button";
import ProgressBar from "./ProgressBar";
import Text from "./Text";

/** `progress` is 0..1, or undefined when the total is unknown. */
const ProgressCard = ({ label, progress, onCancel, style }) => {
    const colors = useColors();

    return (
        <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
            <View style={styles.row}>
                <Text variant="label" style={styles.label}>
                    {label}
                </Text>
                {onCancel && (
                    <Button
                        variant="text"
                        label="Cancel"
                        onPress={onCancel}
                        style={styles.cancel}
                    />
                )}
            </View>
            <ProgressBar label={label} progress={progress} />
        </View>
    );
};

const styles = StyleSheet.create({
    card: { padding: 20, paddingTop: SPACING.sm, borderRadius: RADII.card },
    row: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET },
    label: { flex: 1, fontVariant: ["tabular-nums"] },
    cancel: { marginRight: -SPACING.md }
});

export default ProgressCard;
