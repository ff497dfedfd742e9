import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * One row of a RowGroup, or of a Panel when `compact`. `trailing` is part of the row and
 * defaults to a chevron; `action` is a separate control after it.
 */
const ListRow = ({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    action,
    color,
    compact = false,
    disabled = false,
    label = subtitle ? `${title}, ${subtitle}` : title,
    onPress,
    ...props
}) => {
    const colors = useColors();
    const hasChevron = trailing === undefined && Boolean(onPress) && !action;
    const bodyStyle = [
        styles.body,
        compact && styles.compact,
        disabled && styles.disabled
    ];

    const content = (
        <>
            {leading}
            {icon && <Icon name={icon} color={color} style={styles.icon} />}
            <View style={styles.text}>
                <Text variant={compact ? "labelSmall" : "label"} color={color}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="bodySmall" color="secondaryText">
                        {subtitle}
                    </Text>
                )}
            </View>
            {hasChevron ? <Icon name="chevron-right" /> : trailing}
        </>
    );

    return (
        <View style={[styles.row, !compact && { backgroundColor: colors.surface }]}>
            {onPress ? (
                <Touchable
                    label={label}
                    disabled={disabled}
                    onPress={onPress}
                    style={bodyStyle}
                    {...props}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={bodyStyle}>{content}</View>
            )}
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    body: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.lg,
        minHeight: 64,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md
    },
    compact: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 0,
        paddingVertical: SPACING.xs
    },
    disabled: { opacity: DISABLED_OPACITY },
    // As wide as a row's thumbnail, so that the titles of both kinds of row line up.
    icon: { width: 40, textAlign: "center" },
    text: { flex: 1 },
    action: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm }
});

export default ListRow;
