import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

const TONES = {
    warning: {
        icon: "alert-outline",
        iconColor: "accent",
        background: "accentContainer"
    },
    info: {
        icon: "information-outline",
        iconColor: "secondaryText",
        background: "surface"
    },
    error: {
        icon: "alert-circle-outline",
        iconColor: "error",
        background: "errorContainer"
    }
};

/** An inline notice. `tone` is "warning", "info" or "error". */
const Banner = ({
    title,
    message,
    icon,
    tone = "warning",
    actionLabel,
    onAction,
    onDismiss,
    style
}) => {
    const colors = useColors();
    const { icon: defaultIcon, iconColor, background } = TONES[tone];

    return (
        <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
            <View style={styles.row}>
                <Icon name={icon ?? defaultIcon} size={22} color={iconColor} />
                <View accessible role="alert" aria-live="polite" style={styles.text}>
                    {Boolean(title) && <Text variant="labelSmall">{title}</Text>}
                    {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
                </View>
                {onDismiss && (
                    <IconButton
                        icon="close"
                        size={20}
                        label="Dismiss notice"
                        color="secondaryText"
                        onPress={onDismiss}
                        style={styles.dismiss}
                    />
                )}
            </View>
            {onAction && (
                <Button
                    variant="text"
                    label={actionLabel}
                    onPress={onAction}
                    style={styles.action}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: { padding: SPACING.lg, borderRadius: RADII.card },
    row: { flexDirection: "row", gap: SPACING.md },
    text: { flex: 1, gap: 2, paddingTop: 1 },
    // Negative margins let the 48 dp touch targets overlap the banner's padding.
    dismiss: { margin: -SPACING.md },
    action: { alignSelf: "flex-end", marginRight: -SPACING.sm, marginBottom: -SPACING.md }
});

export default Banner;
