import { Mutex } from "async-mutex";

import { UserFacingError, logError } from "@/utils/errors";

import { replaceStoredState } from "./actions";
import {
    getStorageKeys,
    hasDroppedChunks,
    readStoredState,
    selectStoredState,
    serializeChanges
} from "./records";
import { changeSession, finishRestore, showMessage } from "./reducers/sessionReducer";

class SaveError extends UserFacingError {
    constructor(cause) {
        super("storage.set rejected; the unsaved changes were rolled back", {
            userMessage: "Couldn’t save, so the change was undone",
            cause
        });
    }
}

/** Keeps `storage` equal to the stored slices of the store that `getStore` returns. */
export const createPersistence = (storage, getStore) => {
    const writeMutex = new Mutex(new SaveError());
    const dispatch = (action) => getStore().dispatch(action);
    const getStoredState = () => selectStoredState(getStore().getState());

    // Null until a read succeeds, which keeps unreadable data from being overwritten.
    let savedState = null;
    // What storage holds: `savedState`, except that a fresh install holds nothing.
    let writtenState = null;
    let hydration = null;
    let queuedSave = null;

    const deleteUnusedKeys = async () => {
        const usedKeys = new Set(getStorageKeys(savedState));
        const unusedKeys = (await storage.getKeys()).filter((key) => !usedKeys.has(key));
        if (unusedKeys.length > 0) await storage.remove(unusedKeys);
    };

    const writeState = async (storedState) => {
        const texts = serializeChanges(storedState, writtenState);
        if (Object.keys(texts).length > 0) await storage.set(texts);

        const hasUnusedKeys =
            !writtenState || hasDroppedChunks(storedState, writtenState);
        savedState = storedState;
        writtenState = storedState;
        if (hasUnusedKeys) await deleteUnusedKeys().catch(logError);
    };

    const saveOrRollBack = async () => {
        queuedSave = null;
        try {
            await writeState(getStoredState());
        } catch (cause) {
            const error = new SaveError(cause);
            writeMutex.cancel();
            queuedSave = null;
            dispatch(replaceStoredState(savedState));
            dispatch(showMessage(error.userMessage));
            throw error;
        }
    };

    const readState = async () => {
        dispatch(changeSession({ hydration: "loading" }));
        try {
            writtenState = await readStoredState(storage);
            if (writtenState) dispatch(replaceStoredState(writtenState));
            savedState = getStoredState();
            dispatch(changeSession({ hydration: "ready" }));
            return true;
        } catch {
            hydration = null;
            dispatch(changeSession({ hydration: "failed" }));
            return false;
        }
    };

    return {
        /** Resolves to whether the state is loaded. Only a failed read is repeated. */
        hydrate: () => (hydration ??= writeMutex.runExclusive(readState)),

        /** Callers that arrive before a write starts share it, and so its outcome. */
        save: () => {
            if (!savedState) throw new Error("save requires a successful hydration");
            return (queuedSave ??= writeMutex.runExclusive(saveOrRollBack));
        },

        /** Stores `storedState` in one write, then loads it. Works after a failed read. */
        replace: (storedState) =>
            writeMutex.runExclusive(async () => {
                await writeState(storedState);
                hydration = Promise.resolve(true);
                dispatch(replaceStoredState(storedState));
                dispatch(finishRestore());
            }),

        /** Deletes chunks that a killed process left behind. Requires hydration. */
        removeUnusedKeys: () => writeMutex.runExclusive(deleteUnusedKeys)
    };
};
