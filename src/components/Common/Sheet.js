import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/tokens";

import ModalLayer from "./ModalLayer";
import SheetSurface from "./SheetSurface";
import Text from "./Text";

/**
 * A bottom sheet, which cannot be closed without `onDismiss`. Content that is not
 * `scrollable` gets no padding.
 */
const Sheet = ({
    visible,
    title,
    subtitle,
    onDismiss,
    footer,
    scrollable = true,
    children
}) => {
    const { top, bottom } = useSafeAreaInsets();

    const heading = (
        <View style={styles.heading}>
            <Text role="heading" variant="title" numberOfLines={2}>
                {title}
            </Text>
            {Boolean(subtitle) && (
                <Text variant="bodySmall" color="secondaryText">
                    {subtitle}
                </Text>
            )}
        </View>
    );

    return (
        <ModalLayer
            visible={visible}
            label={title}
            onDismiss={onDismiss}
            style={styles.layer}
        >
            <SheetSurface
                heading={heading}
                onDismiss={onDismiss}
                style={{
                    marginTop: top + SPACING.xl,
                    paddingBottom: bottom + SPACING.lg
                }}
            >
                {scrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
            </SheetSurface>
        </ModalLayer>
    );
};

const styles = StyleSheet.create({
    layer: { justifyContent: "flex-end" },
    heading: {
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xl,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.lg
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    footer: { paddingTop: SPACING.lg }
});

export default Sheet;
