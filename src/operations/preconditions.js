import { selectAlbum } from "@/state/selectors/albums";
import { selectPicture } from "@/state/selectors/pictures";
import { UserFacingError } from "@/utils/errors";

/** Throws when one more item would exceed `limit`. `pluralNoun` is shown on screen. */
export const assertBelowLimit = (itemCount, limit, pluralNoun) => {
    if (itemCount < limit) return;
    throw new UserFacingError(`count of ${pluralNoun} must be at most ${limit}`, {
        userMessage: `You can have up to ${limit} ${pluralNoun}. Delete one to add another.`
    });
};

// A screen can stay open while what it refers to is deleted. A dangling id would be
// stored, and every later backup would be refused. Both checks accept a null id.

export const assertAlbumExists = (state, albumId) => {
    if (!albumId || selectAlbum(state, albumId)) return;
    throw new UserFacingError(`no album has albumId ${albumId}`, {
        userMessage: "This album no longer exists"
    });
};

export const assertPictureExists = (state, pictureId) => {
    if (!pictureId || selectPicture(state, pictureId)) return;
    throw new UserFacingError(`no picture has pictureId ${pictureId}`, {
        userMessage: "This picture is no longer in its album"
    });
};
