import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";

import { useColors } from "@/theme/useColors";

/** A decorative icon. `color` is the name of a colour token, or a colour value. */
const Icon = ({ name, size = 24, color = "secondaryText", style }) => {
    const colors = useColors();
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color] ?? color}
            style={[{ lineHeight: size }, style]}
        />
    );
};

export default Icon;
