import { monitorCalls } from "./callMonitor";

// The size of Android's CursorWindow: a larger row can be written but not read back.
const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** Stands in for AsyncStorage. `rows` is a Map from key to string. */
export const createStorage = (rows) => {
    const readRow = (key) => {
        const value = rows.get(key) ?? null;
        if (value !== null && new TextEncoder().encode(value).length > MAX_ROW_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
        }
        return value;
    };

    const get = (keys) => Object.fromEntries(keys.map((key) => [key, readRow(key)]));

    const set = (values) => {
        const entries = Object.entries(values);
        const invalidEntry = entries.find(([, value]) => typeof value !== "string");
        if (invalidEntry) {
            throw new TypeError(`Value must be a string: key=${invalidEntry[0]}`);
        }
        entries.forEach(([key, value]) => rows.set(key, value));
    };

    const remove = (keys) => keys.forEach((key) => rows.delete(key));

    const getKeys = () => [...rows.keys()];

    return {
        ...monitorCalls({ get, set, remove, getKeys }, "set"),
        getRows: () => Object.fromEntries(rows)
    };
};
