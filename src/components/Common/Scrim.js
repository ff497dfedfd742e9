import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

// White text has a contrast of 4.5:1 even over a white picture from 55% black, which
// covers the darker half. The lighter half eases in, so that no starting edge shows.
const OPACITIES = [0, 0.06, 0.22, 0.44, 0.56, 0.7];
const LOCATIONS = [0, 0.12, 0.26, 0.41, 0.53, 1];
// A longer fade, for a scrim whose text stays in its darkest third.
const SOFT_LOCATIONS = [0, 0.17, 0.35, 0.53, 0.65, 1];
const COLORS = OPACITIES.map((opacity) => `rgba(0, 0, 0, ${opacity})`);

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

/** Fills its parent with a gradient that is darkest at `edge`, "bottom" or "top". */
const Scrim = ({ edge = "bottom", soft = false, style }) => (
    <LinearGradient
        colors={COLORS}
        locations={soft ? SOFT_LOCATIONS : LOCATIONS}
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
