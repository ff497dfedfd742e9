import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import Text from "./Text";

/** A line under a form control: its `error` when it has one, else its `hint`. */
const FieldNote = ({ error, hint }) =>
    error || hint ? (
        <Text
            role={error ? "alert" : undefined}
            aria-live="polite"
            variant="bodySmall"
            color={error ? "error" : "secondaryText"}
            style={styles.note}
        >
            {error || hint}
        </Text>
    ) : null;

const styles = StyleSheet.create({
    note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs }
});

export default FieldNote;
