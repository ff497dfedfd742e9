import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import Button from "./Button";
import Text from "./Text";

const SectionHeader = ({
    title,
    actionLabel,
    actionIcon,
    actionAccessibilityLabel,
    onAction
}) => (
    <View style={styles.row}>
        <Text
            role="heading"
            variant="labelSmall"
            color="secondaryText"
            style={styles.title}
        >
            {title}
        </Text>
        {onAction && (
            <Button
                variant="text"
                label={actionLabel}
                icon={actionIcon}
                accessibilityLabel={actionAccessibilityLabel}
                onPress={onAction}
                style={styles.action}
            />
        )}
    </View>
);

const styles = StyleSheet.create({
    // The row is a touch target high; the margins fold the screen's gaps into that height.
    row: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 48,
        marginTop: -SPACING.xs,
        marginBottom: -SPACING.md
    },
    title: { flex: 1, paddingLeft: SPACING.xs },
    action: { marginRight: -SPACING.sm }
});

export default SectionHeader;
