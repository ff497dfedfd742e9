import { StyleSheet, View } from "react-native";

import { RADII } from "@/theme/tokens";

/** Rounds a set of rows into one card, with the background showing between them. */
const RowGroup = ({ style, ...props }) => (
    <View style={[styles.group, style]} {...props} />
);

const styles = StyleSheet.create({
    group: { borderRadius: RADII.card, overflow: "hidden", gap: 2 }
});

export default RowGroup;
