import { renderWallpaper } from "@/rendering/renderWallpaper";
import { selectRenderOptions, selectRenderedPath } from "@/state/selectors/rendering";
import { listPaths, writeFileAtomically } from "@/utils/files";
import { RENDERED_DIRECTORY } from "@/utils/paths";

import { WallpaperError } from "./WallpaperError";

// The thunks here require `wallpaperMutex`.

const renderPicture = async (files, picture, options) => {
    try {
        const pictureBytes = await files.readBytes(picture.localPath);
        return renderWallpaper({ pictureBytes, ...options });
    } catch (cause) {
        throw new WallpaperError("unreadable", cause);
    }
};

/** Resolves to the path of `picture` as `screen` shows it, rendering on a cache miss. */
export const ensureRenderedFile =
    (picture, screen) =>
    async (dispatch, getState, { services: { files } }) => {
        const state = getState();
        const path = selectRenderedPath(state, picture, screen);
        if (await files.exists(path)) return path;
        const options = selectRenderOptions(state, picture, screen);
        const bytes = await renderPicture(files, picture, options);
        await writeFileAtomically(files, path, bytes).catch((cause) => {
            throw new WallpaperError("writeFailed", cause);
        });
        return path;
    };

/** Deletes every rendered file but the current wallpapers and `retainedPaths`. */
export const pruneRenderedFiles =
    (retainedPaths) =>
    async (dispatch, getState, { services: { files } }) => {
        const { home, lock } = getState().rotation;
        const keptPaths = new Set([
            home.renderedPath,
            lock.renderedPath,
            ...retainedPaths
        ]);
        for (const path of await listPaths(files, RENDERED_DIRECTORY)) {
            if (!keptPaths.has(path)) await files.remove(path);
        }
    };
