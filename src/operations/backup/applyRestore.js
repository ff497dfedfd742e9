import { mapValues } from "es-toolkit";

import { selectAlbums } from "@/state/selectors/albums";
import { selectAllPictures } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { listPaths } from "@/utils/files";
import {
    PICTURES_DIRECTORY,
    getParentDirectory,
    getPictureDirectories
} from "@/utils/paths";

import { releaseUnusedDirectory } from "../albums";
import { runLibraryTransaction } from "../libraryTransaction";
import { runChangeJob } from "../wallpaper/changeJob";
import { rethrowAs } from "./BackupError";
import { getArchivePath } from "./archiveEntries";
import { discardStagedRestore } from "./stageRestore";

/** Drops what held only on the old phone: paths, directory grants and rendered files. */
const adaptState = (state, newDirectories) => {
    const relocatePicture = (picture) => {
        const directory = getParentDirectory(picture.localPath);
        const localPath = picture.localPath.replace(
            directory,
            newDirectories.get(directory)
        );
        return { ...picture, localPath };
    };
    return {
        ...state,
        albums: state.albums.map((album) => ({
            ...album,
            accessLost: album.source === "folder"
        })),
        pictures: mapValues(state.pictures, (chunks) =>
            chunks.map((chunk) => chunk.map(relocatePicture))
        ),
        rotation: mapValues(state.rotation, (rotation) => ({
            ...rotation,
            renderedPath: null,
            errorCode: null
        }))
    };
};

// The new files go beside the old ones, so one storage write decides which library exists.
const replaceLibrary =
    ({ state, stagedPrefix }, obsoletePaths) =>
    async (
        dispatch,
        getState,
        { services: { files, random }, persistence, wallpaperMutex }
    ) => {
        const oldDirectories = await listPaths(files, PICTURES_DIRECTORY);
        const newDirectories = new Map();
        for (const directory of getPictureDirectories(selectAllPictures(state))) {
            const newDirectory = `${PICTURES_DIRECTORY}/${random.createId()}`;
            await files.move(stagedPrefix + getArchivePath(directory), newDirectory);
            newDirectories.set(directory, newDirectory);
        }
        const newState = adaptState(state, newDirectories);
        await wallpaperMutex.runExclusive(() => persistence.replace(newState));
        obsoletePaths.push(...oldDirectories);
    };

/**
 * Replaces all data with a `stageRestore` result and resumes rotation. It also works when
 * the stored data is unreadable. If it rejects, the old data is whole.
 */
export const applyRestore = (stagedBackup) => async (dispatch, getState) => {
    const oldAlbums = selectAlbums(getState());
    await dispatch(
        runLibraryTransaction((obsoletePaths) =>
            dispatch(replaceLibrary(stagedBackup, obsoletePaths))
        )
    )
        .catch(rethrowAs("writeFailed"))
        .finally(() => dispatch(discardStagedRestore()));

    for (const { folderUri } of oldAlbums) {
        await dispatch(releaseUnusedDirectory(folderUri));
    }
    await dispatch(runChangeJob()).catch(logError);
};
