import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { RADII, SPACING } from "@/theme/tokens";

import FieldError from "./FieldError";

/** `error` is the message shown under the field. Other props go to the input. */
const TextField = ({ label, error, ...props }) => (
    <View style={styles.field}>
        <TextInput
            mode="outlined"
            label={label}
            aria-label={label}
            error={Boolean(error)}
            outlineStyle={styles.outline}
            {...props}
        />
        <FieldError message={error} />
    </View>
);

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    outline: { borderRadius: RADII.tile }
});

export default TextField;
