import { StyleSheet } from "react-native";

import Header from "@/components/Common/Header";
import IconButton from "@/components/Common/IconButton";
import Text from "@/components/Common/Text";
import Touchable from "@/components/Common/Touchable";
import { DISABLED_OPACITY, RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";

const EditorHeader = ({ title, canReset, onVary, onReset }) => (
    <Header
        overPicture
        title={title}
        actions={
            <>
                <IconButton
                    icon="dice-5-outline"
                    label="New variation"
                    color="onPicture"
                    onPress={onVary}
                />
                <Touchable
                    label="Reset"
                    disabled={!canReset}
                    onPress={onReset}
                    style={[styles.reset, !canReset && styles.disabled]}
                >
                    <Text variant="labelSmall" color="onPicture">
                        Reset
                    </Text>
                </Touchable>
            </>
        }
    />
);

const styles = StyleSheet.create({
    reset: {
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.full
    },
    disabled: { opacity: DISABLED_OPACITY }
});

export default EditorHeader;
