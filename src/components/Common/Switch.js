import { StyleSheet } from "react-native";

import { DISABLED_OPACITY, RADII, SPACING } from "@/theme/tokens";

import SwitchTrack from "./SwitchTrack";
import Touchable from "./Touchable";

const Switch = ({ label, value, onValueChange, disabled = false }) => (
    <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={[styles.target, disabled && styles.disabled]}
    >
        <SwitchTrack value={value} />
    </Touchable>
);

const styles = StyleSheet.create({
    target: { padding: SPACING.sm, borderRadius: RADII.full },
    disabled: { opacity: DISABLED_OPACITY }
});

export default Switch;
