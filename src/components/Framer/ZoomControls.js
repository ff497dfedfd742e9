import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";

import IconButton from "@/components/Common/IconButton";
import { MIN_CROP_SCALE } from "@/rendering/cropGeometry";
import { RADII, SPACING, TOUCH_TARGET, TYPOGRAPHY } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { MAX_CROP_SCALE } from "@/utils/limits";

const ZOOM_STEP = 0.5;

// Unlike a Text, a TextInput can change its content without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const formatScale = (scale) => {
    "worklet";
    return `${scale.toFixed(1)}×`;
};

/** The live zoom level, between the buttons that replace a pinch. */
const ZoomControls = ({ frame, scale, liveCrop, onZoom }) => {
    const colors = useColors();
    const textProps = useAnimatedProps(() => ({
        text: formatScale(liveCrop.get().scale)
    }));
    const position = {
        left: frame.x + frame.width + SPACING.sm + 1,
        bottom: frame.y + SPACING.sm
    };

    return (
        <View style={[styles.controls, position, { backgroundColor: colors.panel }]}>
            <IconButton
                icon="plus"
                label="Zoom in"
                disabled={scale >= MAX_CROP_SCALE}
                onPress={() => onZoom((Math.floor(scale / ZOOM_STEP) + 1) * ZOOM_STEP)}
            />
            <View
                accessible
                role="status"
                aria-live="polite"
                aria-label={`Zoom ${formatScale(scale)}`}
            >
                <AnimatedTextInput
                    aria-hidden
                    readOnly
                    tabIndex={-1}
                    maxFontSizeMultiplier={1.4}
                    defaultValue={formatScale(scale)}
                    animatedProps={textProps}
                    style={[styles.text, { color: colors.text }]}
                />
            </View>
            <IconButton
                icon="minus"
                label="Zoom out"
                disabled={scale <= MIN_CROP_SCALE}
                onPress={() => onZoom((Math.ceil(scale / ZOOM_STEP) - 1) * ZOOM_STEP)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    controls: { position: "absolute", borderRadius: RADII.card },
    text: {
        ...TYPOGRAPHY.labelSmall,
        width: TOUCH_TARGET,
        padding: 0,
        textAlign: "center",
        pointerEvents: "none"
    }
});

export default ZoomControls;
