import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomInset } from "@/hooks/useBottomInset";
import { CONTENT_MAX_WIDTH, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/**
 * The frame of a screen. `header` adds the top inset itself, and `footer` stays above the
 * keyboard. Content that is not `scrollable` gets no padding and reaches the bottom edge.
 */
const Screen = ({ header, footer, scrollable = false, contentStyle, children }) => {
    const colors = useColors();
    const { left, right } = useSafeAreaInsets();
    const paddingBottom = useBottomInset() + SPACING.lg;

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>
                {header}
                {scrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.column,
                            styles.scrollContent,
                            { paddingBottom: footer ? SPACING.lg : paddingBottom },
                            contentStyle
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, contentStyle]}>{children}</View>
                )}
                {footer && (
                    <View style={[styles.column, { paddingBottom }]}>{footer}</View>
                )}
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        width: "100%",
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: "center",
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        gap: SPACING.md
    },
    scrollContent: { flexGrow: 1 }
});

export default Screen;
