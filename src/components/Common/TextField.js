import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { RADII, SPACING } from "@/theme/tokens";

import Text from "./Text";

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
        {Boolean(error) && (
            <Text
                role="alert"
                aria-live="polite"
                variant="bodySmall"
                color="error"
                style={styles.error}
            >
                {error}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    outline: { borderRadius: RADII.tile },
    error: { paddingHorizontal: SPACING.lg }
});

export default TextField;
