import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import Text from "./Text";

const ValueRow = ({ label, value }) => (
    <View accessible style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="label">{value}</Text>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.md },
    label: { flex: 1 }
});

export default ValueRow;
