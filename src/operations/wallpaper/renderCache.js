import { renderWallpaper } from "@/rendering/renderWallpaper";
import { selectRenderOptions, selectRenderedPath } from "@/state/selectors/rendering";
import { RENDERED_DIRECTORY } from "@/utils/paths";

import { WallpaperError } from "./WallpaperError";

// The thunks here require `wallpaperMutex`.

const PARTIAL_PATH = `${RENDERED_DIRECTORY}/partial`;

const renderPicture = async (files, picture, options) => {
    try {
        const pictureBytes = await files.readBytes(picture.localPath);
        return renderWallpaper({ pictureBytes, ...options });
    } catch (cause) {
        throw new WallpaperError("unreadable", cause);
    }
};

// A file gets its cache name only when complete, so a kill cannot leave a broken entry.
const writeCacheFile = async (files, path, bytes) => {
    try {
        await files.writeBytes(PARTIAL_PATH, bytes);
        await files.move(PARTIAL_PATH, path);
    } catch (cause) {
        throw new WallpaperError("writeFailed", cause);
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
        await writeCacheFile(files, path, await renderPicture(files, picture, options));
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
        for (const { name } of await files.list(RENDERED_DIRECTORY)) {
            const path = `${RENDERED_DIRECTORY}/${name}`;
            if (!keptPaths.has(path)) await files.remove(path);
        }
    };
