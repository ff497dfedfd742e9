import { monitorCalls } from "./callMonitor";

/**
 * Stands in for expo-image and expo-image-manipulator. `decodeImage(bytes)` returns an
 * upright `{ width, height, encode(format, size), release() }` or throws.
 */
export const createImages = ({ disk, files, decodeImage }) => {
    let openImageCount = 0;

    const decode = async (uri, { maxWidth, maxHeight }) => {
        const image = await decodeImage(disk.readFile(uri));
        const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
        const decodedSize = {
            width: Math.max(1, Math.round(image.width * scale)),
            height: Math.max(1, Math.round(image.height * scale))
        };
        openImageCount += 1;

        return {
            ...decodedSize,
            save: async (path, { format, size = decodedSize }) => {
                disk.writeFile(files.resolvePath(path), await image.encode(format, size));
            },
            release: () => {
                openImageCount -= 1;
                image.release();
            }
        };
    };

    return {
        ...monitorCalls({ decode }, "decode"),
        getOpenImageCount: () => openImageCount
    };
};
