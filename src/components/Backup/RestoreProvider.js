import { useState } from "react";
import { useDispatch } from "react-redux";

import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { applyRestore } from "@/operations/backup/applyRestore";
import { discardStagedRestore, stageRestore } from "@/operations/backup/stageRestore";
import { showMessage } from "@/state/reducers/sessionReducer";

import NoticeDialog from "./NoticeDialog";
import ProgressDialog from "./ProgressDialog";
import ReselectDirectoriesDialog from "./ReselectDirectoriesDialog";
import RestoreConfirmDialog from "./RestoreConfirmDialog";
import { RestoreContext } from "./restoreContext";
import { useProgress } from "./useProgress";

const IDLE = { step: "idle" };

/** Shows a restore's dialogs above every screen: the one that starts it may not outlast it. */
const RestoreProvider = ({ children }) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const { pickers } = useServices();
    const [progress, onProgress] = useProgress();
    const [{ step, backup, errorMessage }, setFlow] = useState(IDLE);
    const closeFlow = () => setFlow(IDLE);
    const onError = (errorMessage) => setFlow({ step: "failed", errorMessage });

    const [startRestore] = useExclusiveAction(async () => {
        const { value: file } = await runOperation(() => pickers.pickBackupFile());
        if (!file) return;
        onProgress(0);
        setFlow({ step: "checking" });
        const result = await runOperation(stageRestore({ file, onProgress }), {
            onError
        });
        if (result.ok) setFlow({ step: "confirming", backup: result.value });
    });

    const confirmRestore = async () => {
        setFlow({ step: "replacing" });
        const { ok } = await runOperation(applyRestore(backup), { onError });
        if (!ok) return;
        if (backup.state.albums.some(({ source }) => source === "folder")) {
            setFlow({ step: "reselecting" });
        } else {
            closeFlow();
            dispatch(showMessage("Backup restored"));
        }
    };

    const cancelRestore = () => {
        closeFlow();
        dispatch(discardStagedRestore());
    };

    return (
        <RestoreContext value={startRestore}>
            {children}
            {step === "checking" && (
                <ProgressDialog title="Checking the backup" progress={progress} />
            )}
            {step === "confirming" && (
                <RestoreConfirmDialog
                    backup={backup}
                    onConfirm={confirmRestore}
                    onDismiss={cancelRestore}
                />
            )}
            {step === "replacing" && <ProgressDialog title="Restoring" />}
            {step === "reselecting" && (
                <ReselectDirectoriesDialog onDismiss={closeFlow} />
            )}
            {step === "failed" && (
                <NoticeDialog
                    title="Couldn’t restore"
                    message={`${errorMessage}\n\nNothing on this phone was changed.`}
                    onDismiss={closeFlow}
                />
            )}
        </RestoreContext>
    );
};

export default RestoreProvider;
