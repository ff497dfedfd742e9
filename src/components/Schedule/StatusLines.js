import { StyleSheet, View } from "react-native";

import Text from "@/components/Common/Text";
import { SPACING } from "@/theme/tokens";
import { SCREEN_NAMES } from "@/utils/screens";

import { useScreenStatus } from "./useScreenStatus";
import { useTextContext } from "./useTextContext";
import { describeNextChange, describeReason } from "./wording/statusText";

const StatusLines = ({ screen }) => {
    const status = useScreenStatus(screen);
    const context = useTextContext();
    const isHeld = status.isSetUp && status.holdReason !== null;

    return (
        <View accessible aria-live="polite" style={styles.lines}>
            <Text variant="label" style={styles.line}>
                {SCREEN_NAMES[screen]}
            </Text>
            <Text variant="bodySmall" color="secondaryText" style={styles.line}>
                {describeReason(status, context)}
            </Text>
            <Text
                variant="bodySmall"
                color={isHeld ? "accent" : "secondaryText"}
                style={styles.line}
            >
                {describeNextChange(status, context)}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    lines: { paddingTop: SPACING.sm },
    line: { textAlign: "center" }
});

export default StatusLines;
