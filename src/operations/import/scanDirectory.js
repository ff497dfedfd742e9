import { partition, sumBy } from "es-toolkit";

import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { MAX_PICTURE_COUNT, STORAGE_RESERVE_BYTES } from "@/utils/limits";

import { hasSupportedExtension } from "./sourceFiles";

const LARGE_PICTURE_COUNT = 200;
const LARGE_TOTAL_BYTES = 500 * 1000 * 1000;

/**
 * Resolves to { sourceFiles, unsupportedCount } for a directory and its subdirectories,
 * without names that start with a dot, or to null when `shouldStop()` ends the scan.
 * Rejects with code "ERR_ACCESS_LOST".
 */
export const scanDirectory = async (directories, folderUri, shouldStop) => {
    const files = [];
    const pendingDirectories = [{ directoryId: null, pathPrefix: "" }];
    while (pendingDirectories.length > 0) {
        if (shouldStop?.()) return null;
        const { directoryId, pathPrefix } = pendingDirectories.pop();
        for (const entry of await directories.list(folderUri, directoryId)) {
            if (entry.name.startsWith(".")) continue;
            const sourceKey = pathPrefix + entry.name;
            if (entry.isDirectory) {
                pendingDirectories.push({
                    directoryId: entry.id,
                    pathPrefix: `${sourceKey}/`
                });
            } else {
                files.push({ ...entry, sourceKey });
            }
        }
    }
    const [sourceFiles, unsupportedFiles] = partition(files, hasSupportedExtension);
    return { sourceFiles, unsupportedCount: unsupportedFiles.length };
};

/** Resolves to what following `folderUri` would copy, and whether to confirm it first. */
export const measureDirectory =
    (folderUri) =>
    async (dispatch, getState, { services: { directories, files } }) => {
        const { sourceFiles } = await scanDirectory(directories, folderUri);
        const pictureCount = sourceFiles.length;
        const totalBytes = sumBy(sourceFiles, ({ size }) => size ?? 0);
        const freeBytes = await files.getFreeBytes();
        const exceedsFreeSpace = totalBytes > freeBytes - STORAGE_RESERVE_BYTES;
        const exceedsLimit =
            selectTotalPictureCount(getState()) + pictureCount > MAX_PICTURE_COUNT;
        const isLarge =
            pictureCount >= LARGE_PICTURE_COUNT || totalBytes >= LARGE_TOTAL_BYTES;
        return {
            pictureCount,
            totalBytes,
            freeBytes,
            exceedsFreeSpace,
            exceedsLimit,
            needsConfirmation: isLarge || exceedsFreeSpace || exceedsLimit
        };
    };
