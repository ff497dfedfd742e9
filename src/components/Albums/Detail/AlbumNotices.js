import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import { dismissImportResult } from "@/state/reducers/sessionReducer";

import { describeImportResult } from "../importText";
import SkippedCount from "./SkippedCount";

/** The album's most pressing banner, if any. `actions` is the result of `useAlbumActions`. */
const AlbumNotices = ({ album, actions, isImporting }) => {
    const dispatch = useDispatch();
    const importResult = useSelector((state) => state.session.importResults[album.id]);

    if (isImporting) return null;

    if (album.accessLost) {
        return (
            <Banner
                icon="folder-alert-outline"
                title="Access lost – reselect folder"
                message={`Wallturn can no longer see ${album.folderName}. The pictures that are already here stay.`}
                actionLabel="Reselect folder"
                onAction={actions.directoryPicker.pickDirectory}
            />
        );
    }
    if (album.scanPaused) {
        return (
            <Banner
                tone="info"
                icon="pause-circle-outline"
                title="Copying is paused"
                message={`No more photos are added from ${album.folderName} until you resume.`}
                actionLabel="Resume"
                onAction={actions.rescanDirectory}
            />
        );
    }
    if (importResult) {
        return (
            <Banner
                {...describeImportResult(importResult)}
                onDismiss={() => dispatch(dismissImportResult(album.id))}
            />
        );
    }
    return album.skippedCount > 0 && <SkippedCount skippedCount={album.skippedCount} />;
};

export default AlbumNotices;
