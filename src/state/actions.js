import { createAction } from "@reduxjs/toolkit";

// Actions that several slices handle, so that each is stored in one write.

/** Payload: every stored slice. */
export const replaceStoredState = createAction("root/replaceStoredState");

/** Payload: { albumId, pictures, failedFiles }. */
export const addPictures = createAction("library/addPictures");

/** Payload: { albumId, pictureId, changes }. */
export const updatePicture = createAction("library/updatePicture");

/** Payload: { albumId, pictureIds: Set, removedFiles, queueUpdates }; see storeQueue. */
export const discardPictures = createAction("library/discardPictures");

/** Payload: { albumId, pictureIds: Set }. */
export const removeAlbum = createAction("library/removeAlbum");

/** Payload: { screen, albumId, queue }. */
export const storeQueue = createAction("rotation/storeQueue");
