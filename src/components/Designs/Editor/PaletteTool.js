import { isEqual } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Button from "@/components/Common/Button";
import SegmentedControl from "@/components/Common/SegmentedControl";
import { PALETTES } from "@/designs/palettes";
import { SPACING } from "@/theme/tokens";

import PaletteList from "./PaletteList";

const TONE_OPTIONS = [
    { value: "dark", label: "Dark" },
    { value: "light", label: "Light" },
    { value: "black", label: "Black" }
];
const MIN_TONES_WIDTH = 180;

const PaletteTool = ({ colors, onChange, onDone }) => {
    const { fontScale } = useWindowDimensions();
    const selectedPalette = PALETTES.find((palette) => isEqual(palette.colors, colors));
    const [tone, setTone] = useState(selectedPalette?.tone ?? "dark");

    return (
        <>
            <PaletteList
                key={tone}
                palettes={PALETTES.filter((palette) => palette.tone === tone)}
                selectedPalette={selectedPalette}
                onSelect={(palette) => onChange(palette.colors)}
            />
            <View style={styles.actions}>
                <SegmentedControl
                    label="Palette background"
                    options={TONE_OPTIONS}
                    value={tone}
                    onChange={setTone}
                    style={[styles.tones, { flexBasis: MIN_TONES_WIDTH * fontScale }]}
                />
                <Button label="Done" onPress={onDone} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: SPACING.sm
    },
    tones: { flexGrow: 1, flexShrink: 1 }
});

export default PaletteTool;
