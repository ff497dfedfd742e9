import { changeImport, finishImport, startImport } from "@/state/reducers/sessionReducer";

import { runChangeJob } from "../wallpaper/changeJob";

/** Stops the album's running import after the current file; added pictures stay. */
export const cancelImport = (albumId) =>
    changeImport({ albumId, changes: { isCancelled: true } });

/**
 * Runs `work` as the album's only import, with its progress in the session. `work`
 * resolves to the result to show, or to null when there is nothing to report.
 */
export const runImport =
    ({ albumId, phase, deadline, work }) =>
    async (dispatch, getState, { getImportMutex }) => {
        let result = null;
        await getImportMutex(albumId).runExclusive(async () => {
            dispatch(startImport({ albumId, phase }));
            try {
                result = await work();
            } finally {
                dispatch(finishImport({ albumId, result }));
            }
        });
        // An assigned album may have been empty until now.
        if (result?.addedCount > 0) await dispatch(runChangeJob({ deadline }));
        return result;
    };
