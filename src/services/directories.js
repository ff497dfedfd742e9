import { WallpaperModule } from "../../modules/wallpaper";

export const directories = {
    /**
     * Resolves to one level of `[{ id, name, uri, isDirectory, size, modifiedAt }]`;
     * `directoryId` null is the root. Rejects with code "ERR_ACCESS_LOST".
     */
    list: (folderUri, directoryId) =>
        WallpaperModule.listDirectory(folderUri, directoryId),

    /** Releases the persisted grant, if the app still holds it. */
    release: (folderUri) => WallpaperModule.releaseDirectory(folderUri)
};
