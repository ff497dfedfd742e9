import { commit } from "@/state/persistenceThunks";
import { selectAllPictures } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { listPaths } from "@/utils/files";
import {
    JOURNAL_DIRECTORY,
    PICTURES_DIRECTORY,
    getPictureDirectories
} from "@/utils/paths";

/**
 * Deletes picture files that the state does not name. Listing the library is slow, so it
 * happens only when the journal shows an unfinished transaction. Requires `libraryMutex`.
 */
export const removeOrphanedFiles =
    () =>
    async (dispatch, getState, { services: { files } }) => {
        // Without a readable state, every file would look orphaned.
        if (getState().session.hydration !== "ready") return;
        if ((await files.list(JOURNAL_DIRECTORY)).length === 0) return;
        const pictures = selectAllPictures(getState());
        const usedPaths = new Set(pictures.map(({ localPath }) => localPath));
        const usedDirectories = new Set(getPictureDirectories(pictures));
        const isUnused = (path) => !usedPaths.has(path);

        for (const directory of await listPaths(files, PICTURES_DIRECTORY)) {
            const unusedPaths = usedDirectories.has(directory)
                ? (await listPaths(files, directory)).filter(isUnused)
                : [directory];
            for (const path of unusedPaths) await files.remove(path);
        }
        await files.remove(JOURNAL_DIRECTORY);
    };

/**
 * Runs `work(obsoletePaths)`, which adds or drops picture files, under `libraryMutex`.
 * The paths that it pushes are deleted once it resolves. If it rejects or the process is
 * killed, a journal entry remains, and `removeOrphanedFiles` cleans up.
 */
export const runLibraryTransaction =
    (work) =>
    (dispatch, getState, { services: { files, random }, libraryMutex }) =>
        libraryMutex.runExclusive(async () => {
            const journalPath = `${JOURNAL_DIRECTORY}/${random.createId()}`;
            const obsoletePaths = [];
            const removeObsoleteFiles = async () => {
                for (const path of [...obsoletePaths, journalPath]) {
                    await files.remove(path);
                }
            };

            // Background imports can be killed many times between two launches.
            await dispatch(removeOrphanedFiles()).catch(logError);
            await files.writeText(journalPath, "");
            try {
                const result = await work(obsoletePaths);
                await removeObsoleteFiles().catch(logError);
                return result;
            } catch (error) {
                await dispatch(removeOrphanedFiles()).catch(logError);
                throw error;
            }
        });

/**
 * Stores the action that `getAction(state)` returns, between two change jobs, so that no
 * job refers to a picture that is being removed or is not saved yet.
 * `precedingActions` are stored in the same write.
 */
export const commitLibraryChange =
    (getAction, precedingActions = []) =>
    (dispatch, getState, { wallpaperMutex }) =>
        wallpaperMutex.runExclusive(() =>
            dispatch(commit(...precedingActions, getAction(getState())))
        );
