import { mapValues, omit } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { applyRestore } from "@/operations/backup/applyRestore";
import { shareBackup } from "@/operations/backup/createBackup";
import { stageRestore } from "@/operations/backup/stageRestore";
import { saveMode } from "@/operations/modes";
import { savePictureCrop, setPictureStarred } from "@/operations/pictures";
import { selectStoredState } from "@/state/records";

import { createFakeServices } from "./fakeServices";
import { createPhotos } from "./photos";
import { addTestRule, followTestDirectory, getPictureIds } from "./scenarios";
import { createTestStore } from "./testStore";

// `app` is a `createTestStore` result, and a backup file is { name, bytes }.

export const TEST_CROP = { fit: "fill", scale: 2, offsetX: -0.5, offsetY: 0.25 };

/** Starts an app with two albums, one followed, and a star, a crop, a rule and a mode. */
export const createTestLibrary = async (services) => {
    const app = await createTestStore({ services, name: "Travels", pictureCount: 3 });
    const { store, albumId } = app;
    const [firstId, secondId] = getPictureIds(app, albumId);
    const followedId = await followTestDirectory(app, createPhotos(2));
    await store.dispatch(setPictureStarred({ pictureId: firstId, starred: true }));
    await store.dispatch(
        savePictureCrop({ pictureId: secondId, screen: "lock", crop: TEST_CROP })
    );
    await addTestRule(app, { albumId: followedId, start: "22:00", end: "06:00" });
    await store.dispatch(saveMode({ name: "Holiday", lockAlbumId: albumId }));
    return app;
};

/** Starts an app on a device with other ids, screen size and document directory. */
export const startAppOnOtherDevice = (options) =>
    createTestStore({
        services: createFakeServices({
            seed: 2,
            screenSize: { width: 40, height: 64 },
            documentUri: "file:///data/user/10/files/"
        }),
        ...options
    });

export const createBackupFile = async ({ store, services }) => {
    await store.dispatch(shareBackup({}));
    return services.sharing.getSharedFiles().at(-1);
};

export const restoreBackupFile = async ({ store, services }, backupFile) => {
    services.pickers.queueBackupFile(backupFile);
    const file = await services.pickers.pickBackupFile();
    await store.dispatch(applyRestore(await store.dispatch(stageRestore({ file }))));
};

/** Returns a zip of `transform(entries)`, where `entries` maps a path to its bytes. */
export const transformEntries = ({ name, bytes }, transform) => ({
    name,
    bytes: zipSync(transform(unzipSync(bytes)), { level: 0 })
});

export const transformManifestText = (backupFile, transform) =>
    transformEntries(backupFile, (entries) => ({
        ...entries,
        "manifest.json": strToU8(transform(strFromU8(entries["manifest.json"])))
    }));

/** Returns the backup after `mutate(manifest)` has changed its parsed manifest. */
export const mutateManifest = (backupFile, mutate) =>
    transformManifestText(backupFile, (text) => {
        const manifest = JSON.parse(text);
        mutate(manifest);
        return JSON.stringify(manifest);
    });

/**
 * Returns the stored state with each picture's checksum in place of its path, and without
 * the fields that depend on the phone. Rejects when a picture's file is missing.
 */
export const readLibrary = async ({ store, services: { files } }) => {
    const state = selectStoredState(store.getState());
    const readPicture = async ({ localPath, ...picture }) => ({
        ...picture,
        checksum: await files.getChecksum(files.getUri(localPath))
    });
    return {
        ...state,
        albums: state.albums.map((album) => omit(album, ["accessLost"])),
        pictures: await Promise.all(
            Object.values(state.pictures).flat(2).map(readPicture)
        ),
        rotation: mapValues(state.rotation, (rotation) =>
            omit(rotation, ["renderedPath"])
        )
    };
};
