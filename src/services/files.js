import { Directory, File, Paths } from "expo-file-system";

import { WallpaperModule } from "../../modules/wallpaper";
import { getDocumentUri, prepareTargetUri } from "./documentPaths";

const getFile = (path) => new File(getDocumentUri(path));

/** Returns the Directory at `path` if there is one, otherwise a File that may not exist. */
const getEntry = (path) => {
    const directory = new Directory(getDocumentUri(path));
    return directory.exists ? directory : getFile(path);
};

/** A `path` is relative to the document directory; a `uri` is file:// or content://. */
export const files = {
    readBytes: async (path) => getFile(path).bytes(),

    readText: async (path) => getFile(path).text(),

    writeBytes: async (path, bytes) => {
        const file = new File(prepareTargetUri(path));
        file.write(bytes);
        // File.write ignores a short write, which is how a filling disk first fails.
        if (file.size !== bytes.length) {
            throw new Error(
                `Wrote ${file.size} of ${bytes.length} bytes to path ${path}`
            );
        }
    },

    writeText: async (path, text) => new File(prepareTargetUri(path)).write(text),

    exists: async (path) => getEntry(path).exists,

    /** Resolves to `[{ name, isDirectory }]`; empty when the directory is absent. */
    list: async (path) => WallpaperModule.listLocalFiles(getDocumentUri(path)),

    /** Resolves to bytes: recursive for a directory, 0 when `path` is absent. */
    getSize: async (path) => WallpaperModule.measureLocalFiles(getDocumentUri(path)),

    /** Renames a file or a directory. `targetPath` must not exist. */
    move: async (sourcePath, targetPath) => {
        // The library would move the source into an existing directory.
        if (getEntry(targetPath).exists) {
            throw new Error(`targetPath already exists: ${targetPath}`);
        }
        const source = getEntry(sourcePath);
        const targetUri = prepareTargetUri(targetPath);
        await source.move(
            source instanceof Directory ? new Directory(targetUri) : new File(targetUri)
        );
    },

    /** Deletes a file or a whole directory; an absent `path` is not an error. */
    remove: async (path) => WallpaperModule.deleteLocalFiles(getDocumentUri(path)),

    getFreeBytes: async () => Paths.availableDiskSpace,

    getUri: getDocumentUri,

    // File.md5 would block the JavaScript thread while a cloud provider downloads the file.
    getChecksum: async (uri) => WallpaperModule.computeChecksum(uri),

    copyFromUri: async (uri, path) =>
        new File(uri).copy(new File(prepareTargetUri(path)), { overwrite: true }),

    /**
     * Copies into a picked directory. File.copy cannot set the name there, and on a
     * collision it fails or deletes the user's file.
     */
    copyToDirectory: async (path, directoryUri, fileName) =>
        WallpaperModule.copyToDirectory(getDocumentUri(path), directoryUri, fileName)
};
