import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";

import { DARK_COLORS, RADII } from "@/theme/tokens";

/** `progress` is 0..1, or undefined when the total is unknown. */
const ProgressBar = ({ label, progress, overPicture = false }) => (
    <View style={styles.bar}>
        <PaperProgressBar
            aria-label={label}
            indeterminate={progress === undefined}
            progress={progress}
            color={overPicture ? DARK_COLORS.accent : undefined}
            style={[styles.bar, overPicture && styles.overPicture]}
        />
    </View>
);

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADII.full },
    overPicture: { backgroundColor: "rgba(255, 255, 255, 0.3)" }
});

export default ProgressBar;
