import { useState } from "react";

import Button from "@/components/Common/Button";
import ConfirmDialog from "@/components/Common/ConfirmDialog";
import SwitchRow from "@/components/Common/SwitchRow";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { SCREEN_NAMES } from "@/utils/screens";

import { useCrossfadeStatus } from "./useCrossfadeStatus";

/** The crossfade switch, which also leads through the one-time live wallpaper set-up. */
const CrossfadeRow = ({ screen, value, onSave }) => {
    const { wallpaper } = useServices();
    const runOperation = useOperation();
    const [status, refreshStatus] = useCrossfadeStatus(screen);
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const isUnavailable = status === "unavailable";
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

    const getSubtitle = () => {
        if (isUnavailable) return "This phone doesn’t allow it on this screen";
        return isSetupPending ? "Not set up yet" : undefined;
    };

    return (
        <>
            <SwitchRow
                compact
                title="Crossfade"
                subtitle={getSubtitle()}
                value={value && !isUnavailable}
                disabled={isUnavailable}
                onValueChange={changeValue}
            />
            {isSetupPending && (
                <Button
                    variant="text"
                    label="Set up crossfade"
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <ConfirmDialog
                visible={isDialogVisible}
                title="Set up crossfade"
                message={`Android fades between pictures only in a live wallpaper. On the next screen, set Wallturn as the wallpaper and include your ${SCREEN_NAMES[screen].toLowerCase()} screen. You do this once.`}
                confirmLabel="Continue"
                onConfirm={startSetup}
                onDismiss={() => setIsDialogVisible(false)}
            />
        </>
    );
};

export default CrossfadeRow;
