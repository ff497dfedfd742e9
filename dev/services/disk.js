import { sumBy, uniqBy } from "es-toolkit";

const CAPACITY_BYTES = 64 * 1024 ** 3;

/**
 * The simulated phone's file system, which holds the app's files and the user's.
 * `entries` is a Map from URI to `{ bytes, modifiedAt }`. A directory exists while
 * it holds a file.
 */
export const createDisk = ({ entries, clock }) => {
    let freeBytes =
        CAPACITY_BYTES - sumBy([...entries.values()], (entry) => entry.bytes.length);

    /** Returns the URI of the file at `uri`, or of every file below that directory. */
    const findFiles = (uri) => {
        const prefix = uri.endsWith("/") ? uri : `${uri}/`;
        return entries.has(uri)
            ? [uri]
            : [...entries.keys()].filter((fileUri) => fileUri.startsWith(prefix));
    };

    const getEntry = (uri) => entries.get(uri) ?? null;

    const read = (uri) => {
        if (!entries.has(uri)) {
            throw new Error(`ENOENT: no such file: uri=${uri}`);
        }
        return entries.get(uri).bytes;
    };

    /** On a full disk, leaves the bytes that fitted and throws, as a real write does. */
    const write = (uri, bytes, modifiedAt = clock.now()) => {
        freeBytes += getEntry(uri)?.bytes.length ?? 0;
        const writtenBytes = bytes.slice(0, freeBytes);
        entries.set(uri, { bytes: writtenBytes, modifiedAt });
        freeBytes -= writtenBytes.length;
        if (writtenBytes.length < bytes.length) {
            throw new Error(`ENOSPC: no space left on device: uri=${uri}`);
        }
    };

    const remove = (uri) => {
        for (const fileUri of findFiles(uri)) {
            freeBytes += read(fileUri).length;
            entries.delete(fileUri);
        }
    };

    const move = (sourceUri, targetUri) => {
        const fileUris = findFiles(sourceUri);
        if (fileUris.length === 0) {
            throw new Error(`ENOENT: no such file or directory: uri=${sourceUri}`);
        }
        if (findFiles(targetUri).length > 0) {
            throw new Error(`EEXIST: target exists: uri=${targetUri}`);
        }
        for (const fileUri of fileUris) {
            entries.set(targetUri + fileUri.slice(sourceUri.length), getEntry(fileUri));
            entries.delete(fileUri);
        }
    };

    /** Returns the direct children of a directory as `{ name, isDirectory }`. */
    const list = (directoryUri) => {
        const prefix = directoryUri.endsWith("/") ? directoryUri : `${directoryUri}/`;
        const children = findFiles(prefix).map((fileUri) => {
            const [name, ...descendants] = fileUri.slice(prefix.length).split("/");
            return { name, isDirectory: descendants.length > 0 };
        });
        return uniqBy(children, (child) => child.name);
    };

    return {
        findFiles,
        getEntry,
        read,
        write,
        remove,
        move,
        list,
        getFreeBytes: () => freeBytes,
        setFreeBytes: (byteCount) => {
            freeBytes = byteCount;
        }
    };
};
