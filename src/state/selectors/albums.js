import { createSelector } from "@reduxjs/toolkit";

import { getModeAlbumId } from "@/rotation/modes";
import { SCREENS } from "@/utils/screens";

import { selectPicture } from "./pictures";

export const selectAlbums = (state) => state.albums;

/** Returns undefined when no album has `albumId`. */
export const selectAlbum = (state, albumId) =>
    state.albums.find(({ id }) => id === albumId);

export const selectFilledAlbumIds = createSelector(
    [(state) => state.pictures],
    (pictures) => new Set(Object.keys(pictures).filter((id) => pictures[id].length > 0))
);

/**
 * Returns a new array with each assignment of the album: { screen, kind }, where `kind`
 * is "album", "picture", "rule" (with `rule`) or "mode" (with `mode`).
 */
export const selectAlbumUses = (state, albumId) =>
    SCREENS.flatMap((screen) => {
        const { defaultAlbumId, singlePictureId } = state.screens[screen];
        const holdsSinglePicture =
            selectPicture(state, singlePictureId)?.albumId === albumId;
        return [
            ...(defaultAlbumId === albumId ? [{ screen, kind: "album" }] : []),
            ...(holdsSinglePicture ? [{ screen, kind: "picture" }] : []),
            ...state.timeRules
                .filter((rule) => rule.screen === screen && rule.albumId === albumId)
                .map((rule) => ({ screen, kind: "rule", rule })),
            ...state.modes
                .filter((mode) => getModeAlbumId(mode, screen) === albumId)
                .map((mode) => ({ screen, kind: "mode", mode }))
        ];
    });

/** Returns the progress of the album's running import, or undefined. */
export const selectImportProgress = (state, albumId) => state.session.imports[albumId];
