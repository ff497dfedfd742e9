import { sumBy } from "es-toolkit";

import { selectAllPictures } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { TEMPORARY_DIRECTORY } from "@/utils/paths";

import { rethrowAs } from "./BackupError";
import {
    MANIFEST_NAME,
    findManifestEntry,
    matchPictureEntries,
    normalizePath
} from "./archiveEntries";
import { assertFreeSpace } from "./freeSpace";
import { parseManifest } from "./manifest";

const STAGING_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const ZIP_PATH = `${STAGING_DIRECTORY}/backup.zip`;
const MANIFEST_DIRECTORY = `${STAGING_DIRECTORY}/manifest`;
const CONTENT_DIRECTORY = `${STAGING_DIRECTORY}/content`;

// Whatever the zip's index and manifest can show is checked before any picture is extracted.
const extractBackup = async ({ archive, files }, { file, onProgress }) => {
    await files.remove(STAGING_DIRECTORY);
    // The zip library reads only the app's own files, so a copy and its content coexist.
    await assertFreeSpace(files, 2 * file.size);
    await files.copyFromUri(file.uri, ZIP_PATH).catch(rethrowAs("unreadableFile"));

    const entries = await archive.listFiles(ZIP_PATH).catch(rethrowAs("invalidArchive"));
    const manifestEntry = findManifestEntry(entries);
    await assertFreeSpace(
        files,
        sumBy(entries, ({ size }) => size)
    );

    await archive
        .unzipEntry(ZIP_PATH, MANIFEST_DIRECTORY, manifestEntry.path)
        .catch(rethrowAs("damagedArchive"));
    const manifestPath = normalizePath(manifestEntry.path);
    const { createdAt, state } = parseManifest(
        await files.readText(`${MANIFEST_DIRECTORY}/${manifestPath}`)
    );
    const rootPrefix = manifestPath.slice(0, -MANIFEST_NAME.length);
    const pictures = selectAllPictures(state);
    const otherPaths = matchPictureEntries({ entries, pictures, rootPrefix });

    await archive
        .unzip(ZIP_PATH, CONTENT_DIRECTORY, onProgress)
        .catch(rethrowAs("damagedArchive"));
    await files.remove(ZIP_PATH);
    for (const path of otherPaths) await files.remove(`${CONTENT_DIRECTORY}/${path}`);
    return { createdAt, state, stagedPrefix: `${CONTENT_DIRECTORY}/${rootPrefix}` };
};

/** Deletes what `stageRestore` extracted. Never rejects. */
export const discardStagedRestore =
    () =>
    (dispatch, getState, { services: { files } }) =>
        files.remove(STAGING_DIRECTORY).catch(logError);

/**
 * Validates and extracts `file`, a `pickBackupFile` result, and changes no stored data.
 * Resolves to the { createdAt, state, stagedPrefix } that `applyRestore` takes, or rejects
 * with a BackupError. `onProgress` receives 0..1 during the extraction.
 */
export const stageRestore =
    (options) =>
    (dispatch, getState, { services, libraryMutex }) =>
        libraryMutex.runExclusive(async () => {
            try {
                return await extractBackup(services, options).catch(
                    rethrowAs("writeFailed")
                );
            } catch (error) {
                await dispatch(discardStagedRestore());
                throw error;
            }
        });
