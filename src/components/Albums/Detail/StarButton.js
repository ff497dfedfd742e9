import { Pressable, StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import { useOperation } from "@/hooks/useOperation";
import { setPictureStarred } from "@/operations/pictures";
import { RADII, SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** Toggles the star of `picture`, in the bottom right corner of its cell. */
const StarButton = ({ picture: { id, starred }, label }) => {
    const colors = useColors();
    const runOperation = useOperation();

    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={starred}
            onPress={() =>
                runOperation(setPictureStarred({ pictureId: id, starred: !starred }))
            }
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
            <View style={[styles.circle, { backgroundColor: colors.pictureOverlay }]}>
                <Icon
                    name={starred ? "star" : "star-outline"}
                    size={20}
                    color={starred ? "starOnPicture" : "onPicture"}
                />
            </View>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    target: {
        position: "absolute",
        right: SPACING.xs,
        bottom: SPACING.xs,
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: "center",
        justifyContent: "center"
    },
    pressed: { transform: [{ scale: 0.85 }] },
    circle: { padding: 6, borderRadius: RADII.full }
});

export default StarButton;
