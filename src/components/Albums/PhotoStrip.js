import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import Text from "@/components/Common/Text";
import Thumbnail from "@/components/Common/Thumbnail";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { formatNumber } from "@/utils/format";

const SLOT_COUNT = 5;

/** Previews the first `photos`, with the number of the rest in the last slot. */
const PhotoStrip = ({ photos }) => {
    const colors = useColors();
    const shownCount = photos.length > SLOT_COUNT ? SLOT_COUNT - 1 : photos.length;
    const hiddenCount = photos.length - shownCount;

    const renderSlot = (index) => {
        if (index < shownCount) {
            return <Thumbnail key={index} uri={photos[index].uri} style={styles.slot} />;
        }
        if (hiddenCount === 0) return <View key={index} style={styles.slot} />;
        return (
            <View key={index} style={[styles.slot, { backgroundColor: colors.surface }]}>
                <Text variant="label" maxFontSizeMultiplier={1.2}>
                    +{formatNumber(hiddenCount)}
                </Text>
            </View>
        );
    };

    return (
        <View aria-hidden style={styles.strip}>
            {range(SLOT_COUNT).map(renderSlot)}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: "row", gap: SPACING.sm },
    slot: {
        flex: 1,
        aspectRatio: 0.6,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.thumbnail
    }
});

export default PhotoStrip;
