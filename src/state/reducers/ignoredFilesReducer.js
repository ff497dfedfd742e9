import { omit } from "es-toolkit";

import { addPictures, discardPictures, removeAlbum } from "../actions";
import { NO_CHUNKS, appendRecords, removeRecords } from "../chunks";

/** Replaces the records of `processedFiles` in one album by `newRecords`. */
const replaceRecords = (ignoredFiles, albumId, processedFiles, newRecords) => {
    if (!ignoredFiles[albumId] && newRecords.length === 0) return ignoredFiles;
    const processedKeys = new Set(processedFiles.map(({ sourceKey }) => sourceKey));
    const keptChunks = removeRecords(ignoredFiles[albumId] ?? NO_CHUNKS, (record) =>
        processedKeys.has(record.sourceKey)
    );
    return { ...ignoredFiles, [albumId]: appendRecords(keptChunks, newRecords) };
};

/** Per album, the files of its followed directory that a scan does not import. */
const ignoredFilesReducer = (ignoredFiles = {}, { type, payload }) => {
    switch (type) {
        case addPictures.type: {
            const { albumId, pictures, failedFiles } = payload;
            const processedFiles = [...pictures, ...failedFiles];
            return replaceRecords(ignoredFiles, albumId, processedFiles, failedFiles);
        }
        case discardPictures.type: {
            const { albumId, removedFiles } = payload;
            return replaceRecords(ignoredFiles, albumId, removedFiles, removedFiles);
        }
        case removeAlbum.type:
            return omit(ignoredFiles, [payload.albumId]);
        default:
            return ignoredFiles;
    }
};

export default ignoredFilesReducer;
