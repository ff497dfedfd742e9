import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "@/theme/useColors";

/**
 * The dimmed window under a sheet or dialog. Unlike Paper's Portal, a native window keeps
 * TalkBack inside it, receives Back first and passes React context to its children.
 */
const ModalLayer = ({ visible, label, onDismiss, style, children }) => {
    const colors = useColors();
    const isMotionReduced = useReducedMotion();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={visible}
            aria-label={label}
            animationType={isMotionReduced ? "none" : "fade"}
            onRequestClose={onDismiss ?? (() => {})}
        >
            <GestureHandlerRootView style={styles.fill}>
                <Pressable
                    role="button"
                    aria-label="Dismiss"
                    disabled={!onDismiss}
                    onPress={onDismiss}
                    style={[
                        StyleSheet.absoluteFill,
                        { backgroundColor: colors.backdrop }
                    ]}
                />
                <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
                    {children}
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flex: 1, alignItems: "center", pointerEvents: "box-none" }
});

export default ModalLayer;
