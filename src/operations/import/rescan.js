import { sortBy } from "es-toolkit";

import { commit } from "@/state/persistenceThunks";
import { changeAlbum } from "@/state/reducers/albumsReducer";
import {
    selectAlbum,
    selectAlbums,
    selectImportProgress
} from "@/state/selectors/albums";
import { selectAlbumPictures, selectIgnoredFiles } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";

import { isNearDeadline } from "../deadline";
import { importFiles } from "./importFiles";
import { runImport } from "./runImport";
import { scanDirectory } from "./scanDirectory";

/** Returns the files to import, oldest first, and the count of unchanged failed ones. */
const selectNewFiles = (state, { albumId, sourceFiles, retriesFailedFiles }) => {
    const pictures = selectAlbumPictures(state, albumId);
    const importedKeys = new Set(pictures.map(({ sourceKey }) => sourceKey));
    const ignoredFiles = new Map(
        selectIgnoredFiles(state, albumId).map((record) => [record.sourceKey, record])
    );
    const newFiles = [];
    let failedCount = 0;
    for (const file of sourceFiles) {
        const record = ignoredFiles.get(file.sourceKey);
        if (importedKeys.has(file.sourceKey) || record?.reason === "removed") continue;
        const isUnchanged =
            record && record.size === file.size && record.modifiedAt === file.modifiedAt;
        if (isUnchanged && !retriesFailedFiles) failedCount += 1;
        else newFiles.push(file);
    }
    return { newFiles: sortBy(newFiles, ["modifiedAt", "sourceKey"]), failedCount };
};

const scanAndImport =
    ({ albumId, isManual, deadline }) =>
    async (dispatch, getState, { services: { clock, directories } }) => {
        const getFolderUri = () => selectAlbum(getState(), albumId)?.folderUri;
        const folderUri = getFolderUri();
        if (!folderUri) return null;
        // During the scan, the album can be deleted, restored or given another directory.
        const commitChanges = async (changes) => {
            const { isSuperseded } = selectImportProgress(getState(), albumId);
            if (isSuperseded || getFolderUri() !== folderUri) return;
            await dispatch(commit(changeAlbum({ albumId, changes })));
        };

        const scan = await scanDirectory(directories, folderUri, () =>
            isNearDeadline(clock, deadline)
        ).catch(async (error) => {
            if (error.code !== "ERR_ACCESS_LOST") throw error;
            await commitChanges({ accessLost: true });
        });
        if (!scan) return null;
        await commitChanges({ accessLost: false, scanPaused: false });

        const { sourceFiles, unsupportedCount } = scan;
        const { newFiles, failedCount } = selectNewFiles(getState(), {
            albumId,
            sourceFiles,
            retriesFailedFiles: isManual
        });
        const result = await dispatch(
            importFiles({ albumId, sourceFiles: newFiles, deadline })
        );
        const skippedCount = unsupportedCount + failedCount + result.skippedCount;
        // Without the pause, the next job would resume what the user just cancelled.
        await commitChanges({
            skippedCount,
            scanPaused: result.stopReason === "cancelled"
        });

        // The next job continues after a deadline, so the user need not hear of it.
        const stopReason = result.stopReason === "deadline" ? null : result.stopReason;
        const shouldReport = isManual || result.addedCount > 0 || stopReason !== null;
        return shouldReport ? { ...result, skippedCount, stopReason } : null;
    };

const runScan = (options) => (dispatch) =>
    dispatch(
        runImport({
            ...options,
            phase: "scanning",
            work: () => dispatch(scanAndImport(options))
        })
    );

/** Scans at the user's request. Resolves to the result, or null when access is lost. */
export const rescanAlbum = (albumId) => runScan({ albumId, isManual: true });

/** Scans every followed album that is idle. A `deadline` marks a background job. */
export const rescanFollowedAlbums =
    (deadline) =>
    async (dispatch, getState, { services: { clock }, getImportMutex, libraryMutex }) => {
        for (const { id: albumId } of selectAlbums(getState())) {
            if (deadline !== undefined && libraryMutex.isLocked()) return;
            if (isNearDeadline(clock, deadline)) return;
            // Read now, because an earlier album's scan can take minutes.
            const { folderUri, scanPaused } = selectAlbum(getState(), albumId) ?? {};
            if (!folderUri || scanPaused || getImportMutex(albumId).isLocked()) continue;
            await dispatch(runScan({ albumId, isManual: false, deadline })).catch(
                logError
            );
        }
    };
