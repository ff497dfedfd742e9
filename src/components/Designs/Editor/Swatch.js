import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Touchable from "@/components/Common/Touchable";
import { RADII, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** A round button filled with `color`, or showing `icon`. A ring marks it as open. */
const Swatch = ({ color, icon, isExpanded, ...props }) => {
    const colors = useColors();

    return (
        <Touchable
            aria-expanded={isExpanded}
            style={[
                styles.target,
                { borderColor: isExpanded ? colors.text : "transparent" }
            ]}
            {...props}
        >
            <View
                style={[
                    styles.disc,
                    { backgroundColor: color ?? colors.raisedSurface },
                    color && styles.outline
                ]}
            >
                {icon && <Icon name={icon} size={22} color="text" />}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        padding: 2,
        borderWidth: 2,
        borderRadius: RADII.full
    },
    disc: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.full
    },
    // Keeps a black swatch visible on the dark panel.
    outline: { borderWidth: 1, borderColor: "rgba(255, 255, 255, 0.24)" }
});

export default Swatch;
