import { useRouter } from "expo-router";
import { shallowEqual, useSelector } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import SwitchRow from "@/components/Common/SwitchRow";
import { useNow } from "@/hooks/useNow";
import { useOperation } from "@/hooks/useOperation";
import { activateManualMode, saveMode } from "@/operations/modes";
import { selectAlbumNames, selectModeStatus } from "@/state/selectors/status";

import { hasAlbum } from "./modeForm";
import { MODE_ICONS } from "./modeKinds";
import { describeMode } from "./modeText";

/** The switch activates a manual mode, and enables a mode that follows the phone. */
const ModeRow = ({ mode, moveButtons }) => {
    const router = useRouter();
    const runOperation = useOperation();
    const now = useNow();
    const albumNames = useSelector(selectAlbumNames);
    const status = useSelector(
        (state) => selectModeStatus(state, mode, now),
        shallowEqual
    );
    const isManual = mode.kind === "manual";

    const openEditor = () => router.navigate(`/modes/edit?modeId=${mode.id}`);

    const switchMode = (isOn) => {
        if (isOn && !hasAlbum(mode)) openEditor();
        else if (isManual) runOperation(activateManualMode(isOn ? mode.id : null));
        else runOperation(saveMode({ id: mode.id, enabled: isOn }));
    };

    const rowProps = {
        icon: MODE_ICONS[mode.kind],
        title: mode.name,
        subtitle: describeMode(mode, status, albumNames),
        color: status.outcome === "winning" ? "accent" : undefined,
        onPress: openEditor
    };

    return moveButtons ? (
        <ListRow {...rowProps} action={moveButtons} />
    ) : (
        <SwitchRow
            {...rowProps}
            value={isManual ? mode.active : mode.enabled}
            onValueChange={switchMode}
        />
    );
};

export default ModeRow;
