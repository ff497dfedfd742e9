import { Text as NativeText } from "react-native";

import { TYPOGRAPHY } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** `variant` is a key of TYPOGRAPHY and `color` is the name of a colour token. */
const Text = ({ variant = "body", color = "text", style, ...props }) => {
    const colors = useColors();
    return (
        <NativeText
            style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
            {...props}
        />
    );
};

export default Text;
