import { StyleSheet } from "react-native";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { DISABLED_OPACITY, RADII, SPACING } from "@/theme/tokens";

// Four labels share 320 dp, and a word must not break.
const MAX_FONT_SCALE = 1.3;

const ViewerAction = ({ icon, label, isSelected = false, disabled = false, onPress }) => (
    <Touchable
        label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.action, disabled && styles.disabled]}
    >
        <Icon name={icon} size={26} color={isSelected ? "starOnPicture" : "onPicture"} />
        <Text
            variant="caption"
            color="onPicture"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
        >
            {label}
        </Text>
    </Touchable>
);

const styles = StyleSheet.create({
    action: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 64,
        alignItems: "center",
        gap: SPACING.xs,
        paddingVertical: SPACING.md,
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.tile
    },
    disabled: { opacity: DISABLED_OPACITY },
    label: { textAlign: "center" }
});

export default ViewerAction;
