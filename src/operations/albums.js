import { removeAlbum } from "@/state/actions";
import { commit } from "@/state/persistenceThunks";
import { addAlbum, changeAlbum } from "@/state/reducers/albumsReducer";
import { selectAlbum, selectAlbums } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { MAX_ALBUM_COUNT } from "@/utils/limits";
import { parseName } from "@/utils/names";
import { PICTURES_DIRECTORY, getPictureDirectories } from "@/utils/paths";

import { cancelImport } from "./import/runImport";
import { commitLibraryChange, runLibraryTransaction } from "./libraryTransaction";
import { assertAlbumExists, assertBelowLimit } from "./preconditions";
import { applyEdit } from "./wallpaper/applyEdit";

const getSourceFields = (directory) => ({
    source: directory ? "folder" : "picked",
    folderUri: directory?.uri ?? null,
    folderName: directory?.name ?? null
});

/** Gives up the grant for `folderUri` unless an album follows it. Never rejects. */
export const releaseUnusedDirectory =
    (folderUri) =>
    async (dispatch, getState, { services: { directories } }) => {
        const isFollowed = selectAlbums(getState()).some(
            (album) => album.folderUri === folderUri
        );
        if (folderUri && !isFollowed) {
            await directories.release(folderUri).catch(logError);
        }
    };

/** Returns a valid album that is not stored yet. `directory` is a `pickDirectory` result. */
export const buildAlbum =
    ({ name, order = "shuffle", directory = null }) =>
    (dispatch, getState, { services: { clock, random } }) => {
        assertBelowLimit(selectAlbums(getState()).length, MAX_ALBUM_COUNT, "albums");
        return {
            id: random.createId(),
            name: parseName(name),
            ...getSourceFields(directory),
            order,
            createdAt: new Date(clock.now()).toISOString()
        };
    };

/** Takes the options of `buildAlbum`, and resolves to the new album's id. */
export const createAlbum = (options) => async (dispatch) => {
    const album = dispatch(buildAlbum(options));
    await dispatch(commit(addAlbum(album)));
    return album.id;
};

/** Changes the given fields. `directory: null` stops following; a new one needs a rescan. */
export const updateAlbum =
    ({ albumId, name, order, directory }) =>
    async (dispatch, getState) => {
        assertAlbumExists(getState(), albumId);
        const album = selectAlbum(getState(), albumId);
        const changes = {
            name: parseName(name ?? album.name),
            order: order ?? album.order,
            ...(directory !== undefined && {
                ...getSourceFields(directory),
                accessLost: false,
                scanPaused: false,
                skippedCount: 0
            })
        };
        const leavesDirectory =
            album.folderUri !== null &&
            directory !== undefined &&
            directory?.uri !== album.folderUri;
        if (leavesDirectory) dispatch(cancelImport(albumId));
        await dispatch(applyEdit(commit(changeAlbum({ albumId, changes }))));
        await dispatch(releaseUnusedDirectory(album.folderUri));
    };

/** Removes the album and all references to it in one write, and its files afterwards. */
export const deleteAlbum = (albumId) => async (dispatch, getState) => {
    const folderUri = selectAlbum(getState(), albumId)?.folderUri;
    dispatch(cancelImport(albumId));
    const removal = runLibraryTransaction(async (obsoletePaths) => {
        const pictures = selectAlbumPictures(getState(), albumId);
        const pictureIds = new Set(pictures.map(({ id }) => id));
        await dispatch(commitLibraryChange(() => removeAlbum({ albumId, pictureIds })));
        obsoletePaths.push(
            `${PICTURES_DIRECTORY}/${albumId}`,
            ...getPictureDirectories(pictures)
        );
    });
    await dispatch(applyEdit(removal));
    await dispatch(releaseUnusedDirectory(folderUri));
};
