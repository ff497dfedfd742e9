import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import { dismissImportResult } from "@/state/reducers/sessionReducer";

import { describeImportResult } from "../importText";
import DirectoryBanner from "./DirectoryBanner";
import SkippedCount from "./SkippedCount";

/** `actions` is the result of `useAlbumActions`. */
const AlbumNotices = ({ album, actions, isImporting }) => {
    const dispatch = useDispatch();
    const importResult = useSelector((state) => state.session.importResults[album.id]);
    if (isImporting) return null;

    // The directory's banner already reports a cancelled scan.
    const isCancelledScan = album.scanPaused && importResult?.stopReason === "cancelled";

    return (
        <>
            <DirectoryBanner album={album} actions={actions} />
            {importResult && !isCancelledScan ? (
                <Banner
                    {...describeImportResult(importResult)}
                    onDismiss={() => dispatch(dismissImportResult(album.id))}
                />
            ) : (
                album.skippedCount > 0 && (
                    <SkippedCount skippedCount={album.skippedCount} />
                )
            )}
        </>
    );
};

export default AlbumNotices;
