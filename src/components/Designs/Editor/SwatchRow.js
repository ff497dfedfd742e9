import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import Swatch from "./Swatch";
import { MAX_COLOR_COUNT, appendColor, getColorLabel } from "./colorList";

/** Each swatch opens its tool, and closes it when pressed again. See EditorPanel. */
const SwatchRow = ({ colors, tool, onColorsChange, onToolChange }) => {
    const arePalettesOpen = tool?.name === "palettes";

    const toggleColor = (colorIndex) =>
        onToolChange(
            tool?.colorIndex === colorIndex ? null : { name: "color", colorIndex }
        );

    const addColor = () => {
        onColorsChange(appendColor(colors));
        onToolChange({ name: "color", colorIndex: colors.length });
    };

    return (
        <View style={styles.row}>
            {colors.map((color, index) => (
                <Swatch
                    key={index}
                    color={color}
                    label={`${getColorLabel(index)}, ${color.toUpperCase()}`}
                    isExpanded={tool?.colorIndex === index}
                    onPress={() => toggleColor(index)}
                />
            ))}
            {colors.length < MAX_COLOR_COUNT && (
                <Swatch icon="plus" label="Add colour" onPress={addColor} />
            )}
            <View style={styles.spacer} />
            <Swatch
                icon="palette-swatch-outline"
                label="Palettes"
                isExpanded={arePalettesOpen}
                onPress={() =>
                    onToolChange(arePalettesOpen ? null : { name: "palettes" })
                }
            />
        </View>
    );
};

const styles = StyleSheet.create({
    // The margin fits six touch targets into a window of 320 dp.
    row: { flexDirection: "row", marginHorizontal: -SPACING.sm },
    spacer: { flex: 1 }
});

export default SwatchRow;
