import { omit } from "es-toolkit";

import { addPictures, discardPictures, removeAlbum, updatePicture } from "../actions";
import { NO_CHUNKS, appendRecords, removeRecords, updateRecord } from "../chunks";

// The chunked slices use plain reducers: Immer would walk every record to freeze it.
const picturesReducer = (pictures = {}, { type, payload }) => {
    const updateChunks = (getChunks) => ({
        ...pictures,
        [payload.albumId]: getChunks(pictures[payload.albumId] ?? NO_CHUNKS)
    });

    switch (type) {
        case addPictures.type:
            return updateChunks((chunks) => appendRecords(chunks, payload.pictures));
        case updatePicture.type:
            return updateChunks((chunks) =>
                updateRecord(chunks, payload.pictureId, payload.changes)
            );
        case discardPictures.type:
            return updateChunks((chunks) =>
                removeRecords(chunks, ({ id }) => payload.pictureIds.has(id))
            );
        case removeAlbum.type:
            return omit(pictures, [payload.albumId]);
        default:
            return pictures;
    }
};

export default picturesReducer;
