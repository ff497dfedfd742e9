import { StyleSheet, View } from "react-native";

import { RADII } from "@/theme/tokens";

export const ROW_GAP = 2;

/** Rounds a set of rows into one card, with the background showing between them. */
const RowGroup = ({ style, ...props }) => (
    <View style={[styles.group, style]} {...props} />
);

const styles = StyleSheet.create({
    group: { borderRadius: RADII.card, overflow: "hidden", gap: ROW_GAP }
});

export default RowGroup;
