import { chunk, memoize } from "es-toolkit";

// Long lists are arrays of chunks, so that an update copies and stores one chunk.
// The sizes keep every stored value far below AsyncStorage's 2 MB read limit.
export const RECORD_CHUNK_SIZE = 200;
export const QUEUE_CHUNK_SIZE = 1000;

export const NO_CHUNKS = [];

export const flattenChunks = memoize((chunks) => chunks.flat(), { cache: new WeakMap() });

export const countRecords = (chunks) =>
    chunks.reduce((recordCount, records) => recordCount + records.length, 0);

/** Returns `chunks` with `records` at the end; only the last chunk is replaced. */
export const appendRecords = (chunks, records) =>
    records.length === 0
        ? chunks
        : [
              ...chunks.slice(0, -1),
              ...chunk([...(chunks.at(-1) ?? []), ...records], RECORD_CHUNK_SIZE)
          ];

/** Returns `chunks` without the matching records; unaffected chunks keep identity. */
export const removeRecords = (chunks, isRemoved) =>
    chunks
        .map((records) =>
            records.some(isRemoved)
                ? records.filter((record) => !isRemoved(record))
                : records
        )
        .filter((records) => records.length > 0);

/** Returns `chunks` with `changes` merged into the record that has `id`. */
export const updateRecord = (chunks, id, changes) =>
    chunks.map((records) => {
        const index = records.findIndex((record) => record.id === id);
        if (index === -1) return records;
        const updatedRecords = [...records];
        updatedRecords[index] = { ...records[index], ...changes };
        return updatedRecords;
    });
