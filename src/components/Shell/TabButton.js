import { Pressable, StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import { RADII, SPACING, TAB_BAR_HEIGHT } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const TabButton = ({ label, icon, isSelected, onPress }) => {
    const colors = useColors();

    const getPillColor = (isPressed) => {
        if (isPressed) return colors.raisedSurface;
        return isSelected ? colors.accentContainer : colors.surface;
    };

    return (
        <Pressable
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
        >
            {({ pressed }) => (
                <>
                    <View
                        style={[styles.pill, { backgroundColor: getPillColor(pressed) }]}
                    >
                        <Icon
                            name={isSelected ? icon : `${icon}-outline`}
                            color={isSelected ? "accent" : "secondaryText"}
                        />
                    </View>
                    <Text
                        variant="caption"
                        color={isSelected ? "text" : "secondaryText"}
                        maxFontSizeMultiplier={1.5}
                        numberOfLines={1}
                    >
                        {label}
                    </Text>
                </>
            )}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    tab: {
        flex: 1,
        height: TAB_BAR_HEIGHT,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs
    },
    pill: { paddingHorizontal: 20, paddingVertical: SPACING.xs, borderRadius: RADII.tile }
});

export default TabButton;
