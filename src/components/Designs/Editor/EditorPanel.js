import { StyleSheet, View, useWindowDimensions } from "react-native";

import Panel from "@/components/Common/Panel";
import { SPACING } from "@/theme/tokens";

import ColorTool from "./ColorTool";
import PaletteTool from "./PaletteTool";
import SavedNotice from "./SavedNotice";
import ShapeSliders from "./ShapeSliders";
import SwatchRow from "./SwatchRow";
import { MIN_COLOR_COUNT, removeColor, replaceColor } from "./colorList";

const NARROW_WINDOW_WIDTH = 360;

/**
 * `tool` is `{ name: "color", colorIndex }`, `{ name: "palettes" }` or null. A tool takes
 * the place of the sliders and of `children`, so that no sheet dims the preview.
 */
const EditorPanel = ({
    design,
    tool,
    savedMessage,
    onChange,
    onToolChange,
    children
}) => {
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const { colors } = design;
    const colorIndex = tool?.colorIndex;

    const changeColors = (newColors) => onChange({ colors: newColors });
    const closeTool = () => onToolChange(null);
    const removeSelectedColor = () => {
        changeColors(removeColor(colors, colorIndex));
        closeTool();
    };

    return (
        <Panel style={[styles.panel, isNarrow && styles.narrowPanel]}>
            {savedMessage && <SavedNotice message={savedMessage} />}
            <SwatchRow
                colors={colors}
                tool={tool}
                onColorsChange={changeColors}
                onToolChange={onToolChange}
            />
            {tool?.name === "color" && (
                <ColorTool
                    key={colorIndex}
                    color={colors[colorIndex]}
                    onChange={(color) =>
                        changeColors(replaceColor(colors, colorIndex, color))
                    }
                    onRemove={
                        colors.length > MIN_COLOR_COUNT ? removeSelectedColor : undefined
                    }
                    onDone={closeTool}
                />
            )}
            {tool?.name === "palettes" && (
                <PaletteTool colors={colors} onChange={changeColors} onDone={closeTool} />
            )}
            {!tool && (
                <View>
                    <ShapeSliders design={design} onChange={onChange} />
                    {children}
                </View>
            )}
        </Panel>
    );
};

const styles = StyleSheet.create({
    panel: { gap: SPACING.md, paddingTop: SPACING.md },
    narrowPanel: { paddingHorizontal: SPACING.md }
});

export default EditorPanel;
