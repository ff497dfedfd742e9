import { countBy, pick } from "es-toolkit";

import { changeImport } from "@/state/reducers/sessionReducer";
import { selectAlbum, selectImportProgress } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";

import { isNearDeadline } from "../deadline";
import { runLibraryTransaction } from "../libraryTransaction";
import { importFile } from "./importFile";
import { checkCapacity, commitNewPictures } from "./newPictures";

// A batch is one write. Deletion and backup wait for it, and a kill loses at most one.
const MAX_BATCH_SIZE = 25;
const MAX_BATCH_DURATION_MS = 2000;

const getStopReason =
    ({ albumId, deadline }, unsavedCount) =>
    async (dispatch, getState, { services: { clock } }) => {
        const state = getState();
        if (
            !selectAlbum(state, albumId) ||
            selectImportProgress(state, albumId).isCancelled
        ) {
            return "cancelled";
        }
        return isNearDeadline(clock, deadline)
            ? "deadline"
            : dispatch(checkCapacity(unsavedCount));
    };

/** Imports from `startIndex` on. Resolves to { outcomes, stopReason } once saved. */
const importBatch =
    (job, startIndex, obsoletePaths) =>
    async (dispatch, getState, { services: { clock } }) => {
        const { albumId, sourceFiles, knownKeys } = job;
        const endTime = clock.now() + MAX_BATCH_DURATION_MS;
        const outcomes = [];
        const pictures = [];
        const failedFiles = [];
        let stopReason = null;

        for (const sourceFile of sourceFiles.slice(
            startIndex,
            startIndex + MAX_BATCH_SIZE
        )) {
            stopReason = await dispatch(getStopReason(job, pictures.length));
            if (stopReason) break;
            const { outcome, picture } = await dispatch(
                importFile({ albumId, sourceFile, knownKeys, obsoletePaths })
            );
            // The disk can fill up during a write; that is no fault of the file.
            if (outcome === "unwritable") stopReason = await dispatch(checkCapacity(0));
            if (stopReason) break;

            outcomes.push(outcome);
            if (picture) pictures.push(picture);
            if (outcome === "corrupt" && sourceFile.sourceKey) {
                const fields = pick(sourceFile, ["sourceKey", "size", "modifiedAt"]);
                failedFiles.push({ ...fields, reason: "failed" });
            }
            const processedCount = startIndex + outcomes.length;
            dispatch(changeImport({ albumId, changes: { processedCount } }));
            if (clock.now() >= endTime) break;
        }

        if (pictures.length + failedFiles.length > 0) {
            await dispatch(commitNewPictures({ albumId, pictures, failedFiles }));
        }
        return { outcomes, stopReason };
    };

const handleBatchError = (error) => async (dispatch) => {
    logError(error);
    const capacityReason = await dispatch(checkCapacity(0));
    return { outcomes: [], stopReason: capacityReason ?? "saveFailed" };
};

const createResult = (outcomes, stopReason) => {
    const { added = 0, duplicate = 0 } = countBy(outcomes, (outcome) => outcome);
    return {
        addedCount: added,
        duplicateCount: duplicate,
        skippedCount: outcomes.length - added - duplicate,
        stopReason
    };
};

/**
 * Imports `sourceFiles` in order, inside `runImport`. Resolves to { addedCount,
 * duplicateCount, skippedCount, stopReason }; `stopReason` is null, "cancelled",
 * "deadline", "storageFull", "libraryFull" or "saveFailed".
 */
export const importFiles =
    ({ albumId, sourceFiles, deadline }) =>
    async (dispatch, getState) => {
        // The usual rescan finds nothing, and need not index the album a second time.
        if (sourceFiles.length === 0) return createResult([], null);

        const pictures = selectAlbumPictures(getState(), albumId);
        const knownKeys = new Set(pictures.map(({ sourceKey }) => sourceKey));
        const job = { albumId, sourceFiles, knownKeys, deadline };
        const changes = { phase: "copying", totalCount: sourceFiles.length };
        dispatch(changeImport({ albumId, changes }));

        const outcomes = [];
        let stopReason = null;
        while (!stopReason && outcomes.length < sourceFiles.length) {
            const batch = await dispatch(
                runLibraryTransaction((obsoletePaths) =>
                    dispatch(importBatch(job, outcomes.length, obsoletePaths))
                )
            ).catch((error) => dispatch(handleBatchError(error)));
            outcomes.push(...batch.outcomes);
            stopReason = batch.stopReason;
        }

        return createResult(outcomes, stopReason);
    };
