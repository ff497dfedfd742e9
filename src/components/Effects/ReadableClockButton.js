import { StyleSheet, useWindowDimensions } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { showMessage } from "@/state/reducers/sessionReducer";
import { SPACING } from "@/theme/tokens";

// The label has one line: it fits 320 dp up to these scales, with and without the icon.
const MAX_FONT_SCALE_WITH_ICON = 1.15;
const MAX_FONT_SCALE = 1.3;

/** Saves the result of `measureDarken()`, which is null until the picture has loaded. */
const ReadableClockButton = ({ measureDarken, onSave }) => {
    const dispatch = useDispatch();
    const { fontScale } = useWindowDimensions();

    const saveReadableDarken = async () => {
        const darken = measureDarken();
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
            icon={fontScale <= MAX_FONT_SCALE_WITH_ICON ? "auto-fix" : undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            label="Make the clock readable"
            disabled={!measureDarken}
            onPress={saveReadableDarken}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({
    button: { marginBottom: SPACING.lg, marginHorizontal: -SPACING.xs }
});

export default ReadableClockButton;
