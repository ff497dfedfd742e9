import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import Text from "./Text";

/** A line under a form control: its `error` when it has one, else its `hint`. */
const FieldNote = ({ error, hint, style }) => {
    if (!error && !hint) return null;

    // The live region is a View, because a Text ignores aria-live on Android.
    return (
        <View
            accessible
            role={error ? "alert" : undefined}
            aria-live="polite"
            style={[styles.note, style]}
        >
            <Text variant="bodySmall" color={error ? "error" : "secondaryText"}>
                {error || hint}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs }
});

export default FieldNote;
