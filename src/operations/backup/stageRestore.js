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

// Whatever the zip's index and manifest can show is checked before any picture is extracted.
const extractBackup = async ({ archive, files, random }, { file, onProgress }) => {
    // Unique, so that an earlier staged restore can never apply this one's files.
    const workDirectory = `${STAGING_DIRECTORY}/${random.createId()}`;
    const zipPath = `${workDirectory}/backup.zip`;
    const manifestDirectory = `${workDirectory}/manifest`;
    const contentDirectory = `${workDirectory}/content`;

    await files.remove(STAGING_DIRECTORY);
    // The zip library reads only the app's own files, so a copy and its content coexist.
    await assertFreeSpace(files, 2 * file.size);
    await files.copyFromUri(file.uri, zipPath).catch(rethrowAs("unreadableFile"));

    const entries = await archive.listFiles(zipPath).catch(rethrowAs("invalidArchive"));
    const manifestEntry = findManifestEntry(entries);
    await assertFreeSpace(
        files,
        sumBy(entries, ({ size }) => size)
    );

    await archive
        .unzipEntry(zipPath, manifestDirectory, manifestEntry.path)
        .catch(rethrowAs("damagedArchive"));
    const manifestPath = normalizePath(manifestEntry.path);
    const { createdAt, state } = parseManifest(
        await files.readText(`${manifestDirectory}/${manifestPath}`)
    );
    const rootPrefix = manifestPath.slice(0, -MANIFEST_NAME.length);
    const pictures = selectAllPictures(state);
    const otherPaths = matchPictureEntries({ entries, pictures, rootPrefix });

    await archive
        .unzip(zipPath, contentDirectory, onProgress)
        .catch(rethrowAs("damagedArchive"));
    await files.remove(zipPath);
    for (const path of otherPaths) await files.remove(`${contentDirectory}/${path}`);
    return { createdAt, state, stagedPrefix: `${contentDirectory}/${rootPrefix}` };
};

/**
 * Deletes what `stageRestore` extracted. That can take minutes, and `libraryMutex` keeps
 * it from deleting the files of the next restore. Never rejects.
 */
export const discardStagedRestore =
    () =>
    (dispatch, getState, { services: { files }, libraryMutex }) =>
        libraryMutex.runExclusive(() => files.remove(STAGING_DIRECTORY)).catch(logError);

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
                await services.files.remove(STAGING_DIRECTORY).catch(logError);
                throw error;
            }
        });
