import { createSlice } from "@reduxjs/toolkit";

import { getHistoryAfterChange } from "@/rotation/history";

import { discardPictures, removeAlbum, storeQueue } from "../actions";

const INITIAL_ROTATION = {
    sourceId: null,
    currentPictureId: null,
    lastChangedAt: null,
    history: [],
    forwardHistory: [],
    renderedPath: null,
    errorCode: null,
    cursors: {}
};

const setCursor = (rotations, { screen, albumId, queue }) => {
    const { position, albumRevision } = queue;
    rotations[screen].cursors[albumId] = { position, albumRevision };
};

// `renderedPath` stays, because that file is on the screen until the next change.
const removePictureIds = (rotation, pictureIds) => {
    rotation.history = rotation.history.filter((id) => !pictureIds.has(id));
    rotation.forwardHistory = rotation.forwardHistory.filter((id) => !pictureIds.has(id));
    if (pictureIds.has(rotation.currentPictureId)) rotation.currentPictureId = null;
};

const rotationSlice = createSlice({
    name: "rotation",
    initialState: { home: INITIAL_ROTATION, lock: INITIAL_ROTATION },
    reducers: {
        recordChange: (rotations, { payload }) => {
            const { screen, pictureId, direction, sourceId, renderedPath } = payload;
            const rotation = rotations[screen];
            Object.assign(
                rotation,
                getHistoryAfterChange(rotation, pictureId, direction),
                {
                    sourceId,
                    currentPictureId: pictureId,
                    lastChangedAt: payload.changedAt,
                    renderedPath,
                    errorCode: null
                }
            );
        },
        changeRotation: (rotations, { payload: { screen, changes } }) => {
            Object.assign(rotations[screen], changes);
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(storeQueue, (rotations, { payload }) => {
                setCursor(rotations, payload);
            })
            .addCase(discardPictures, (rotations, { payload }) => {
                for (const update of payload.queueUpdates) setCursor(rotations, update);
                for (const rotation of Object.values(rotations)) {
                    removePictureIds(rotation, payload.pictureIds);
                }
            })
            .addCase(removeAlbum, (rotations, { payload: { albumId, pictureIds } }) => {
                for (const rotation of Object.values(rotations)) {
                    removePictureIds(rotation, pictureIds);
                    delete rotation.cursors[albumId];
                }
            })
});

export const { changeRotation, recordChange } = rotationSlice.actions;

export default rotationSlice.reducer;
