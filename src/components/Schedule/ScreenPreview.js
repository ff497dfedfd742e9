import { useRouter } from "expo-router";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import ScreenOverlay from "@/components/Common/ScreenOverlay";
import Touchable from "@/components/Common/Touchable";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useServices } from "@/hooks/useServices";
import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { SCREEN_NAMES } from "@/utils/screens";

import CrossfadeImage from "./CrossfadeImage";
import EmptyPreview from "./EmptyPreview";

// Leaves room for the status lines and controls on a short window.
const MAX_WINDOW_FRACTION = 0.45;
const MIN_HEIGHT = 260;

/** A miniature of one screen, with the rendered file that was last set on it. */
const ScreenPreview = ({ screen, onChooseAlbum }) => {
    const colors = useColors();
    const router = useRouter();
    const { files } = useServices();
    const { width, height } = useScreenSize();
    const path = useSelector((state) => state.rotation[screen].renderedPath);
    const maxHeight = Math.max(
        MIN_HEIGHT,
        useWindowDimensions().height * MAX_WINDOW_FRACTION
    );
    const aspectRatio = width / height;
    const frameStyle = { aspectRatio, backgroundColor: colors.surface };

    // Separate views, because Yoga applies aspectRatio before maxWidth.
    return (
        <View style={[styles.bounds, { maxWidth: maxHeight * aspectRatio }]}>
            <View style={[styles.frame, frameStyle]}>
                {path ? (
                    <>
                        <CrossfadeImage uri={files.getUri(path)} />
                        <ScreenOverlay screen={screen} />
                        <Touchable
                            label={`View ${SCREEN_NAMES[screen]} wallpaper`}
                            onPress={() =>
                                router.navigate(`/viewer/current?target=${screen}`)
                            }
                            style={StyleSheet.absoluteFill}
                        />
                    </>
                ) : (
                    <EmptyPreview screen={screen} onPress={onChooseAlbum} />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bounds: { width: "100%", alignSelf: "center" },
    frame: { width: "100%", borderRadius: RADII.card, overflow: "hidden" }
});

export default ScreenPreview;
