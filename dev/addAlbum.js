import { createAlbum } from "@/operations/albums";
import { importPhotos } from "@/operations/import/importPhotos";
import { rescanAlbum } from "@/operations/import/rescan";
import { chooseSource } from "@/operations/schedule";

/**
 * Creates an album of `{ name, bytes }` photos through the app's own operations, chooses
 * it for `screens`, and returns its id. With `directoryName`, the photos are put into
 * that directory and the album follows it.
 */
export const addAlbum = async (
    { store, services },
    { name, photos, order = "shuffle", screens = [], directoryName = null }
) => {
    const directory = directoryName && services.directories.grantAccess(directoryName);
    const albumId = await store.dispatch(createAlbum({ name, order, directory }));

    if (directory) {
        services.directories.addFiles(directoryName, photos);
        await store.dispatch(rescanAlbum(albumId));
    } else if (photos.length > 0) {
        const cachedPhotos = services.pickers.cachePhotos(photos);
        await store.dispatch(importPhotos({ albumId, photos: cachedPhotos }));
    }

    if (screens.length > 0) {
        await store.dispatch(chooseSource({ screens, albumId }));
    }
    return albumId;
};
