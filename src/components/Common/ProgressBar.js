import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";

import { RADII } from "@/theme/tokens";

/** `progress` is 0..1, or undefined when the total is unknown. */
const ProgressBar = ({ label, progress }) => (
    <View style={styles.bar}>
        <PaperProgressBar
            aria-label={label}
            indeterminate={progress === undefined}
            progress={progress}
            style={styles.bar}
        />
    </View>
);

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADII.full }
});

export default ProgressBar;
