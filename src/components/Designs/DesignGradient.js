import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

const START = { x: 0.2, y: 0 };
const END = { x: 0.8, y: 1 };

/** Fills its parent with the design's colours until the design itself is drawn. */
const DesignGradient = ({ design }) => (
    <LinearGradient
        colors={design.colors}
        start={START}
        end={END}
        style={StyleSheet.absoluteFill}
    />
);

export default DesignGradient;
