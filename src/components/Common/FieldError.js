import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import Text from "./Text";

/** The error under a form field. Renders nothing without a `message`. */
const FieldError = ({ message }) =>
    message ? (
        <Text
            role="alert"
            aria-live="polite"
            variant="bodySmall"
            color="error"
            style={styles.error}
        >
            {message}
        </Text>
    ) : null;

const styles = StyleSheet.create({
    error: { paddingHorizontal: SPACING.lg }
});

export default FieldError;
