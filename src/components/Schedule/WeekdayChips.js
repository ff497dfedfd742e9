import { StyleSheet, View, useWindowDimensions } from "react-native";

import Chip from "@/components/Common/Chip";
import SegmentedControl from "@/components/Common/SegmentedControl";
import { EVERY_DAY, hasWeekday } from "@/rotation/timeRules";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { WEEKDAY_NAMES } from "./wording/ruleText";

const PRESETS = [
    { value: EVERY_DAY, label: "Every day" },
    { value: 0b0011111, label: "Mon – Fri" },
    { value: 0b1100000, label: "Sat, Sun" }
];

/** Edits a weekday bitmask: one row of initials where it fits, else two rows of names. */
const WeekdayChips = ({ weekdays, onChange }) => {
    const { width, fontScale } = useWindowDimensions();
    const fitsOneRow = width - 2 * SPACING.lg >= 7 * TOUCH_TARGET * fontScale;

    return (
        <View style={styles.field}>
            <SegmentedControl
                label="Common days"
                options={PRESETS}
                value={weekdays}
                onChange={onChange}
            />
            <View role="group" aria-label="Days" style={styles.chips}>
                {WEEKDAY_NAMES.map((name, index) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        label={name.slice(0, fitsOneRow ? 1 : 3)}
                        accessibilityLabel={name}
                        selected={hasWeekday(weekdays, index)}
                        onPress={() => onChange(weekdays ^ (1 << index))}
                        style={[styles.chip, fitsOneRow ? styles.initial : styles.name]}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
    chips: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
    chip: { padding: 2 },
    initial: { flex: 1 },
    name: { minWidth: "25%" }
});

export default WeekdayChips;
