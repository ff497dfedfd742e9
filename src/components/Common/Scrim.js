import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

// The middle stop eases the gradient, so that it has no visible starting edge.
const COLORS = ["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.2)", "rgba(0, 0, 0, 0.7)"];
const LOCATIONS = [0, 0.3, 1];

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

/** Fills its parent with a gradient that is darkest at `edge`, "bottom" or "top". */
const Scrim = ({ edge = "bottom", style }) => (
    <LinearGradient
        colors={COLORS}
        locations={LOCATIONS}
        start={edge === "bottom" ? TOP : BOTTOM}
        end={edge === "bottom" ? BOTTOM : TOP}
        style={[styles.scrim, { [edge]: 0 }, style]}
    />
);

const styles = StyleSheet.create({
    scrim: {
        position: "absolute",
        left: 0,
        right: 0,
        height: "100%",
        pointerEvents: "none"
    }
});

export default Scrim;
