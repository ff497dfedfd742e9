import { monitorCalls } from "./callMonitor";

const ROOT_URI = "content://documents";

const getDirectory = (name) => ({ uri: `${ROOT_URI}/${name}`, name });

/** Stands in for the user's directories. `grants` is a Map of the URIs that may be read. */
export const createDirectories = ({ disk, grants }) => {
    const list = (folderUri, directoryId) => {
        if (!grants.has(folderUri)) {
            const error = new Error(`No persisted grant: folderUri=${folderUri}`);
            throw Object.assign(error, { code: "ERR_ACCESS_LOST" });
        }
        const parentUri = directoryId ?? folderUri;
        return disk.listDirectory(parentUri).map(({ name, isDirectory }) => {
            const uri = `${parentUri}/${name}`;
            const entry = disk.getEntry(uri);
            const size = entry?.bytes.length ?? 0;
            const modifiedAt = entry?.modifiedAt ?? 0;
            return { id: uri, name, uri, isDirectory, size, modifiedAt };
        });
    };

    const release = (folderUri) => {
        grants.delete(folderUri);
    };

    /** Adds or replaces `{ name, bytes, modifiedAt? }` files; `name` may hold slashes. */
    const addFiles = (directoryName, newFiles) => {
        const { uri } = getDirectory(directoryName);
        for (const { name, bytes, modifiedAt } of newFiles) {
            disk.writeFile(`${uri}/${name}`, bytes, modifiedAt);
        }
    };

    /** Returns the `{ uri, name }` that the system's directory picker would. */
    const grantAccess = (directoryName) => {
        const directory = getDirectory(directoryName);
        grants.set(directory.uri, true);
        return directory;
    };

    const getFiles = (directoryName) => {
        const { uri } = getDirectory(directoryName);
        return disk.findFiles(uri).map((fileUri) => ({
            name: fileUri.slice(uri.length + 1),
            bytes: disk.readFile(fileUri)
        }));
    };

    return {
        ...monitorCalls({ list, release }, "list"),
        addFiles,
        getFiles,
        removeFile: (directoryName, name) =>
            disk.removeFiles(`${getDirectory(directoryName).uri}/${name}`),
        grantAccess,
        revokeAccess: (directoryName) => release(getDirectory(directoryName).uri),
        hasAccess: (directoryName) => grants.has(getDirectory(directoryName).uri)
    };
};
