import { format } from "date-fns/format";

import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { PICTURES_DIRECTORY, TEMPORARY_DIRECTORY } from "@/utils/paths";

import { releaseUnusedDirectory } from "../albums";
import { removeOrphanedFiles } from "../libraryTransaction";
import { rethrowAs } from "./BackupError";
import { MANIFEST_NAME } from "./archiveEntries";
import { assertFreeSpace } from "./freeSpace";
import { serializeManifest } from "./manifest";
import { takeSnapshot } from "./snapshot";

const createWorkDirectoryPath = (random) => `${TEMPORARY_DIRECTORY}/${random.createId()}`;

/** Writes the zip into `workDirectory`. Requires `libraryMutex`. */
const writeArchive =
    (workDirectory, onProgress) =>
    async (dispatch, getState, { services: { application, archive, clock, files } }) => {
        await dispatch(removeOrphanedFiles());
        await assertFreeSpace(files, await files.getSize(PICTURES_DIRECTORY));
        const { state, missingCount } = await dispatch(takeSnapshot());

        const date = new Date(clock.now());
        const manifestPath = `${workDirectory}/${MANIFEST_NAME}`;
        const appVersion = application.getVersion();
        await files.writeText(
            manifestPath,
            serializeManifest({ state, createdAt: date.toISOString(), appVersion })
        );

        const fileName = `wallturn-backup-${format(date, "yyyy-MM-dd")}.zip`;
        const zipPath = `${workDirectory}/${fileName}`;
        const hasPictures = selectTotalPictureCount(state) > 0;
        const sourcePaths = hasPictures
            ? [PICTURES_DIRECTORY, manifestPath]
            : [manifestPath];
        await archive.zip(sourcePaths, zipPath, onProgress);
        return { zipPath, fileName, missingCount };
    };

/**
 * Saves a backup into `directory`, a `pickDirectory` result. `onProgress` receives 0..1
 * while the zip is written. Resolves to { missingCount }; see `takeSnapshot`.
 */
export const saveBackup =
    ({ directory, onProgress }) =>
    (dispatch, getState, { services: { files, random }, libraryMutex }) =>
        libraryMutex.runExclusive(async () => {
            const workDirectory = createWorkDirectoryPath(random);
            try {
                const { zipPath, fileName, missingCount } = await dispatch(
                    writeArchive(workDirectory, onProgress)
                ).catch(rethrowAs("writeFailed"));
                await files
                    .copyToDirectory(zipPath, directory.uri, fileName)
                    .catch(rethrowAs("copyFailed"));
                return { missingCount };
            } finally {
                await files.remove(workDirectory).catch(logError);
                await dispatch(releaseUnusedDirectory(directory.uri));
            }
        });

/** Like `saveBackup`. The zip stays until the next launch, for the recipient to read. */
export const shareBackup =
    ({ onProgress }) =>
    async (
        dispatch,
        getState,
        { services: { files, random, sharing }, libraryMutex }
    ) => {
        const workDirectory = createWorkDirectoryPath(random);
        try {
            const { zipPath, missingCount } = await libraryMutex
                .runExclusive(() => dispatch(writeArchive(workDirectory, onProgress)))
                .catch(rethrowAs("writeFailed"));
            await sharing.shareFile(zipPath);
            return { missingCount };
        } catch (error) {
            await files.remove(workDirectory).catch(logError);
            throw error;
        }
    };
