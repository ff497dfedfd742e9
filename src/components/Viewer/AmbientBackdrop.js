import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";
import { CROSSFADE_MS } from "@/theme/tokens";

const BLUR_RADIUS = 48;

/** A dim, blurred copy of the file at `path`, behind a picture that leaves bars. */
const AmbientBackdrop = ({ path }) => {
    const { files } = useServices();
    const isMotionReduced = useReducedMotion();

    return (
        <View aria-hidden style={styles.backdrop}>
            <Image
                source={{ uri: files.getUri(path) }}
                accessibilityLabel=""
                blurRadius={BLUR_RADIUS}
                transition={isMotionReduced ? 0 : CROSSFADE_MS}
                style={styles.image}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, overflow: "hidden", opacity: 0.4 },
    // Oversized, so that the blur's soft border is off screen.
    image: { ...StyleSheet.absoluteFill, margin: -2 * BLUR_RADIUS }
});

export default AmbientBackdrop;
