import { Children } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { SPACING } from "@/theme/tokens";

const MIN_BUTTON_WIDTH = 140;

/** Buttons of equal width, which stack when the window is narrow or the font is large. */
const ButtonRow = ({ minButtonWidth = MIN_BUTTON_WIDTH, style, children, ...props }) => {
    const { fontScale } = useWindowDimensions();
    const cellStyle = { flexGrow: 1, flexBasis: minButtonWidth * fontScale };

    return (
        <View style={[styles.row, style]} {...props}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={cellStyle}>
                    {child}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm }
});

export default ButtonRow;
