import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";

import { CONTENT_MAX_WIDTH, RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** The card of a Sheet: it slides in, and dragging `heading` down dismisses it. */
const SheetSurface = ({ heading, onDismiss, style, children }) => {
    const colors = useColors();
    const offset = useSharedValue(ENTRY_OFFSET);
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: offset.get() }]
    }));

    useEffect(() => {
        offset.set(withTiming(0, TIMING));
    }, [offset]);

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .enabled(Boolean(onDismiss))
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            offset.set(withTiming(0, TIMING));
            if (translationY > DISMISS_OFFSET) onDismiss();
        });

    return (
        <Animated.View
            style={[
                styles.sheet,
                { backgroundColor: colors.background },
                style,
                offsetStyle
            ]}
        >
            <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                    <View style={[styles.handle, { backgroundColor: colors.outline }]} />
                    {heading}
                </View>
            </GestureDetector>
            {children}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    sheet: {
        width: "100%",
        maxWidth: CONTENT_MAX_WIDTH,
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet
    },
    handle: {
        width: 32,
        height: 4,
        alignSelf: "center",
        marginVertical: SPACING.md,
        borderRadius: RADII.full
    }
});

export default SheetSurface;
