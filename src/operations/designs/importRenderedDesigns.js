import { pick } from "es-toolkit";

import { UserFacingError } from "@/utils/errors";
import { formatNumber } from "@/utils/format";
import { MAX_PICTURE_COUNT } from "@/utils/limits";
import { getPicturePath } from "@/utils/paths";

import { checkCapacity, commitNewPictures } from "../import/newPictures";
import { runLibraryTransaction } from "../libraryTransaction";
import { assertAlbumExists } from "../preconditions";

const SNAPSHOT_FIELDS = ["family", "template", "colors", "size", "weight", "seed"];

const REFUSAL_MESSAGES = {
    libraryFull: `Wallturn holds up to ${formatNumber(MAX_PICTURE_COUNT)} pictures`,
    storageFull: "Phone storage is full. Free up some space and try again."
};

const createRefusalError = (reason) =>
    new UserFacingError(`import of designs refused: ${reason}`, {
        userMessage: REFUSAL_MESSAGES[reason]
    });

/** Rejects unless the library and the disk have room for `pictureCount` more pictures. */
export const assertCapacity = (pictureCount) => async (dispatch) => {
    const reason = await dispatch(checkCapacity(pictureCount - 1));
    if (reason) throw createRefusalError(reason);
};

const buildPicture = (albumId, { design, size }, { clock, random }) => {
    const id = random.createId();
    return {
        id,
        localPath: getPicturePath({ albumId, pictureId: id, format: "png" }),
        ...size,
        origin: "design",
        design: {
            ...pick(design, SNAPSHOT_FIELDS),
            id: random.createId(),
            savedAt: new Date(clock.now()).toISOString()
        }
    };
};

/**
 * Adds the `renders` of `renderDesignPng` to an album, and resolves to the pictures' ids.
 * `albumActions` create and assign a new album; they share one write with the pictures,
 * so a failure or a kill leaves neither. The caller runs the change job.
 */
export const importRenderedDesigns =
    ({ albumId, renders, albumActions = [] }) =>
    (dispatch, getState, { services }) =>
        dispatch(
            runLibraryTransaction(async () => {
                if (albumActions.length === 0) assertAlbumExists(getState(), albumId);
                await dispatch(assertCapacity(renders.length));

                const pictures = [];
                for (const render of renders) {
                    const picture = buildPicture(albumId, render, services);
                    await services.files.writeBytes(picture.localPath, render.bytes);
                    pictures.push(picture);
                }
                await dispatch(
                    commitNewPictures({
                        albumId,
                        pictures,
                        precedingActions: albumActions
                    })
                );
                return pictures.map(({ id }) => id);
            })
        );
