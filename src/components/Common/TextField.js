import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { RADII, SPACING } from "@/theme/tokens";

import FieldNote from "./FieldNote";

/** `error` is the message shown under the field. Other props go to the input. */
const TextField = ({ label, error, ...props }) => (
    <View>
        <TextInput
            mode="outlined"
            label={label}
            aria-label={label}
            error={Boolean(error)}
            outlineStyle={styles.outline}
            {...props}
        />
        <FieldNote error={error} style={styles.note} />
    </View>
);

const styles = StyleSheet.create({
    note: { marginTop: SPACING.xs, paddingHorizontal: SPACING.lg },
    outline: { borderRadius: RADII.thumbnail }
});

export default TextField;
