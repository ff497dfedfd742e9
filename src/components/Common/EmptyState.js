import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";
import Text from "./Text";

/** A centred explanation under an `icon` or `illustration`; children are its buttons. */
const EmptyState = ({ icon, illustration, title, message, style, children }) => {
    const colors = useColors();

    return (
        <View style={[styles.container, style]}>
            {illustration}
            {icon && (
                <View
                    style={[styles.circle, { backgroundColor: colors.accentContainer }]}
                >
                    <Icon name={icon} size={40} color="accent" />
                </View>
            )}
            <View style={styles.text}>
                <Text role="heading" variant="title" style={styles.centered}>
                    {title}
                </Text>
                {Boolean(message) && (
                    <Text color="secondaryText" style={styles.centered}>
                        {message}
                    </Text>
                )}
            </View>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xl,
        padding: SPACING.sm
    },
    circle: { padding: SPACING.xl, borderRadius: RADII.full },
    text: { maxWidth: 400, gap: SPACING.sm },
    centered: { textAlign: "center" },
    actions: { width: "100%", maxWidth: 400, gap: SPACING.sm }
});

export default EmptyState;
