import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import ListRow from "@/components/Common/ListRow";
import Switch from "@/components/Common/Switch";
import SwitchRow from "@/components/Common/SwitchRow";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { SPACING } from "@/theme/tokens";
import { SCREEN_NAMES } from "@/utils/screens";

import { useCrossfadeStatus } from "./useCrossfadeStatus";

/** The crossfade switch, which also leads through the one-time live wallpaper set-up. */
const CrossfadeRow = ({ screen, value, onSave }) => {
    const { wallpaper } = useServices();
    const runOperation = useOperation();
    const [status, refreshStatus] = useCrossfadeStatus(screen);
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const screenName = `${SCREEN_NAMES[screen].toLowerCase()} screen`;
    const isSetupPending = value && status === "needsSetup";

    const changeValue = (isOn) => {
        if (isOn && status === "needsSetup") setIsDialogVisible(true);
        else onSave(isOn);
    };

    const startSetup = async () => {
        setIsDialogVisible(false);
        const { ok } = await onSave(true);
        if (ok) await runOperation(() => wallpaper.requestLiveWallpaper());
        refreshStatus();
    };

    if (status === "unavailable") {
        return (
            <ListRow
                compact
                title="Crossfade"
                subtitle={`This phone doesn’t allow it on the ${screenName}`}
            />
        );
    }

    const setupControls = (
        <View style={styles.controls}>
            <Button
                variant="text"
                label="Set up"
                accessibilityLabel="Set up crossfade"
                onPress={() => setIsDialogVisible(true)}
            />
            <Switch label="Crossfade" value={value} onValueChange={changeValue} />
        </View>
    );

    return (
        <>
            {isSetupPending ? (
                <ListRow
                    compact
                    title="Crossfade"
                    subtitle="Not set up yet"
                    trailing={setupControls}
                />
            ) : (
                <SwitchRow
                    compact
                    title="Crossfade"
                    value={value}
                    onValueChange={changeValue}
                />
            )}
            <ConfirmDialog
                visible={isDialogVisible}
                title="Set up crossfade"
                message={`Android fades between pictures only in a live wallpaper. On the next screen, set Wallturn as the wallpaper and include your ${screenName}. You do this once.`}
                confirmLabel="Continue"
                onConfirm={startSetup}
                onDismiss={() => setIsDialogVisible(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    // Cancels the padding of Switch, so that it lines up with the rows above.
    controls: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm }
});

export default CrossfadeRow;
