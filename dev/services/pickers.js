import { monitorCalls } from "./callMonitor";

/**
 * Stands in for the system pickers. Each takes the result queued for it, or else asks
 * `dialogs`, whose functions return null for Cancel.
 */
export const createPickers = ({ disk, directories, dialogs, getDisplayUri }) => {
    const queuedResults = {
        pickPhotos: [],
        pickDirectory: [],
        pickBackupFile: [],
        pickTime: []
    };
    const cachedUris = new Set();
    let pendingPhotos = [];
    let fileCount = 0;

    const getResult = (pickerName, ...args) =>
        queuedResults[pickerName].shift() ?? dialogs[pickerName]?.(...args) ?? null;

    // The app shows a picked photo straight from its URI, so the preview needs its own.
    const storeFile = (parentUri, { name, bytes }) => {
        fileCount += 1;
        const uri = getDisplayUri(`${parentUri}${fileCount}/${name}`, {
            bytes: bytes.slice()
        });
        disk.writeFile(uri, bytes);
        return { uri, name };
    };

    /** Copies `{ name, bytes }` photos into the app's cache, as the photo picker does. */
    const cachePhotos = (photos) => {
        const cachedPhotos = photos.map((photo) => storeFile("file:///cache/", photo));
        cachedPhotos.forEach(({ uri }) => cachedUris.add(uri));
        return cachedPhotos;
    };

    const functions = {
        pickPhotos: async () => cachePhotos((await getResult("pickPhotos")) ?? []),
        getPendingPhotos: () => pendingPhotos.splice(0),
        releasePhotos: (photos) =>
            photos
                .filter(({ uri }) => cachedUris.delete(uri))
                .forEach(({ uri }) => disk.removeFiles(uri)),
        pickDirectory: async () => {
            const directoryName = await getResult("pickDirectory");
            return directoryName && directories.grantAccess(directoryName);
        },
        pickBackupFile: async () => {
            const file = await getResult("pickBackupFile");
            return (
                file && {
                    ...storeFile("content://downloads/", file),
                    size: file.bytes.length
                }
            );
        },
        pickTime: (initialTime) => getResult("pickTime", initialTime)
    };

    return {
        ...monitorCalls(functions, "pickPhotos"),
        cachePhotos,
        getCachedPhotoCount: () => cachedUris.size,
        queuePhotos: (photos) => queuedResults.pickPhotos.push(photos),
        queueDirectory: (directoryName) =>
            queuedResults.pickDirectory.push(directoryName),
        queueBackupFile: (file) => queuedResults.pickBackupFile.push(file),
        queueTime: (time) => queuedResults.pickTime.push(time),
        setPendingPhotos: (photos) => {
            pendingPhotos = cachePhotos(photos);
        }
    };
};
