import { useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import { RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import ColorCodeDialog from "./ColorCodeDialog";

const THUMB_SIZE = 28;
const SHADES_WINDOW_FRACTION = 0.14;

/** Edits one colour. Without `onRemove` the colour cannot be removed. */
const ColorTool = ({ color, onChange, onRemove, onDone }) => {
    const shadesHeight = Math.round(
        useWindowDimensions().height * SHADES_WINDOW_FRACTION
    );
    const pickerRef = useRef(null);
    // The picker is uncontrolled: `color` lags behind a drag and would pull the thumb back.
    const [initialColor] = useState(color);
    const [isEnteringCode, setIsEnteringCode] = useState(false);

    const applyCode = (newColor) => {
        setIsEnteringCode(false);
        pickerRef.current.setColor(newColor);
        onChange(newColor);
    };

    return (
        <>
            <ColorPicker
                ref={pickerRef}
                value={initialColor}
                boundedThumb
                thumbSize={THUMB_SIZE}
                sliderThickness={TOUCH_TARGET}
                colorAnnouncementFormat="hex"
                onChangeJS={({ hex }) => onChange(hex)}
                style={styles.picker}
            >
                <Panel1
                    accessibilityLabel="Saturation and brightness"
                    style={{ height: shadesHeight, borderRadius: RADII.tile }}
                />
                <HueSlider accessibilityLabel="Hue" style={styles.hues} />
            </ColorPicker>
            <View style={styles.actions}>
                <Button
                    variant="text"
                    icon="pencil-outline"
                    label={color.toUpperCase()}
                    accessibilityLabel={`Enter a colour code, now ${color.toUpperCase()}`}
                    onPress={() => setIsEnteringCode(true)}
                />
                <View style={styles.spacer} />
                <IconButton
                    icon="delete-outline"
                    label="Remove colour"
                    disabled={!onRemove}
                    onPress={onRemove}
                />
                <Button label="Done" onPress={onDone} />
            </View>
            {isEnteringCode && (
                <ColorCodeDialog
                    initialColor={color}
                    onSubmit={applyCode}
                    onDismiss={() => setIsEnteringCode(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    picker: { gap: SPACING.sm },
    hues: { borderRadius: RADII.tile },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: SPACING.xs
    },
    spacer: { flex: 1 }
});

export default ColorTool;
