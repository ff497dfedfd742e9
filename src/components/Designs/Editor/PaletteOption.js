import { StyleSheet, View } from "react-native";

import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const PaletteOption = ({ palette, isSelected, onPress }) => {
    const colors = useColors();

    return (
        <Touchable
            role="radio"
            label={palette.name}
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.option,
                isSelected && { backgroundColor: colors.raisedSurface }
            ]}
        >
            <View style={styles.stripes}>
                {palette.colors.map((color, index) => (
                    <View
                        key={index}
                        style={[styles.stripe, { backgroundColor: color }]}
                    />
                ))}
            </View>
            <Text variant="caption" color={isSelected ? "accent" : "secondaryText"}>
                {palette.name}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    option: {
        minWidth: 84,
        alignItems: "center",
        gap: SPACING.xs,
        padding: 6,
        borderRadius: RADII.tile
    },
    stripes: {
        flexDirection: "row",
        alignSelf: "stretch",
        height: 36,
        overflow: "hidden",
        borderWidth: 1,
        borderColor: "rgba(255, 255, 255, 0.16)",
        borderRadius: 10
    },
    stripe: { flex: 1 }
});

export default PaletteOption;
