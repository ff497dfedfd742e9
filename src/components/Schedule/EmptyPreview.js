import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { SCREEN_NAMES } from "@/utils/screens";

/** Fills the preview of a screen that Wallturn has not changed yet. */
const EmptyPreview = ({ screen, onPress }) => {
    const colors = useColors();
    const hasAlbums = useSelector((state) => state.albums.length > 0);
    const label = hasAlbums ? "Choose an album" : "Create an album";

    return (
        <>
            <LinearGradient
                colors={[colors.surface, colors.accentContainer]}
                style={StyleSheet.absoluteFill}
            />
            <Touchable
                label={`${label} for ${SCREEN_NAMES[screen]}`}
                onPress={onPress}
                style={styles.content}
            >
                <View style={[styles.circle, { backgroundColor: colors.accent }]}>
                    <Icon name="plus" color="onAccent" />
                </View>
                <Text variant="labelSmall" style={styles.label}>
                    {label}
                </Text>
            </Touchable>
        </>
    );
};

const styles = StyleSheet.create({
    content: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.md,
        padding: SPACING.md
    },
    circle: { padding: SPACING.lg, borderRadius: RADII.full },
    label: { textAlign: "center" }
});

export default EmptyPreview;
