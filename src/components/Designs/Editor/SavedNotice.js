import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import { SPACING } from "@/theme/tokens";

/** Confirms a save inside the panel, where the snackbar would cover a slider. */
const SavedNotice = ({ message }) => {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <View style={styles.notice}>
            <Icon name="check-circle" size={20} color="accent" />
            <Text variant="labelSmall" color="accent" style={styles.message}>
                {message}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.sm,
        paddingTop: SPACING.xs
    },
    message: { flexShrink: 1 }
});

export default SavedNotice;
