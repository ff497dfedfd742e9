import * as Haptics from "expo-haptics";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Thumbnail from "@/components/Common/Thumbnail";
import Touchable from "@/components/Common/Touchable";
import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import StarButton from "./StarButton";

export const CELL_PADDING = SPACING.xs;

const PictureCell = ({ picture, number, isSelecting, isSelected, onOpen, onToggle }) => {
    const colors = useColors();
    const selectionProps = isSelecting && {
        role: "checkbox",
        "aria-checked": isSelected
    };

    const selectByLongPress = () => {
        Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press);
        onToggle(picture.id);
    };

    return (
        <View style={styles.cell}>
            <Touchable
                label={`Picture ${number}`}
                onPress={() => (isSelecting ? onToggle : onOpen)(picture.id)}
                onLongPress={selectByLongPress}
                style={[
                    styles.tile,
                    isSelected && { backgroundColor: colors.accentContainer }
                ]}
                {...selectionProps}
            >
                <Thumbnail
                    picture={picture}
                    style={isSelected ? styles.selected : styles.picture}
                />
                {isSelecting && (
                    <View
                        style={[
                            styles.check,
                            isSelected
                                ? {
                                      backgroundColor: colors.accent,
                                      borderColor: colors.accent
                                  }
                                : {
                                      backgroundColor: colors.pictureOverlay,
                                      borderColor: colors.onPicture
                                  }
                        ]}
                    >
                        {isSelected && (
                            <Icon name="check-bold" size={16} color="onAccent" />
                        )}
                    </View>
                )}
            </Touchable>
            {!isSelecting && (
                <StarButton picture={picture} label={`Star picture ${number}`} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    cell: { padding: CELL_PADDING },
    tile: { aspectRatio: 2 / 3, borderRadius: RADII.tile },
    picture: { flex: 1 },
    selected: { flex: 1, margin: SPACING.sm },
    check: {
        position: "absolute",
        top: SPACING.sm,
        left: SPACING.sm,
        width: 26,
        height: 26,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 2,
        borderRadius: RADII.full
    }
});

// A star or a selection change replaces one picture's props, so one cell renders.
export default memo(PictureCell);
