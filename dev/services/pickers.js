import { monitorCalls } from "./callMonitor";

/**
 * Stands in for the system pickers. Each takes the result queued for it, or else asks
 * `dialogs`, whose functions return null for Cancel.
 */
export const createPickers = ({ disk, directories, dialogs, getDisplayUri }) => {
    const queuedResults = { photos: [], directory: [], backupFile: [], time: [] };
    const cachedUris = new Set();
    let pendingPhotos = [];
    let fileCount = 0;

    const getResult = (kind, ...args) =>
        queuedResults[kind].shift() ?? dialogs[kind]?.(...args) ?? null;

    // The app shows a picked photo straight from its URI, so the preview needs its own.
    const storeFile = (parentUri, { name, bytes }) => {
        fileCount += 1;
        const uri = getDisplayUri(`${parentUri}${fileCount}/${name}`, {
            bytes: bytes.slice()
        });
        disk.write(uri, bytes);
        return { uri, name };
    };

    /** Copies `{ name, bytes }` photos into the app's cache, as the photo picker does. */
    const cachePhotos = (photos) => {
        const cachedPhotos = photos.map((photo) => storeFile("file:///cache/", photo));
        cachedPhotos.forEach(({ uri }) => cachedUris.add(uri));
        return cachedPhotos;
    };

    const functions = {
        pickPhotos: async () => cachePhotos((await getResult("photos")) ?? []),
        getPendingPhotos: () => pendingPhotos.splice(0),
        releasePhotos: (photos) =>
            photos
                .filter(({ uri }) => cachedUris.delete(uri))
                .forEach(({ uri }) => disk.remove(uri)),
        pickDirectory: async () => {
            const directoryName = await getResult("directory");
            return directoryName && directories.grantAccess(directoryName);
        },
        pickBackupFile: async () => {
            const file = await getResult("backupFile");
            return (
                file && {
                    ...storeFile("content://downloads/", file),
                    size: file.bytes.length
                }
            );
        },
        pickTime: (initialTime) => getResult("time", initialTime)
    };

    return {
        ...monitorCalls(functions, "pickPhotos"),
        cachePhotos,
        getCachedPhotoCount: () => cachedUris.size,
        queuePhotos: (photos) => queuedResults.photos.push(photos),
        queueDirectory: (directoryName) => queuedResults.directory.push(directoryName),
        queueBackupFile: (file) => queuedResults.backupFile.push(file),
        queueTime: (time) => queuedResults.time.push(time),
        setPendingPhotos: (photos) => {
            pendingPhotos = cachePhotos(photos);
        }
    };
};
