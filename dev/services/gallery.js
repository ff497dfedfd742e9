import { monitorCalls } from "./callMonitor";

const GALLERY_URI = "content://media/images";

/** Stands in for expo-media-library. */
export const createGallery = ({ disk, files }) => {
    let permission = "granted";

    const savePng = (path) => {
        if (permission !== "granted") {
            return permission;
        }
        const imageNumber = disk.findFiles(GALLERY_URI).length + 1;
        const bytes = disk.readFile(files.resolvePath(path));
        disk.writeFile(`${GALLERY_URI}/${imageNumber}.png`, bytes);
        return "saved";
    };

    return {
        ...monitorCalls({ savePng }, "savePng"),
        /** Returns the saved images as `{ uri, bytes }`. */
        getImages: () =>
            disk
                .findFiles(GALLERY_URI)
                .map((uri) => ({ uri, bytes: disk.readFile(uri) })),
        getPermission: () => permission,
        /** Takes "granted", "denied" or "blocked". */
        setPermission: (newPermission) => {
            permission = newPermission;
        }
    };
};
