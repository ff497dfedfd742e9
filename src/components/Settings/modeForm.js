import { getNameError } from "@/utils/names";

export const hasAlbum = (mode) => Boolean(mode.homeAlbumId || mode.lockAlbumId);

/** Returns { name, albums }, each the on-screen error of that field or null. */
export const getModeErrors = (mode) => ({
    name: getNameError(mode.name),
    albums:
        mode.kind === "manual" && !hasAlbum(mode)
            ? "Choose an album for Home or Lock"
            : null
});

/**
 * Returns the argument of `saveMode`. A mode that follows the phone is switched on by its
 * first album, and off by losing its last.
 */
export const getModeChanges = (mode, initialMode) => {
    const { id, name, homeAlbumId, lockAlbumId } = mode;
    const enabled = hasAlbum(mode) && (initialMode.enabled || !hasAlbum(initialMode));
    return { id, name, homeAlbumId, lockAlbumId, enabled };
};
