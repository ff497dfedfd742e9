import { chunk } from "es-toolkit";
import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import PaletteOption from "./PaletteOption";

const ROW_COUNT = 2;

/** Scrolls sideways through `palettes`, starting at the selected one. */
const PaletteList = ({ palettes, selectedPalette, onSelect }) => {
    const scrollerRef = useRef(null);
    const columns = chunk(palettes, ROW_COUNT);

    // Keeps the preceding column in view, which shows that the list scrolls both ways.
    const scrollToSelection = (contentWidth) => {
        const columnIndex = columns.findIndex((column) =>
            column.includes(selectedPalette)
        );
        const x = (Math.max(0, columnIndex - 1) * contentWidth) / columns.length;
        scrollerRef.current.scrollTo({ x, animated: false });
    };

    return (
        <ScrollView
            ref={scrollerRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={scrollToSelection}
            style={styles.scroller}
        >
            <View role="radiogroup" aria-label="Palette" style={styles.columns}>
                {columns.map((column) => (
                    <View key={column[0].name}>
                        {column.map((palette) => (
                            <PaletteOption
                                key={palette.name}
                                palette={palette}
                                isSelected={palette === selectedPalette}
                                onPress={() => onSelect(palette)}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    // The list scrolls to the panel's edges, and starts in line with its other content.
    scroller: { marginHorizontal: -20 },
    columns: { flexDirection: "row", paddingHorizontal: 14 }
});

export default PaletteList;
