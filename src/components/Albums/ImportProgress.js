import { useDispatch, useSelector } from "react-redux";

import ProgressCard from "@/components/Common/ProgressCard";
import { cancelImport } from "@/operations/import/runImport";
import { selectImportProgress } from "@/state/selectors/albums";

import { describeImportProgress } from "./importText";

/** Subscribes to the progress itself, so that each copied file re-renders only this card. */
const ImportProgress = ({ albumId }) => {
    const dispatch = useDispatch();
    const importState = useSelector((state) => selectImportProgress(state, albumId));
    if (!importState) return null;

    const { label, progress } = describeImportProgress(importState);
    return importState.isCancelled ? (
        <ProgressCard label="Stopping…" progress={progress} />
    ) : (
        <ProgressCard
            label={label}
            progress={progress}
            onCancel={() => dispatch(cancelImport(albumId))}
        />
    );
};

export default ImportProgress;
