import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADII } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const TIMING = { duration: 150 };

/** Draws a Material 3 switch. Paper's Switch is the platform's Material 2 control. */
const SwitchTrack = ({ value }) => {
    const colors = useColors();
    const thumbStyle = useAnimatedStyle(
        () => ({
            transform: [
                { translateX: withTiming(value ? 22 : 2, TIMING) },
                { scale: withTiming(value ? 1 : 0.67, TIMING) }
            ]
        }),
        [value]
    );
    const trackColors = value
        ? { backgroundColor: colors.accent, borderColor: colors.accent }
        : { backgroundColor: colors.raisedSurface, borderColor: colors.outline };
    const thumbColor = value ? colors.onAccent : colors.secondaryText;

    return (
        <View style={[styles.track, trackColors]}>
            <Animated.View
                style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        width: 52,
        height: 32,
        justifyContent: "center",
        borderWidth: 2,
        borderRadius: RADII.full
    },
    thumb: { width: 24, height: 24, borderRadius: RADII.full }
});

export default SwitchTrack;
