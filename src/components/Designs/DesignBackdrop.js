import { StyleSheet, View } from "react-native";

import DesignGradient from "./DesignGradient";

/** Tints the bars beside a design in a window that is not the shape of the screen. */
const DesignBackdrop = ({ design }) => (
    <View style={styles.backdrop}>
        <DesignGradient design={design} />
    </View>
);

const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, opacity: 0.16 }
});

export default DesignBackdrop;
