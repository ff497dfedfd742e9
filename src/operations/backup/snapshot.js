import { groupBy } from "es-toolkit";

import { selectStoredState } from "@/state/records";
import rootReducer from "@/state/reducers";
import { selectAllPictures } from "@/state/selectors/pictures";
import { getParentDirectory } from "@/utils/paths";

import { createDiscardAction } from "../pictures";

/** Returns the distinct directories that hold the files of `pictures`. */
export const getPictureDirectories = (pictures) => [
    ...new Set(pictures.map(({ localPath }) => getParentDirectory(localPath)))
];

const findMissingPictures = async (files, pictures) => {
    const existingPaths = new Set();
    for (const directory of getPictureDirectories(pictures)) {
        for (const { name } of await files.list(directory)) {
            existingPaths.add(`${directory}/${name}`);
        }
    }
    return pictures.filter(({ localPath }) => !existingPaths.has(localPath));
};

// Without `removedFiles`, a followed directory supplies the picture again.
const omitPictures = (state, [albumId, pictures]) => {
    const { type, payload } = createDiscardAction(state, albumId, pictures);
    return rootReducer(state, { type, payload: { ...payload, removedFiles: [] } });
};

/**
 * Resolves to { state, missingCount }: the stored slices without the pictures whose file
 * is gone, for which a restore would refuse the whole backup. Requires `libraryMutex`.
 */
export const takeSnapshot =
    () =>
    async (dispatch, getState, { services: { files } }) => {
        const pictures = await findMissingPictures(files, selectAllPictures(getState()));
        const picturesByAlbum = groupBy(pictures, ({ albumId }) => albumId);
        const state = Object.entries(picturesByAlbum).reduce(omitPictures, getState());
        return { state: selectStoredState(state), missingCount: pictures.length };
    };
