import { monitorCalls } from "./callMonitor";

/** Stands in for expo-sharing, in both directions. */
export const createSharing = ({ disk, files, pickers, onExport }) => {
    const handlers = new Set();
    const sharedFiles = [];
    let incomingPhotos = [];

    const shareFile = (path) => {
        const bytes = disk.readFile(files.resolvePath(path));
        const file = { name: path.split("/").at(-1), bytes };
        sharedFiles.push(file);
        onExport(file);
    };

    const takeSharedPhotos = () => incomingPhotos.splice(0);

    return {
        ...monitorCalls({ shareFile, takeSharedPhotos }, "shareFile"),
        onShare: (handler) => {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        /** Returns what the app shared out, as `{ name, bytes }`. */
        getSharedFiles: () => [...sharedFiles],
        /** Shares `{ name, bytes }` photos from another app into this one. */
        sharePhotosIn: (photos) => {
            incomingPhotos = pickers.cachePhotos(photos);
            handlers.forEach((handler) => handler());
        }
    };
};
