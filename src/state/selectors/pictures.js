import { createSelector } from "@reduxjs/toolkit";
import { memoize, sumBy } from "es-toolkit";

import { NO_CHUNKS, countRecords, flattenChunks } from "../chunks";

// Cached per chunk, so that an update recomputes one chunk.
const memoizeByChunk = (compute) => memoize(compute, { cache: new WeakMap() });
const indexChunk = memoizeByChunk(
    (chunk) => new Map(chunk.map((picture) => [picture.id, picture]))
);
const getStarredPictures = memoizeByChunk((chunk) =>
    chunk.filter(({ starred }) => starred)
);

const selectChunks = (state, albumId) => state.pictures[albumId] ?? NO_CHUNKS;

/** Returns the album's pictures by `addedAt`; the array is stable between changes. */
export const selectAlbumPictures = (state, albumId) =>
    flattenChunks(selectChunks(state, albumId));

export const selectPictureCount = (state, albumId) =>
    countRecords(selectChunks(state, albumId));

export const selectStarredCount = (state, albumId) =>
    sumBy(selectChunks(state, albumId), (chunk) => getStarredPictures(chunk).length);

export const selectTotalPictureCount = createSelector(
    [(state) => state.pictures],
    (pictures) => sumBy(Object.values(pictures), countRecords)
);

export const selectAllPictures = (state) =>
    Object.values(state.pictures).flatMap(flattenChunks);

/** Returns the album's first starred picture, else its first picture, else undefined. */
export const selectCoverPicture = (state, albumId) => {
    const chunks = selectChunks(state, albumId);
    const starredChunk = chunks.find((chunk) => getStarredPictures(chunk).length > 0);
    return starredChunk ? getStarredPictures(starredChunk)[0] : chunks[0]?.[0];
};

/** Returns undefined when no picture has `pictureId`. */
export const selectPicture = (state, pictureId) => {
    if (!pictureId) return undefined;
    for (const chunks of Object.values(state.pictures)) {
        for (const chunk of chunks) {
            const picture = indexChunk(chunk).get(pictureId);
            if (picture) return picture;
        }
    }
    return undefined;
};

export const selectIgnoredFiles = (state, albumId) =>
    flattenChunks(state.ignoredFiles[albumId] ?? NO_CHUNKS);
