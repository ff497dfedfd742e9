import { groupBy } from "es-toolkit";

import { selectStoredState } from "@/state/records";
import rootReducer from "@/state/reducers";
import { selectAllPictures } from "@/state/selectors/pictures";

import { createDiscardAction } from "../pictures";

// A power loss can leave a file empty, which a restore treats like an absent one.
const findMissingPictures = async (files, pictures) => {
    const missingPictures = [];
    for (const picture of pictures) {
        if ((await files.getSize(picture.localPath)) === 0) missingPictures.push(picture);
    }
    return missingPictures;
};

// Without `removedFiles`, a followed directory supplies the picture again.
const omitPictures = (state, [albumId, pictures]) => {
    const { type, payload } = createDiscardAction(state, albumId, pictures);
    return rootReducer(state, { type, payload: { ...payload, removedFiles: [] } });
};

/**
 * Resolves to { state, missingCount }: the stored slices without the pictures whose file
 * is absent or empty, for which a restore would refuse the whole backup. Requires
 * `libraryMutex`.
 */
export const takeSnapshot =
    () =>
    async (dispatch, getState, { services: { files } }) => {
        const pictures = await findMissingPictures(files, selectAllPictures(getState()));
        const picturesByAlbum = groupBy(pictures, ({ albumId }) => albumId);
        const state = Object.entries(picturesByAlbum).reduce(omitPictures, getState());
        return { state: selectStoredState(state), missingCount: pictures.length };
    };
