import { StyleSheet, View } from "react-native";

import IconButton from "@/components/Common/IconButton";
import Text from "@/components/Common/Text";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { formatNumber } from "@/utils/format";

/** The position in the carousel, between the buttons that replace a swipe. */
const PageStepper = ({ index, pageCount, onChange }) => {
    const colors = useColors();

    return (
        <View style={styles.stepper}>
            <View style={[styles.pill, { backgroundColor: colors.pictureOverlay }]} />
            <IconButton
                icon="chevron-left"
                label="Previous picture"
                color="onPicture"
                disabled={index === 0}
                onPress={() => onChange(index - 1)}
            />
            <View accessible aria-live="polite">
                <Text variant="labelSmall" color="onPicture" style={styles.text}>
                    {`${formatNumber(index + 1)} of ${formatNumber(pageCount)}`}
                </Text>
            </View>
            <IconButton
                icon="chevron-right"
                label="Next picture"
                color="onPicture"
                disabled={index === pageCount - 1}
                onPress={() => onChange(index + 1)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center" },
    // Slimmer than the 48 dp touch targets on top of it.
    pill: {
        ...StyleSheet.absoluteFill,
        margin: SPACING.xs + 2,
        borderRadius: RADII.full
    },
    text: { fontVariant: ["tabular-nums"] }
});

export default PageStepper;
