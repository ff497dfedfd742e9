import { chunk, isEqual } from "es-toolkit";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import SegmentedControl from "@/components/Common/SegmentedControl";
import { PALETTES } from "@/designs/palettes";
import { SPACING } from "@/theme/tokens";

import PaletteOption from "./PaletteOption";

const ROW_COUNT = 2;
const TONE_OPTIONS = [
    { value: "dark", label: "Dark" },
    { value: "light", label: "Light" },
    { value: "black", label: "Black" }
];

const PaletteTool = ({ colors, onChange, onDone }) => {
    const selectedPalette = PALETTES.find((palette) => isEqual(palette.colors, colors));
    const [tone, setTone] = useState(selectedPalette?.tone ?? "dark");
    const columns = chunk(
        PALETTES.filter((palette) => palette.tone === tone),
        ROW_COUNT
    );

    return (
        <>
            <SegmentedControl
                label="Palette background"
                options={TONE_OPTIONS}
                value={tone}
                onChange={setTone}
            />
            <ScrollView
                key={tone}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
            >
                <View role="radiogroup" aria-label="Palette" style={styles.columns}>
                    {columns.map((palettes) => (
                        <View key={palettes[0].name}>
                            {palettes.map((palette) => (
                                <PaletteOption
                                    key={palette.name}
                                    palette={palette}
                                    isSelected={palette === selectedPalette}
                                    onPress={() => onChange(palette.colors)}
                                />
                            ))}
                        </View>
                    ))}
                </View>
            </ScrollView>
            <Button
                variant="secondary"
                label="Done"
                onPress={onDone}
                style={styles.done}
            />
        </>
    );
};

const styles = StyleSheet.create({
    scroller: { marginHorizontal: -SPACING.md },
    columns: { flexDirection: "row", paddingHorizontal: SPACING.sm },
    done: { alignSelf: "flex-end" }
});

export default PaletteTool;
