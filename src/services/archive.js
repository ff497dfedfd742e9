import {
    NO_COMPRESSION,
    listContents,
    subscribe,
    unzip,
    zip
} from "react-native-zip-archive";

import { getDocumentUri, prepareTargetUri } from "./documentPaths";

// The library takes file system paths and does not percent-decode a URI.
const getFileSystemPath = (uri) => decodeURIComponent(uri.replace("file://", ""));

const getAbsolutePath = (path) => getFileSystemPath(getDocumentUri(path));

const runWithProgress = async (onProgress, runOperation) => {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
        await runOperation();
    } finally {
        subscription.remove();
    }
};

/** Paths are relative to the document directory. `onProgress` receives 0..1. */
export const archive = {
    /**
     * A source file becomes a top-level entry, as does each child of a source directory.
     * Pictures are already compressed, so entries are not.
     */
    zip: (sourcePaths, targetPath, onProgress) =>
        runWithProgress(onProgress, () =>
            zip(
                sourcePaths.map(getAbsolutePath),
                getFileSystemPath(prepareTargetUri(targetPath)),
                NO_COMPRESSION
            )
        ),

    unzip: (zipPath, targetDirectory, onProgress) =>
        runWithProgress(onProgress, () =>
            unzip(getAbsolutePath(zipPath), getAbsolutePath(targetDirectory))
        ),

    unzipEntry: async (zipPath, targetDirectory, entryPath) => {
        await unzip(getAbsolutePath(zipPath), getAbsolutePath(targetDirectory), {
            entries: [entryPath]
        });
    },

    /** Resolves to `[{ path, size }]` without extracting; `size` is uncompressed. */
    listFiles: async (zipPath) =>
        (await listContents(getAbsolutePath(zipPath)))
            .filter(({ isDirectory }) => !isDirectory)
            .map(({ path, size }) => ({ path, size }))
};
