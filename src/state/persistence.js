import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit";

import { UserFacingError, logError } from "@/utils/errors";

import { replaceStoredState } from "./actions";
import { readStoredState, selectStoredState, splitIntoRecords } from "./records";
import { changeSession, showMessage } from "./reducers/sessionReducer";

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
    let savedRecords = new Map();
    let hydration = null;
    let queuedSave = null;

    const deleteUnusedKeys = async () => {
        const unusedKeys = (await storage.getKeys()).filter(
            (key) => !savedRecords.has(key)
        );
        if (unusedKeys.length > 0) await storage.remove(unusedKeys);
    };

    const write = async (storedState) => {
        const records = splitIntoRecords(storedState);
        const changedEntries = [...records]
            .filter(([key, value]) => !isEqual(value, savedRecords.get(key)))
            .map(([key, value]) => [key, JSON.stringify(value)]);
        if (changedEntries.length > 0)
            await storage.set(Object.fromEntries(changedEntries));

        const hasUnusedKeys = [...savedRecords.keys()].some((key) => !records.has(key));
        savedState = storedState;
        savedRecords = records;
        if (hasUnusedKeys) await deleteUnusedKeys().catch(logError);
    };

    const saveOrRollBack = async () => {
        queuedSave = null;
        try {
            await write(getStoredState());
        } catch (cause) {
            const error = new SaveError(cause);
            writeMutex.cancel();
            queuedSave = null;
            dispatch(replaceStoredState(savedState));
            dispatch(showMessage(error.userMessage));
            throw error;
        }
    };

    const read = async () => {
        dispatch(changeSession({ hydration: "loading" }));
        try {
            const storedState = await readStoredState(storage);
            if (storedState) {
                savedRecords = splitIntoRecords(storedState);
                dispatch(replaceStoredState(storedState));
            }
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
        hydrate: () => (hydration ??= writeMutex.runExclusive(read)),

        /** Callers that arrive before a write starts share it, and so its outcome. */
        save: () => {
            if (!savedState) throw new Error("save requires a successful hydration");
            return (queuedSave ??= writeMutex.runExclusive(saveOrRollBack));
        },

        /** Stores `storedState` in one write, then loads it. Works after a failed read. */
        replace: (storedState) =>
            writeMutex.runExclusive(async () => {
                await write(storedState);
                hydration = Promise.resolve(true);
                dispatch(replaceStoredState(storedState));
                dispatch(changeSession({ hydration: "ready", importResults: {} }));
            }),

        /** Deletes chunks that a killed process left behind. Requires hydration. */
        removeUnusedKeys: () => writeMutex.runExclusive(deleteUnusedKeys)
    };
};
