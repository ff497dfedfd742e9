import { pick } from "es-toolkit";

import { selectAlbum } from "@/state/selectors/albums";
import { UserFacingError } from "@/utils/errors";
import { formatNumber } from "@/utils/format";
import { MAX_PICTURE_COUNT } from "@/utils/limits";
import { getPicturePath } from "@/utils/paths";

import { runLibraryTransaction } from "../libraryTransaction";
import { checkCapacity, commitNewPictures } from "./newPictures";

const REFUSAL_MESSAGES = {
    albumMissing: "This album no longer exists",
    libraryFull: `Wallturn holds up to ${formatNumber(MAX_PICTURE_COUNT)} pictures`,
    storageFull: "Phone storage is full"
};

const DESIGN_FIELDS = ["family", "template", "colors", "size", "weight", "seed"];

/**
 * Adds PNG `bytes` of `size` to an album, with a snapshot of `design`. Resolves to the
 * picture's id. The caller runs the change job, once for any number of pictures.
 */
export const importRenderedPicture =
    ({ albumId, bytes, size, design }) =>
    (dispatch, getState, { services: { clock, files, random } }) => {
        const id = random.createId();
        const picture = {
            id,
            localPath: getPicturePath({ albumId, pictureId: id, format: "png" }),
            width: size.width,
            height: size.height,
            origin: "design",
            design: {
                ...pick(design, DESIGN_FIELDS),
                id: random.createId(),
                savedAt: new Date(clock.now()).toISOString()
            }
        };
        return dispatch(
            runLibraryTransaction(async () => {
                const refusal = selectAlbum(getState(), albumId)
                    ? await dispatch(checkCapacity(0))
                    : "albumMissing";
                if (refusal) {
                    throw new UserFacingError(
                        `import into album ${albumId} refused: ${refusal}`,
                        {
                            userMessage: REFUSAL_MESSAGES[refusal]
                        }
                    );
                }
                await files.writeBytes(picture.localPath, bytes);
                await dispatch(commitNewPictures({ albumId, pictures: [picture] }));
                return id;
            })
        );
    };
