import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import ClockOverlay from "@/components/Common/ClockOverlay";
import DockOverlay from "@/components/Common/DockOverlay";
import Touchable from "@/components/Common/Touchable";
import { useServices } from "@/hooks/useServices";
import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { SCREEN_NAMES } from "@/utils/screens";

import CrossfadeImage from "./CrossfadeImage";
import EmptyPreview from "./EmptyPreview";

/** A miniature of one screen, with the rendered file that was last set on it. */
const WallpaperPreview = ({ screen, onChooseAlbum }) => {
    const colors = useColors();
    const router = useRouter();
    const { files } = useServices();
    const { width, height } = useSelector((state) => state.session.screenSize);
    const path = useSelector((state) => state.rotation[screen].renderedPath);
    const frameStyle = { aspectRatio: width / height, backgroundColor: colors.surface };

    return (
        <View style={[styles.frame, frameStyle]}>
            {path ? (
                <>
                    <CrossfadeImage uri={files.getUri(path)} />
                    {screen === "lock" ? <ClockOverlay /> : <DockOverlay />}
                    <Touchable
                        label={`View ${SCREEN_NAMES[screen]} wallpaper`}
                        onPress={() => router.push(`/viewer/current?target=${screen}`)}
                        style={StyleSheet.absoluteFill}
                    />
                </>
            ) : (
                <EmptyPreview screen={screen} onPress={onChooseAlbum} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { width: "100%", borderRadius: RADII.card, overflow: "hidden" }
});

export default WallpaperPreview;
