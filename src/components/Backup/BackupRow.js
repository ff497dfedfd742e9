import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import { useDiskUsage } from "@/hooks/useDiskUsage";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { saveBackup, shareBackup } from "@/operations/backup/createBackup";
import { showMessage } from "@/state/reducers/sessionReducer";
import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { formatBytes, formatCount } from "@/utils/format";
import { isolateText } from "@/utils/isolateText";
import { PICTURES_DIRECTORY } from "@/utils/paths";

import BackupSheet from "./BackupSheet";
import NoticeDialog from "./NoticeDialog";
import ProgressDialog from "./ProgressDialog";
import { useProgress } from "./useProgress";

const formatSize = (pictureCount, totalBytes) =>
    [formatCount(pictureCount, "picture"), totalBytes && formatBytes(totalBytes)]
        .filter(Boolean)
        .join(" · ");

const BackupRow = () => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const { pickers } = useServices();
    const pictureCount = useSelector(selectTotalPictureCount);
    const { usedBytes } = useDiskUsage(PICTURES_DIRECTORY);
    const sizeText = formatSize(pictureCount, usedBytes);
    const [progress, onProgress] = useProgress();
    const [step, setStep] = useState("idle");
    const [notice, setNotice] = useState(null);

    const runBackup = async (thunk) => {
        onProgress(0);
        setStep("writing");
        const { ok, value } = await runOperation(thunk, {
            onError: (message) => setNotice({ title: "Couldn’t back up", message })
        });
        setStep("idle");
        if (value?.missingCount > 0) {
            setNotice({
                title: "Backup created",
                message: `It leaves out ${formatCount(value.missingCount, "picture")} that Wallturn could no longer find on this phone.`
            });
        }
        return ok;
    };

    const [saveToDirectory] = useExclusiveAction(async () => {
        const { value: directory } = await runOperation(() => pickers.pickDirectory());
        if (directory && (await runBackup(saveBackup({ directory, onProgress })))) {
            dispatch(showMessage(`Backup saved in ${isolateText(directory.name)}`));
        }
    });

    return (
        <>
            <ListRow
                icon="tray-arrow-up"
                title="Back up"
                subtitle={sizeText}
                onPress={() => setStep("choosing")}
            />
            <BackupSheet
                visible={step === "choosing"}
                sizeText={sizeText}
                onSave={saveToDirectory}
                onShare={() => runBackup(shareBackup({ onProgress }))}
                onDismiss={() => setStep("idle")}
            />
            {step === "writing" && (
                <ProgressDialog title="Backing up" progress={progress} />
            )}
            {notice && <NoticeDialog {...notice} onDismiss={() => setNotice(null)} />}
        </>
    );
};

export default BackupRow;
