import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

const FADE_MS = 200;

/** A layer of controls over a picture that fades as it mounts and unmounts. */
const FadingLayer = ({ style, children }) => (
    <Animated.View
        entering={FadeIn.duration(FADE_MS)}
        exiting={FadeOut.duration(FADE_MS)}
        style={[styles.layer, style]}
    >
        {children}
    </Animated.View>
);

const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" }
});

export default FadingLayer;
