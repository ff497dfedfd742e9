import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";
import { RADII } from "@/theme/tokens";

import DesignGradient from "./DesignGradient";
import { useThumbnailPath } from "./useThumbnailPath";

const FADE_MS = 150;

/** Shows a catalog design. It is decorative: the control around it carries the label. */
const DesignThumbnail = ({ design, borderRadius = RADII.tile, style }) => {
    const { files } = useServices();
    const path = useThumbnailPath(design);
    const isMotionReduced = useReducedMotion();

    return (
        <View aria-hidden style={[styles.frame, { borderRadius }, style]}>
            <DesignGradient design={design} />
            {path && (
                <Image
                    source={{ uri: files.getUri(path) }}
                    recyclingKey={path}
                    cachePolicy="memory"
                    transition={isMotionReduced ? 0 : FADE_MS}
                    accessibilityLabel=""
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            )}
            <View style={[styles.outline, { borderRadius }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { aspectRatio: 9 / 16, overflow: "hidden" },
    // Mid grey separates both black and white designs from either theme's background.
    outline: {
        ...StyleSheet.absoluteFill,
        borderWidth: 1,
        borderColor: "rgba(128, 128, 128, 0.18)"
    }
});

export default DesignThumbnail;
