import { ScrollView, StyleSheet, View } from "react-native";

import Chip from "@/components/Common/Chip";
import { SPACING } from "@/theme/tokens";

import { FAMILY_LABELS } from "./families";

const FamilyFilter = ({ value, onChange }) => (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <View role="radiogroup" aria-label="Design family" style={styles.chips}>
            {Object.entries(FAMILY_LABELS).map(([family, label]) => (
                <Chip
                    key={family}
                    label={label}
                    selected={family === value}
                    onPress={() => onChange(family)}
                />
            ))}
        </View>
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    chips: {
        flexDirection: "row",
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs
    }
});

export default FamilyFilter;
