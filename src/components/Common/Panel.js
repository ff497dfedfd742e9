import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_MAX_WIDTH, RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const MAX_WINDOW_SHARE = 0.6;

/** A card of controls that floats over the bottom of a full-screen picture. */
const Panel = ({ style, children }) => {
    const colors = useColors();
    const { bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();

    return (
        <View style={[styles.anchor, { bottom: bottom + SPACING.md }]}>
            <ScrollView
                persistentScrollbar
                // Also governs the taps in a dialog that is rendered inside the panel.
                keyboardShouldPersistTaps="handled"
                style={[
                    styles.panel,
                    {
                        backgroundColor: colors.panel,
                        maxHeight: height * MAX_WINDOW_SHARE
                    }
                ]}
                contentContainerStyle={[styles.content, style]}
            >
                {children}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    anchor: {
        position: "absolute",
        left: SPACING.md,
        right: SPACING.md,
        alignItems: "center",
        pointerEvents: "box-none"
    },
    panel: { width: "100%", maxWidth: CONTENT_MAX_WIDTH, borderRadius: RADII.sheet },
    content: { paddingHorizontal: 20, paddingVertical: SPACING.lg }
});

export default Panel;
