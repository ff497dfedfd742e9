import { getPreviousPictureIds } from "@/rotation/history";

import { flattenChunks } from "../chunks";
import { getQueueKey } from "../reducers/queuesReducer";
import { selectPicture } from "./pictures";

/** Returns the screen whose source, trigger and pause govern `screen`. */
export const selectLeadScreen = (state, screen) =>
    state.screens[screen].mirrorHome ? "home" : screen;

export const selectCurrentPicture = (state, screen) =>
    selectPicture(state, state.rotation[screen].currentPictureId);

export const selectHasPrevious = (state, screen) =>
    getPreviousPictureIds(state.rotation[selectLeadScreen(state, screen)]).length > 0;

/** Returns { pictureIds, position, albumRevision }, or null before the first cycle. */
export const selectQueue = (state, screen, albumId) => {
    const cursor = state.rotation[screen].cursors[albumId];
    if (!cursor) return null;
    return {
        ...cursor,
        pictureIds: flattenChunks(state.queues[getQueueKey(screen, albumId)])
    };
};
