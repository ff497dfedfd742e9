import { omit } from "es-toolkit";

import { removeQueueEntries } from "@/rotation/queue";
import { discardPictures, updatePicture } from "@/state/actions";
import { commit } from "@/state/persistenceThunks";
import { selectAlbumPictures, selectPicture } from "@/state/selectors/pictures";
import { selectQueue } from "@/state/selectors/rotation";
import { SCREENS } from "@/utils/screens";

import { isDirectoryPicture } from "./import/sourceFiles";
import { commitLibraryChange, runLibraryTransaction } from "./libraryTransaction";
import { applyEdit } from "./wallpaper/applyEdit";

const commitPictureChanges = (pictureId, getChanges) => async (dispatch, getState) => {
    const picture = selectPicture(getState(), pictureId);
    if (!picture) return;
    const changes = getChanges(picture);
    await dispatch(
        commit(updatePicture({ albumId: picture.albumId, pictureId, changes }))
    );
};

// No job follows: the queue catches up at the next one, so a tap stores one chunk.
export const setPictureStarred = ({ pictureId, starred }) =>
    commitPictureChanges(pictureId, () => ({ starred }));

/** Stores the picture's crop for `screen`; null restores automatic centring. */
export const savePictureCrop = ({ pictureId, screen, crop }) =>
    applyEdit(
        commitPictureChanges(pictureId, ({ crops }) => ({
            crops: crop ? { ...crops, [screen]: crop } : omit(crops, [screen])
        }))
    );

/** Returns the action that drops `pictures` and every reference to them. */
export const createDiscardAction = (state, albumId, pictures) => {
    const pictureIds = new Set(pictures.map(({ id }) => id));
    const queueUpdates = SCREENS.flatMap((screen) => {
        const queue = selectQueue(state, screen, albumId);
        return queue
            ? [{ screen, albumId, queue: removeQueueEntries(queue, pictureIds) }]
            : [];
    });
    const removedFiles = pictures.filter(isDirectoryPicture).map(({ sourceKey }) => ({
        sourceKey,
        reason: "removed",
        size: null,
        modifiedAt: null
    }));
    return discardPictures({ albumId, pictureIds, queueUpdates, removedFiles });
};

/** Removes the app's copies. A later scan does not bring a followed file back. */
export const removePictures =
    ({ albumId, pictureIds }) =>
    (dispatch, getState) => {
        const removedIds = new Set(pictureIds);
        const removal = runLibraryTransaction(async (obsoletePaths) => {
            const pictures = selectAlbumPictures(getState(), albumId).filter(({ id }) =>
                removedIds.has(id)
            );
            if (pictures.length === 0) return;
            await dispatch(
                commitLibraryChange((state) =>
                    createDiscardAction(state, albumId, pictures)
                )
            );
            for (const { localPath } of pictures) obsoletePaths.push(localPath);
        });
        return dispatch(applyEdit(removal));
    };
