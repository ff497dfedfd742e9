import { StyleSheet } from "react-native";

import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** Shows an "HH:mm" `value`, and opens the system's time picker to change it. */
const TimeField = ({ label, value, onChange }) => {
    const colors = useColors();
    const formatTime = useTimeFormat();
    const runOperation = useOperation();
    const { pickers } = useServices();

    const [pickTime] = useExclusiveAction(async () => {
        const { value: time } = await runOperation(() => pickers.pickTime(value));
        if (time) onChange(time);
    });

    return (
        <Touchable
            label={`${label} ${formatTime(value)}`}
            onPress={pickTime}
            style={[styles.field, { backgroundColor: colors.surface }]}
        >
            <Text variant="bodySmall" color="secondaryText">
                {label}
            </Text>
            <Text variant="display">{formatTime(value)}</Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    // The automatic basis lets two fields wrap once their times no longer fit one row.
    field: { flexGrow: 1, minWidth: "49%", padding: SPACING.lg }
});

export default TimeField;
