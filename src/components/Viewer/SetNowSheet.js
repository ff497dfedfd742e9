import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Sheet from "@/components/Common/Sheet";
import SwitchRow from "@/components/Common/SwitchRow";
import { useOperation } from "@/hooks/useOperation";
import { chooseSource } from "@/operations/schedule";
import { setPictureNow } from "@/operations/wallpaper/manualChanges";
import { showMessage } from "@/state/reducers/sessionReducer";
import { formatList } from "@/utils/format";
import { SCREENS, SCREEN_NAMES } from "@/utils/screens";

const TARGETS = [
    { screens: ["home"], icon: "home-outline", title: "Home screen" },
    { screens: ["lock"], icon: "lock-outline", title: "Lock screen" },
    { screens: SCREENS, icon: "cellphone", title: "Both screens" }
];

const getMirrorNote = (screens, shouldKeep) => {
    if (screens.length > 1) return undefined;
    if (screens[0] === "home") return "Lock follows, with “Same as Home” on";
    return shouldKeep ? "Turns off “Same as Home”" : "Until Home next changes";
};

/**
 * Asks for the screens, then sets the picture whose id `getPictureId()` returns or
 * resolves to. It is called only after the choice. `note` extends the subtitle.
 */
const SetNowSheet = ({ visible, note, getPictureId, onDismiss }) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const isMirrored = useSelector((state) => state.screens.lock.mirrorHome);
    const [shouldKeep, setShouldKeep] = useState(false);
    const [pendingTarget, setPendingTarget] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);
    const isBusy = pendingTarget !== null;
    const durationText = shouldKeep
        ? "It stays, unless a time rule or mode takes over."
        : "It stays until the next change.";

    const closeSheet = () => {
        setShouldKeep(false);
        setErrorMessage(null);
        onDismiss();
    };

    const setPicture = (screens) => async () => {
        const pictureId = await getPictureId();

        await dispatch(setPictureNow({ pictureId, screens }));
        if (shouldKeep) await dispatch(chooseSource({ screens, pictureId }));
        const names = formatList(screens.map((screen) => SCREEN_NAMES[screen]));
        dispatch(showMessage(`${shouldKeep ? "Kept" : "Set"} on ${names}`));
    };

    const chooseTarget = async (target) => {
        setPendingTarget(target);
        setErrorMessage(null);
        const { ok } = await runOperation(setPicture(target.screens), {
            onError: setErrorMessage
        });
        setPendingTarget(null);
        if (ok) closeSheet();
    };

    return (
        <Sheet
            visible={visible}
            title="Set as wallpaper"
            subtitle={note ? `${durationText} ${note}` : durationText}
            onDismiss={isBusy ? undefined : closeSheet}
        >
            {errorMessage && <Banner tone="error" message={errorMessage} />}
            <RowGroup>
                <SwitchRow
                    icon="pin-outline"
                    title="Keep this picture"
                    subtitle="Replaces the default album"
                    value={shouldKeep}
                    disabled={isBusy}
                    onValueChange={setShouldKeep}
                />
            </RowGroup>
            <RowGroup>
                {TARGETS.map((target) => (
                    <ListRow
                        key={target.title}
                        icon={target.icon}
                        title={target.title}
                        subtitle={
                            isMirrored
                                ? getMirrorNote(target.screens, shouldKeep)
                                : undefined
                        }
                        trailing={
                            target === pendingTarget ? (
                                <ActivityIndicator accessibilityLabel="Setting" />
                            ) : null
                        }
                        disabled={isBusy}
                        onPress={() => chooseTarget(target)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
};

export default SetNowSheet;
