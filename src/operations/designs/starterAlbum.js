import { STARTER_DESIGNS } from "@/designs/catalog";
import { addAlbum } from "@/state/reducers/albumsReducer";
import { changeScreen, setSource } from "@/state/reducers/screensReducer";
import { SCREENS } from "@/utils/screens";

import { buildAlbum } from "../albums";
import { applyEdit } from "../wallpaper/applyEdit";
import { renderDesignPng } from "./encodeDesign";
import { assertCapacity, importRenderedDesigns } from "./importRenderedDesigns";

const STARTER_ALBUM_NAME = "Designs";

/**
 * Creates an album of STARTER_DESIGNS and rotates it on both screens. Resolves to its id,
 * or to null when `signal` aborts during rendering, before anything is written.
 * `onProgress` receives the count of rendered designs.
 */
export const createStarterAlbum =
    ({ onProgress, signal }) =>
    async (dispatch) => {
        await dispatch(assertCapacity(STARTER_DESIGNS.length));

        const renders = [];
        for (const design of STARTER_DESIGNS) {
            renders.push(await dispatch(renderDesignPng(design)));
            if (signal.aborted) return null;
            onProgress(renders.length);
        }

        const album = dispatch(buildAlbum({ name: STARTER_ALBUM_NAME }));
        const albumActions = [
            addAlbum(album),
            setSource({ screens: SCREENS, albumId: album.id, pictureId: null }),
            ...SCREENS.map((screen) =>
                changeScreen({ screen, changes: { paused: false } })
            )
        ];
        await dispatch(
            applyEdit(importRenderedDesigns({ albumId: album.id, renders, albumActions }))
        );
        return album.id;
    };
