import { addAlbum } from "@/state/reducers/albumsReducer";
import { selectAlbums } from "@/state/selectors/albums";
import { selectAlbumPictures, selectAllPictures } from "@/state/selectors/pictures";

import { buildAlbum } from "../albums";
import { applyEdit } from "../wallpaper/applyEdit";
import { getDesignKey } from "./designKey";
import { renderDesignPng } from "./encodeDesign";
import { importRenderedDesigns } from "./importRenderedDesigns";

export const SAVED_DESIGNS_ALBUM_NAME = "My designs";

/** A picture restored from a phone with another screen size does not count as a match. */
const findDesignPicture = (pictures, design, { width, height }) =>
    pictures.find(
        (picture) =>
            picture.design &&
            picture.width === width &&
            picture.height === height &&
            getDesignKey(picture.design) === getDesignKey(design)
    );

const importDesign = (design, target) => async (dispatch) => {
    const renders = [await dispatch(renderDesignPng(design))];
    const [pictureId] = await dispatch(
        applyEdit(importRenderedDesigns({ ...target, renders }))
    );
    return pictureId;
};

/** Resolves to "added", or to "duplicate" when the album already holds the design. */
export const addDesignToAlbum =
    ({ design, albumId }) =>
    async (dispatch, getState) => {
        const pictures = selectAlbumPictures(getState(), albumId);
        if (findDesignPicture(pictures, design, getState().session.screenSize)) {
            return "duplicate";
        }
        await dispatch(importDesign(design, { albumId }));
        return "added";
    };

/**
 * Resolves to the id of a picture of `design`. A wallpaper must belong to an album, so a
 * design that is in none is added to SAVED_DESIGNS_ALBUM_NAME, which is created if needed.
 */
export const ensureDesignPicture = (design) => async (dispatch, getState) => {
    const state = getState();
    const picture = findDesignPicture(
        selectAllPictures(state),
        design,
        state.session.screenSize
    );
    if (picture) return picture.id;

    const album = selectAlbums(state).find(
        ({ name }) => name === SAVED_DESIGNS_ALBUM_NAME
    );
    if (album) return dispatch(importDesign(design, { albumId: album.id }));

    const newAlbum = dispatch(buildAlbum({ name: SAVED_DESIGNS_ALBUM_NAME }));
    return dispatch(
        importDesign(design, { albumId: newAlbum.id, albumActions: [addAlbum(newAlbum)] })
    );
};
