import { mapValues, pick, range } from "es-toolkit";

// Maps the stored slices to storage keys and back; see docs/data-formats.md.

export const SCHEMA_VERSION = 1;

const WHOLE_SLICES = ["albums", "modes", "rotation", "screens", "settings", "timeRules"];
const CHUNKED_SLICES = ["ignoredFiles", "pictures", "queues"];
const ROOT_KEYS = ["schemaVersion", "chunkCounts", ...WHOLE_SLICES];

const getChunkKey = (slice, listKey, index) => `${slice}/${listKey}/${index}`;

/** Returns the slices that are stored, which is all but `session`. */
export const selectStoredState = (state) =>
    pick(state, [...WHOLE_SLICES, ...CHUNKED_SLICES]);

/** Returns a Map from storage key to the value, not yet serialized, stored under it. */
export const splitIntoRecords = (storedState) => {
    const records = new Map(WHOLE_SLICES.map((slice) => [slice, storedState[slice]]));
    const chunkCounts = {};
    for (const slice of CHUNKED_SLICES) {
        chunkCounts[slice] = mapValues(storedState[slice], (chunks) => chunks.length);
        for (const [listKey, chunks] of Object.entries(storedState[slice])) {
            chunks.forEach((chunk, index) => {
                records.set(getChunkKey(slice, listKey, index), chunk);
            });
        }
    }
    return records.set("schemaVersion", SCHEMA_VERSION).set("chunkCounts", chunkCounts);
};

const parseRecord = (texts, key) => {
    const value = JSON.parse(texts[key] ?? null);
    if (value === null) throw new Error(`storage key "${key}" has no value`);
    return value;
};

/** Returns the stored slices, or null on a fresh install. Rejects on any damage. */
export const readStoredState = async (storage) => {
    const rootTexts = await storage.get(ROOT_KEYS);
    if (ROOT_KEYS.every((key) => rootTexts[key] === null)) return null;

    const schemaVersion = parseRecord(rootTexts, "schemaVersion");
    if (schemaVersion !== SCHEMA_VERSION) {
        throw new Error(`schemaVersion must be ${SCHEMA_VERSION}, got ${schemaVersion}`);
    }

    const chunkCounts = parseRecord(rootTexts, "chunkCounts");
    const getListKeys = (slice) =>
        mapValues(chunkCounts[slice], (chunkCount, listKey) =>
            range(chunkCount).map((index) => getChunkKey(slice, listKey, index))
        );
    const chunkKeys = CHUNKED_SLICES.flatMap((slice) =>
        Object.values(getListKeys(slice)).flat()
    );
    const chunkTexts = chunkKeys.length > 0 ? await storage.get(chunkKeys) : {};

    return Object.fromEntries([
        ...WHOLE_SLICES.map((slice) => [slice, parseRecord(rootTexts, slice)]),
        ...CHUNKED_SLICES.map((slice) => [
            slice,
            mapValues(getListKeys(slice), (keys) =>
                keys.map((key) => parseRecord(chunkTexts, key))
            )
        ])
    ]);
};
