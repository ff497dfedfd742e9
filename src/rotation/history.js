import { MAX_HISTORY_LENGTH } from "@/utils/limits";

/**
 * Returns { history, forwardHistory } after `pictureId` replaces the current picture.
 * `direction` is "back" for Previous, "forward" for a Next that undoes it, or "new".
 */
export const getHistoryAfterChange = (rotation, pictureId, direction) => {
    const { history, forwardHistory, currentPictureId } = rotation;
    const replacedIds = [null, pictureId].includes(currentPictureId)
        ? []
        : [currentPictureId];
    const append = (ids) => [...ids, ...replacedIds].slice(-MAX_HISTORY_LENGTH);
    const dropFromPicture = (ids) => ids.slice(0, ids.lastIndexOf(pictureId));

    if (direction === "back") {
        return {
            history: dropFromPicture(history),
            forwardHistory: append(forwardHistory)
        };
    }
    return {
        history: append(history),
        forwardHistory: direction === "forward" ? dropFromPicture(forwardHistory) : []
    };
};

const getReturnableIds = (pictureIds, currentPictureId) =>
    pictureIds.filter((id) => id !== currentPictureId).reverse();

/** Returns the ids that Previous can return to, nearest first. */
export const getPreviousPictureIds = ({ history, currentPictureId }) =>
    getReturnableIds(history, currentPictureId);

/** Returns the ids that Next can return to, nearest first; none under another `source`. */
export const getForwardPictureIds = (rotation, source) =>
    rotation.sourceId === (source?.id ?? null)
        ? getReturnableIds(rotation.forwardHistory, rotation.currentPictureId)
        : [];

export const getRecentPictureIds = ({ history, currentPictureId }) =>
    currentPictureId ? [...history, currentPictureId] : history;
