import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { getReadableDarken } from "@/rendering/clockContrast";
import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { getImageSize } from "@/rendering/skiaResources";
import { showMessage } from "@/state/reducers/sessionReducer";
import { SPACING } from "@/theme/tokens";

/** Saves the least darkening under which a white clock is readable on the cropped `image`. */
const ReadableClockButton = ({ image, effects, onSave }) => {
    const dispatch = useDispatch();

    const saveReadableDarken = async () => {
        const darken = getReadableDarken({
            image,
            screenSize: getImageSize(image),
            crop: CENTERED_CROP,
            effects
        });
        const { ok } = await onSave({ darken });
        if (!ok) return;
        dispatch(
            showMessage(
                darken === 0
                    ? "The clock is readable on this picture without darkening"
                    : `Darken set to ${darken}%, just enough for this picture`
            )
        );
    };

    return (
        <Button
            variant="secondary"
            icon="auto-fix"
            label="Make the clock readable"
            disabled={!image}
            onPress={saveReadableDarken}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({
    button: { marginBottom: SPACING.lg, marginHorizontal: -SPACING.xs }
});

export default ReadableClockButton;
