import { ScrollView, StyleSheet, View } from "react-native";
import { Surface } from "react-native-paper";

import { RADII, SPACING } from "@/theme/tokens";

import ModalLayer from "./ModalLayer";
import Text from "./Text";

/** `actions` are text buttons. Without `onDismiss` the dialog cannot be closed. */
const Dialog = ({ visible, title, message, onDismiss, actions, children }) => (
    <ModalLayer
        visible={visible}
        label={title}
        onDismiss={onDismiss}
        style={styles.layer}
    >
        <Surface mode="flat" elevation={3} style={styles.dialog}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <Text role="heading" variant="title">
                    {title}
                </Text>
                {Boolean(message) && <Text color="secondaryText">{message}</Text>}
                {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
        </Surface>
    </ModalLayer>
);

const styles = StyleSheet.create({
    layer: { justifyContent: "center", paddingHorizontal: SPACING.xl },
    dialog: { width: "100%", maxWidth: 440, maxHeight: "85%", borderRadius: RADII.sheet },
    content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: 0 },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        columnGap: SPACING.sm,
        padding: SPACING.md
    }
});

export default Dialog;
