import { addPictures } from "@/state/actions";
import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { MAX_PICTURE_COUNT, STORAGE_RESERVE_BYTES } from "@/utils/limits";

import { commitLibraryChange } from "../libraryTransaction";

const PICTURE_DEFAULTS = {
    sourceUri: null,
    sourceKey: null,
    starred: false,
    origin: "photo",
    design: null,
    crops: {}
};

/** Resolves to "libraryFull", "storageFull", or null when one more picture fits. */
export const checkCapacity =
    (unsavedCount) =>
    async (dispatch, getState, { services: { files } }) => {
        const pictureCount = selectTotalPictureCount(getState()) + unsavedCount;
        if (pictureCount >= MAX_PICTURE_COUNT) return "libraryFull";
        return (await files.getFreeBytes()) < STORAGE_RESERVE_BYTES
            ? "storageFull"
            : null;
    };

/**
 * Appends pictures whose files exist, with strictly increasing `addedAt`.
 * `precedingActions` are stored in the same write.
 */
export const commitNewPictures =
    ({ albumId, pictures, failedFiles = [], precedingActions = [] }) =>
    (dispatch, getState, { services: { clock } }) => {
        const lastPicture = getState().pictures[albumId]?.at(-1)?.at(-1);
        const lastTime = lastPicture ? Date.parse(lastPicture.addedAt) : 0;
        const firstTime = Math.max(clock.now(), lastTime + 1);
        const completePictures = pictures.map((picture, index) => ({
            ...PICTURE_DEFAULTS,
            ...picture,
            albumId,
            addedAt: new Date(firstTime + index).toISOString()
        }));
        return dispatch(
            commitLibraryChange(
                () => addPictures({ albumId, pictures: completePictures, failedFiles }),
                precedingActions
            )
        );
    };
