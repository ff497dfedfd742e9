import { isEqual, mapValues, pick, range } from "es-toolkit";

// Maps the stored slices to storage keys and back; see docs/data-formats.md.

export const SCHEMA_VERSION = 1;

const WHOLE_SLICES = ["albums", "modes", "rotation", "screens", "settings", "timeRules"];
const CHUNKED_SLICES = ["ignoredFiles", "pictures", "queues"];
const ROOT_KEYS = ["schemaVersion", "chunkCounts", ...WHOLE_SLICES];

const getChunkKey = (slice, listKey, index) => `${slice}/${listKey}/${index}`;

/** Returns the slices that are stored, which is all but `session`. */
export const selectStoredState = (state) =>
    pick(state, [...WHOLE_SLICES, ...CHUNKED_SLICES]);

const getChunkCounts = (storedState) =>
    mapValues(pick(storedState, CHUNKED_SLICES), (lists) =>
        mapValues(lists, (chunks) => chunks.length)
    );

const getChunkKeys = (chunkCounts, slice) =>
    mapValues(chunkCounts[slice], (chunkCount, listKey) =>
        range(chunkCount).map((index) => getChunkKey(slice, listKey, index))
    );

const getAllChunkKeys = (chunkCounts) =>
    CHUNKED_SLICES.flatMap((slice) =>
        Object.values(getChunkKeys(chunkCounts, slice)).flat()
    );

const getRootRecords = (storedState) => ({
    ...pick(storedState, WHOLE_SLICES),
    schemaVersion: SCHEMA_VERSION,
    chunkCounts: getChunkCounts(storedState)
});

/** Returns every key under which `storedState` is stored. */
export const getStorageKeys = (storedState) => [
    ...ROOT_KEYS,
    ...getAllChunkKeys(getChunkCounts(storedState))
];

/**
 * Returns { [key]: JSON text } for the values of `storedState` that differ from those of
 * `writtenState`, which is null when storage holds nothing usable.
 */
export const serializeChanges = (storedState, writtenState) => {
    const texts = {};
    const writtenRecords = writtenState ? getRootRecords(writtenState) : {};
    for (const [key, value] of Object.entries(getRootRecords(storedState))) {
        if (!isEqual(value, writtenRecords[key])) texts[key] = JSON.stringify(value);
    }
    for (const slice of CHUNKED_SLICES) {
        for (const [listKey, chunks] of Object.entries(storedState[slice])) {
            const writtenChunks = writtenState?.[slice][listKey] ?? [];
            if (chunks === writtenChunks) continue;
            chunks.forEach((chunk, index) => {
                if (chunk === writtenChunks[index]) return;
                texts[getChunkKey(slice, listKey, index)] = JSON.stringify(chunk);
            });
        }
    }
    return texts;
};

/** Returns whether `storedState` no longer needs a chunk that `writtenState` has. */
export const hasDroppedChunks = (storedState, writtenState) =>
    CHUNKED_SLICES.some((slice) =>
        Object.entries(writtenState[slice]).some(
            ([listKey, chunks]) =>
                chunks.length > (storedState[slice][listKey]?.length ?? 0)
        )
    );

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
    const chunkKeys = getAllChunkKeys(chunkCounts);
    const chunkTexts = chunkKeys.length > 0 ? await storage.get(chunkKeys) : {};

    return Object.fromEntries([
        ...WHOLE_SLICES.map((slice) => [slice, parseRecord(rootTexts, slice)]),
        ...CHUNKED_SLICES.map((slice) => [
            slice,
            mapValues(getChunkKeys(chunkCounts, slice), (keys) =>
                keys.map((key) => parseRecord(chunkTexts, key))
            )
        ])
    ]);
};
