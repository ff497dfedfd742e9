import FieldNote from "@/components/Common/FieldNote";
import SectionHeader from "@/components/Common/SectionHeader";
import SegmentedControl from "@/components/Common/SegmentedControl";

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
        <FieldNote hint={EXPLANATIONS[order]} />
    </>
);

export default OrderSection;
