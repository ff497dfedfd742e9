import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";
import Text from "./Text";

const Badge = ({ label, icon, overPicture = false, style }) => {
    const colors = useColors();
    const backgroundColor = overPicture ? colors.pictureOverlay : colors.accentContainer;
    const color = overPicture ? "onPicture" : "accent";

    return (
        <View style={[styles.badge, { backgroundColor }, style]}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="caption" color={color} numberOfLines={3} style={styles.label}>
                {label}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xs,
        maxWidth: "100%",
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADII.tile
    },
    label: { flexShrink: 1 }
});

export default Badge;
