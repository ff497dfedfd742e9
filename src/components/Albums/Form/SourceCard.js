import { StyleSheet } from "react-native";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const SourceCard = ({ icon, title, subtitle, isSelected, ...props }) => {
    const colors = useColors();
    const cardColors = isSelected
        ? { backgroundColor: colors.accentContainer, borderColor: colors.accent }
        : { backgroundColor: colors.surface, borderColor: colors.surface };

    return (
        <Touchable
            role="radio"
            label={title}
            accessibilityHint={subtitle}
            aria-checked={isSelected}
            style={[styles.card, cardColors]}
            {...props}
        >
            <Icon name={icon} size={28} color={isSelected ? "accent" : "secondaryText"} />
            <Text variant="label" style={styles.title}>
                {title}
            </Text>
            <Text variant="bodySmall" color="secondaryText">
                {subtitle}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    card: { flexGrow: 1, padding: 14, borderWidth: 2, borderRadius: RADII.card },
    title: { marginTop: SPACING.sm }
});

export default SourceCard;
