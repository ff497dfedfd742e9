import { monitorCalls } from "./callMonitor";

const CACHE_URI = "file:///cache/";

/**
 * Stands in for the system pickers. Each takes the result queued for it, or else asks
 * `dialogs`, whose functions return null for Cancel.
 */
export const createPickers = ({ disk, directories, dialogs }) => {
    const queuedResults = { photos: [], directory: [], backupFile: [], time: [] };
    let pendingPhotos = [];
    let fileCount = 0;

    const getResult = (kind, ...args) =>
        queuedResults[kind].shift() ?? dialogs[kind]?.(...args) ?? null;

    const storeFile = (parentUri, { name, bytes }) => {
        fileCount += 1;
        const uri = `${parentUri}${fileCount}/${name}`;
        disk.write(uri, bytes);
        return { uri, name };
    };

    /** Copies `{ name, bytes }` photos into the app's cache, as the photo picker does. */
    const cachePhotos = (photos) => photos.map((photo) => storeFile(CACHE_URI, photo));

    const functions = {
        pickPhotos: async () => cachePhotos((await getResult("photos")) ?? []),
        getPendingPhotos: () => pendingPhotos.splice(0),
        releasePhotos: (photos) =>
            photos
                .filter(({ uri }) => uri.startsWith(CACHE_URI))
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
        getCachedPhotoCount: () => disk.findFiles(CACHE_URI).length,
        queuePhotos: (photos) => queuedResults.photos.push(photos),
        queueDirectory: (directoryName) => queuedResults.directory.push(directoryName),
        queueBackupFile: (file) => queuedResults.backupFile.push(file),
        queueTime: (time) => queuedResults.time.push(time),
        setPendingPhotos: (photos) => {
            pendingPhotos = cachePhotos(photos);
        }
    };
};
