import { StyleSheet, View, useWindowDimensions } from "react-native";

import { SPACING } from "@/theme/tokens";

const MIN_COLUMN_WIDTH = 360;

/** The `contentStyle` of a Screen that holds Columns. */
export const COLUMNS_CONTENT_STYLE = { maxWidth: "100%" };

/** Two stacks of content: side by side on a tablet, one under the other on a phone. */
const Columns = ({ first, second }) => {
    const { width, fontScale } = useWindowDimensions();
    const isWide = width >= 2 * MIN_COLUMN_WIDTH * fontScale;
    const columnStyle = [styles.stack, isWide && styles.column];

    return (
        <View style={isWide ? styles.row : styles.stack}>
            <View style={columnStyle}>{first}</View>
            <View style={columnStyle}>{second}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.xl },
    stack: { gap: SPACING.md },
    column: { flex: 1 }
});

export default Columns;
