import { StyleSheet } from "react-native";

import SectionHeader from "@/components/Common/SectionHeader";
import SegmentedControl from "@/components/Common/SegmentedControl";
import Text from "@/components/Common/Text";
import { SPACING } from "@/theme/tokens";

import { ORDER_LABELS } from "../orderLabels";

const OPTIONS = Object.entries(ORDER_LABELS).map(([value, label]) => ({ value, label }));

const EXPLANATIONS = {
    shuffle: "Every picture shows before any repeats. Starred ones show twice as often.",
    sequential: "Pictures show in the order they were added, then start again."
};

const OrderSection = ({ order, disabled, onChange }) => (
    <>
        <SectionHeader title="Order" />
        <SegmentedControl
            label="Order"
            options={OPTIONS}
            value={order}
            disabled={disabled}
            onChange={onChange}
        />
        <Text variant="bodySmall" color="secondaryText" style={styles.explanation}>
            {EXPLANATIONS[order]}
        </Text>
    </>
);

const styles = StyleSheet.create({
    explanation: { paddingHorizontal: SPACING.xs }
});

export default OrderSection;
