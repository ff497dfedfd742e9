import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

const FADE_MS = 200;

/** A layer of controls over a picture that fades as it mounts and unmounts. */
const FadingLayer = ({ children }) => (
    <Animated.View
        entering={FadeIn.duration(FADE_MS)}
        exiting={FadeOut.duration(FADE_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
    >
        {children}
    </Animated.View>
);

export default FadingLayer;
