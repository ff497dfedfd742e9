import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import Panel from "@/components/Common/Panel";
import SwitchRow from "@/components/Common/SwitchRow";
import Text from "@/components/Common/Text";
import FitControl from "@/components/Framer/FitControl";
import { useOperation } from "@/hooks/useOperation";
import { updateScreen } from "@/operations/schedule";
import { selectCurrentPicture } from "@/state/selectors/rotation";
import { SPACING } from "@/theme/tokens";
import { MAX_BLUR, MAX_DARKEN } from "@/utils/limits";

import CrossfadeRow from "./CrossfadeRow";
import EffectSlider from "./EffectSlider";
import ReadableClockButton from "./ReadableClockButton";

// The shade is invisible at darken 0, so switching it on starts from this value.
const INITIAL_SHADE_DARKEN = 40;

const EffectsPanel = ({ screen, config, notice, measureDarken, onDraftChange }) => {
    const runOperation = useOperation();
    const hasSetFailed = useSelector((state) =>
        Boolean(state.rotation[screen].errorCode)
    );
    const hasOwnCrop = useSelector((state) =>
        Boolean(selectCurrentPicture(state, screen)?.crops[screen])
    );
    const { darken, blur, grayscale, clockShadeOnly, defaultFit, crossfade } = config;

    const saveChanges = (changes) => {
        onDraftChange(null);
        return runOperation(updateScreen({ screen, changes }));
    };
    const saveClockShade = (isOn) =>
        saveChanges({
            clockShadeOnly: isOn,
            darken: isOn && darken === 0 ? INITIAL_SHADE_DARKEN : darken
        });

    return (
        <Panel>
            {notice && <Banner tone="info" message={notice} style={styles.banner} />}
            {hasSetFailed && !notice && (
                <Banner
                    tone="error"
                    message="The wallpaper couldn’t be updated. Your effects are saved for the next change."
                    style={styles.banner}
                />
            )}
            {screen === "lock" && !notice && (
                <ReadableClockButton measureDarken={measureDarken} onSave={saveChanges} />
            )}
            <EffectSlider
                label="Darken"
                value={darken}
                valueText={`${darken}%`}
                maximumValue={MAX_DARKEN}
                onPreview={(value) => onDraftChange({ darken: value })}
                onSave={(value) => saveChanges({ darken: value })}
            />
            <EffectSlider
                label="Blur"
                value={blur}
                valueText={String(blur)}
                maximumValue={MAX_BLUR}
                onPreview={(value) => onDraftChange({ blur: value })}
                onSave={(value) => saveChanges({ blur: value })}
            />
            {screen === "lock" && (
                <SwitchRow
                    compact
                    title="Only behind the clock"
                    value={clockShadeOnly}
                    onValueChange={saveClockShade}
                />
            )}
            <SwitchRow
                compact
                title="Grayscale"
                value={grayscale}
                onValueChange={(value) => saveChanges({ grayscale: value })}
            />
            <CrossfadeRow
                screen={screen}
                value={crossfade}
                onSave={(value) => saveChanges({ crossfade: value })}
            />
            <View style={styles.fitRow}>
                <Text variant="labelSmall">Default fit</Text>
                <FitControl
                    label="Default fit"
                    value={defaultFit}
                    onChange={(value) => saveChanges({ defaultFit: value })}
                    style={styles.fitControl}
                />
            </View>
            {hasOwnCrop && (
                <Text variant="bodySmall" color="secondaryText" style={styles.fitNote}>
                    This picture keeps the framing you gave it.
                </Text>
            )}
        </Panel>
    );
};

const styles = StyleSheet.create({
    banner: { marginBottom: SPACING.lg, marginHorizontal: -SPACING.xs },
    fitRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: SPACING.lg,
        rowGap: SPACING.sm,
        marginTop: SPACING.xs
    },
    fitControl: { flexBasis: 240, flexGrow: 1 },
    fitNote: { marginTop: SPACING.sm }
});

export default EffectsPanel;
