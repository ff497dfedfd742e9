import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "@/components/Common/IconButton";
import Text from "@/components/Common/Text";
import { useGoBack } from "@/hooks/useGoBack";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** Pills in place of a Header, whose scrim would falsify the shade behind the clock. */
const EffectsHeader = ({ title, onHideControls }) => {
    const { pictureOverlay: backgroundColor } = useColors();
    const { top } = useSafeAreaInsets();
    const goBack = useGoBack();

    return (
        <View style={[styles.header, { top: top + SPACING.xs }]}>
            <View style={[styles.pill, { backgroundColor }]}>
                <IconButton
                    icon="arrow-left"
                    label="Back"
                    color="onPicture"
                    onPress={goBack}
                />
                <Text
                    role="heading"
                    variant="label"
                    color="onPicture"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </Text>
            </View>
            <IconButton
                icon="eye-outline"
                label="See the full preview"
                color="onPicture"
                onPress={onHideControls}
                style={{ backgroundColor }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        position: "absolute",
        left: SPACING.md,
        right: SPACING.md,
        flexDirection: "row",
        justifyContent: "space-between",
        gap: SPACING.sm,
        pointerEvents: "box-none"
    },
    pill: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        paddingRight: SPACING.lg + SPACING.xs,
        borderRadius: RADII.full
    },
    title: { flexShrink: 1 }
});

export default EffectsHeader;
