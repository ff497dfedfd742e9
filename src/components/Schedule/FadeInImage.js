import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { CROSSFADE_MS } from "@/theme/tokens";

/** Fills its parent, fading in once loaded. Reanimated skips that under reduce-motion. */
const FadeInImage = ({ uri, onShown }) => {
    const opacity = useSharedValue(0);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    const startFade = () =>
        opacity.set(
            withTiming(1, { duration: CROSSFADE_MS }, (isFinished) => {
                if (isFinished) scheduleOnRN(onShown);
            })
        );

    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, opacityStyle]}>
            <Image
                source={{ uri }}
                accessibilityLabel=""
                contentFit="cover"
                cachePolicy="memory"
                onLoad={startFade}
                style={StyleSheet.absoluteFill}
            />
        </Animated.View>
    );
};

export default FadeInImage;
