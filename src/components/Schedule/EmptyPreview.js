import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import ScreenOverlay from "@/components/Common/ScreenOverlay";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { DARK_COLORS, RADII, SPACING } from "@/theme/tokens";
import { SCREEN_NAMES } from "@/utils/screens";

import PlaceholderWallpaper from "./PlaceholderWallpaper";

/** Fills the preview of a screen that Wallturn has not changed yet. */
const EmptyPreview = ({ screen, onPress }) => {
    const hasAlbums = useSelector((state) => state.albums.length > 0);
    const label = hasAlbums ? "Choose an album" : "Create an album";

    return (
        <>
            <PlaceholderWallpaper />
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                <ScreenOverlay screen={screen} />
            </View>
            <Touchable
                label={`${label} for ${SCREEN_NAMES[screen]}`}
                onPress={onPress}
                style={styles.content}
            >
                <View style={styles.circle}>
                    <Icon name="plus" color={DARK_COLORS.onAccent} />
                </View>
                <Text
                    variant="labelSmall"
                    color="onPicture"
                    maxFontSizeMultiplier={1.3}
                    style={styles.label}
                >
                    {label}
                </Text>
            </Touchable>
        </>
    );
};

const styles = StyleSheet.create({
    overlay: { opacity: 0.45 },
    content: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.md,
        padding: SPACING.md
    },
    circle: {
        padding: SPACING.lg,
        borderRadius: RADII.full,
        backgroundColor: DARK_COLORS.accent
    },
    label: { textAlign: "center" }
});

export default EmptyPreview;
