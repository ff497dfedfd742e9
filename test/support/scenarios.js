import { createAlbum } from "@/operations/albums";
import { rescanAlbum } from "@/operations/import/rescan";
import { saveMode } from "@/operations/modes";
import { updateScreen } from "@/operations/schedule";
import { saveTimeRule } from "@/operations/timeRules";
import { EVERY_DAY } from "@/rotation/timeRules";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { selectCurrentPicture } from "@/state/selectors/rotation";

// Steps that several operation tests share. `app` is a `createTestStore` result.

export const getCurrentPicture = ({ store }, screen = "home") =>
    selectCurrentPicture(store.getState(), screen);

export const getPictureIds = ({ store }, albumId) =>
    selectAlbumPictures(store.getState(), albumId).map(({ id }) => id);

export const countWallpaperCalls = ({ services }) =>
    services.wallpaper.getCalls("setWallpaper").length;

export const configureScreen = ({ store }, changes, screen = "home") =>
    store.dispatch(updateScreen({ screen, changes }));

export const addTestRule = ({ store }, rule) =>
    store.dispatch(saveTimeRule({ screen: "home", weekdays: EVERY_DAY, ...rule }));

export const enableDeviceMode = ({ store }, kind, homeAlbumId) => {
    const { id } = store.getState().modes.find((mode) => mode.kind === kind);
    return store.dispatch(saveMode({ id, enabled: true, homeAlbumId }));
};

/** Puts `files` into the directory "Camera", follows it, and returns the album's id. */
export const followTestDirectory = async (
    { store, services },
    files,
    { name = "Camera", isScanned = true } = {}
) => {
    services.directories.addFiles("Camera", files);
    const directory = services.directories.grantAccess("Camera");
    const albumId = await store.dispatch(createAlbum({ name, directory }));
    if (isScanned) await store.dispatch(rescanAlbum(albumId));
    return albumId;
};
