import { View } from "react-native";

import SliderRow from "@/components/Common/SliderRow";

const FIELD_LABELS = { size: "Size", weight: "Weight" };

// Whole percentages keep the phone's floats from making an unchanged design look edited.
const ShapeSliders = ({ design, onChange }) => (
    <View>
        {Object.entries(FIELD_LABELS).map(([field, label]) => {
            const percent = Math.round(design[field] * 100);
            return (
                <SliderRow
                    key={field}
                    label={label}
                    value={percent}
                    valueText={`${percent}%`}
                    maximumValue={100}
                    step={1}
                    onValueChange={(value) =>
                        onChange({ [field]: Math.round(value) / 100 })
                    }
                />
            );
        })}
    </View>
);

export default ShapeSliders;
