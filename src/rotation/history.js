import { MAX_HISTORY_LENGTH } from "@/utils/limits";

/**
 * Returns { history, forwardHistory } after `pictureId` replaces the current picture.
 * `direction` is "back" for Previous, "forward" for a Next that undoes it, or "new".
 */
export const getHistoryAfterChange = (rotation, pictureId, direction) => {
    const { history, forwardHistory, currentPictureId } = rotation;
    const leftIds = [null, pictureId].includes(currentPictureId)
        ? []
        : [currentPictureId];
    const append = (ids) => [...ids, ...leftIds].slice(-MAX_HISTORY_LENGTH);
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

/** Returns the ids that Previous or Next can return to, nearest first. */
export const getReturnCandidates = (pictureIds, currentPictureId) =>
    pictureIds.filter((id) => id !== currentPictureId).reverse();

export const getRecentPictureIds = ({ history, currentPictureId }) =>
    currentPictureId ? [...history, currentPictureId] : history;
