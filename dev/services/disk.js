import { sumBy } from "es-toolkit";

import { createDirectoryIndex } from "./directoryIndex";

export const CAPACITY_BYTES = 64 * 1024 ** 3;

/**
 * The simulated phone's file system, which holds the app's files and the user's.
 * `entries` is a Map from URI to `{ bytes, modifiedAt }`. A directory exists while
 * it holds a file.
 */
export const createDisk = ({ entries, clock }) => {
    let freeBytes =
        CAPACITY_BYTES - sumBy([...entries.values()], (entry) => entry.bytes.length);

    const index = createDirectoryIndex(entries.keys());

    const setEntry = (uri, entry) => {
        entries.set(uri, entry);
        index.addUri(uri);
    };

    const deleteEntry = (uri) => {
        entries.delete(uri);
        index.removeUri(uri);
    };

    /** Returns the URI of the file at `uri`, or of every file below that directory. */
    const findFiles = (uri) =>
        entries.has(uri) ? [uri] : index.getChildUris(uri).flatMap(findFiles);

    const getEntry = (uri) => entries.get(uri) ?? null;

    const readFile = (uri) => {
        if (!entries.has(uri)) {
            throw new Error(`ENOENT: no such file: uri=${uri}`);
        }
        return entries.get(uri).bytes;
    };

    /** On a full disk, leaves the bytes that fitted and throws, as a real write does. */
    const writeFile = (uri, bytes, modifiedAt = clock.now()) => {
        freeBytes += getEntry(uri)?.bytes.length ?? 0;
        const writtenBytes = bytes.slice(0, freeBytes);
        setEntry(uri, { bytes: writtenBytes, modifiedAt });
        freeBytes -= writtenBytes.length;
        if (writtenBytes.length < bytes.length) {
            throw new Error(`ENOSPC: no space left on device: uri=${uri}`);
        }
    };

    const removeFiles = (uri) => {
        for (const fileUri of findFiles(uri)) {
            freeBytes += readFile(fileUri).length;
            deleteEntry(fileUri);
        }
    };

    const moveFiles = (sourceUri, targetUri) => {
        const fileUris = findFiles(sourceUri);
        if (fileUris.length === 0) {
            throw new Error(`ENOENT: no such file or directory: uri=${sourceUri}`);
        }
        if (findFiles(targetUri).length > 0) {
            throw new Error(`EEXIST: target exists: uri=${targetUri}`);
        }
        for (const fileUri of fileUris) {
            setEntry(targetUri + fileUri.slice(sourceUri.length), getEntry(fileUri));
            deleteEntry(fileUri);
        }
    };

    /** Returns the direct children of a directory as `{ name, isDirectory }`. */
    const listDirectory = (directoryUri) =>
        index.getChildUris(directoryUri).map((uri) => ({
            name: uri.slice(uri.lastIndexOf("/") + 1),
            isDirectory: !entries.has(uri)
        }));

    return {
        findFiles,
        getEntry,
        readFile,
        writeFile,
        removeFiles,
        moveFiles,
        listDirectory,
        getFreeBytes: () => freeBytes,
        setFreeBytes: (byteCount) => {
            freeBytes = byteCount;
        }
    };
};
