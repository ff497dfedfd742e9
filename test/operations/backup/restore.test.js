import { delay, mapKeys } from "es-toolkit";
import fc from "fast-check";
import { strToU8 } from "fflate";

import { deleteAlbum, updateAlbum } from "@/operations/albums";
import { applyRestore } from "@/operations/backup/applyRestore";
import { discardStagedRestore, stageRestore } from "@/operations/backup/stageRestore";
import { importPhotos } from "@/operations/import/importPhotos";
import { rescanAlbum } from "@/operations/import/rescan";
import { resumeApp } from "@/operations/lifecycle";
import { saveMode } from "@/operations/modes";
import {
    removePictures,
    savePictureCrop,
    setPictureStarred
} from "@/operations/pictures";
import { chooseSource } from "@/operations/schedule";
import { showNextPicture } from "@/operations/wallpaper/manualChanges";
import { selectAllPictures } from "@/state/selectors/pictures";
import { INTERVALS_MIN } from "@/utils/intervals";
import { getNameError } from "@/utils/names";

import {
    createBackupFile,
    createTestLibrary,
    readLibrary,
    restoreBackupFile,
    startAppOnOtherDevice,
    transformEntries,
    transformManifestText
} from "../../support/backups";
import { createPhoto, createPhotos } from "../../support/photos";
import {
    addTestRule,
    configureScreen,
    followTestDirectory,
    getPictureIds
} from "../../support/scenarios";
import { decodeImage } from "../../support/skiaCodec";
import { addTestAlbum, createTestStore } from "../../support/testStore";

let sourceApp;
let backupFile;
let expectedLibrary;

beforeAll(async () => {
    sourceApp = await createTestLibrary();
    backupFile = await createBackupFile(sourceApp);
    expectedLibrary = await readLibrary(sourceApp);
});

const restoreOnOtherDevice = async (file = backupFile, options = {}) => {
    const app = await startAppOnOtherDevice(options);
    await restoreBackupFile(app, file);
    return app;
};

const getFollowedAlbum = ({ store }) =>
    store.getState().albums.find(({ source }) => source === "folder");

const getNamedPaths = ({ store }) =>
    selectAllPictures(store.getState())
        .map(({ localPath }) => localPath)
        .sort();

describe("a restore", () => {
    test("replaces an existing library", async () => {
        const app = await restoreOnOtherDevice(backupFile, { pictureCount: 2 });

        expect(await readLibrary(app)).toEqual(expectedLibrary);
    });

    test("deletes the old library's files", async () => {
        const app = await restoreOnOtherDevice(backupFile, { pictureCount: 2 });

        expect(app.services.files.getPaths("pictures")).toEqual(getNamedPaths(app));
    });

    test("can be repeated over its own result", async () => {
        const app = await restoreOnOtherDevice();

        await restoreBackupFile(app, backupFile);

        expect(await readLibrary(app)).toEqual(expectedLibrary);
    });

    test("works when the stored data is unreadable", async () => {
        const { services } = await startAppOnOtherDevice({ pictureCount: 2 });
        await services.storage.set({ albums: "{" });
        const app = await createTestStore({ services });
        expect(app.store.getState().session.hydration).toBe("failed");

        await restoreBackupFile(app, backupFile);

        const restartedApp = await createTestStore({ services });
        expect(await readLibrary(restartedApp)).toEqual(expectedLibrary);
    });

    test("renders the wallpaper for the new screen", async () => {
        const { services } = await restoreOnOtherDevice();

        const image = decodeImage(services.wallpaper.getDeviceState().home.bytes);

        expect(image).toMatchObject({ width: 40, height: 64 });
    });

    test("registers the alarm and the shortcuts", async () => {
        const { alarm, shortcuts } = sourceApp.services.wallpaper.getDeviceState();

        const { services } = await restoreOnOtherDevice();

        expect(services.wallpaper.getDeviceState()).toMatchObject({ alarm, shortcuts });
    });

    test("marks followed albums as having lost access", async () => {
        expect(getFollowedAlbum(await restoreOnOtherDevice()).accessLost).toBe(true);
    });

    test("adds no duplicates when the directory is reselected", async () => {
        const app = await restoreOnOtherDevice();
        const { directories } = app.services;
        const albumId = getFollowedAlbum(app).id;
        directories.addFiles("Moved", sourceApp.services.directories.getFiles("Camera"));

        const directory = directories.grantAccess("Moved");
        await app.store.dispatch(updateAlbum({ albumId, directory }));
        const result = await app.store.dispatch(rescanAlbum(albumId));

        expect(result).toMatchObject({ addedCount: 0, skippedCount: 0 });
    });

    test("releases the grants of the albums that it replaced", async () => {
        const emptyBackupFile = await createBackupFile(await startAppOnOtherDevice());
        const app = await createTestLibrary();

        await restoreBackupFile(app, emptyBackupFile);

        expect(app.services.directories.hasAccess("Camera")).toBe(false);
    });

    test("gives albums that can be deleted independently", async () => {
        const app = await restoreOnOtherDevice();

        await app.store.dispatch(deleteAlbum(getFollowedAlbum(app).id));

        expect(app.services.files.getPaths("pictures")).toEqual(getNamedPaths(app));
    });

    test("stops a running import from adding to the restored album", async () => {
        const app = await createTestLibrary();
        const file = await createBackupFile(app);
        const photos = app.services.pickers.cachePhotos(createPhotos(60));

        await Promise.all([
            app.store.dispatch(importPhotos({ albumId: app.albumId, photos })),
            restoreBackupFile(app, file)
        ]);

        expect(getPictureIds(app, app.albumId)).toHaveLength(3);
    });

    describe("with a scan that starts meanwhile", () => {
        // The scan finds two files that the old library lacks and the backup has.
        const restoreDuringScan = async () => {
            const app = await createTestLibrary();
            const { store, services } = app;
            const olderFile = await createBackupFile(app);
            services.directories.addFiles("Camera", createPhotos(2));
            await store.dispatch(resumeApp());
            const file = await createBackupFile(app);
            const savedLibrary = await readLibrary(app);
            await restoreBackupFile(app, olderFile);

            let scan;
            const { move } = services.files;
            jest.spyOn(services.files, "move").mockImplementationOnce(async (...args) => {
                scan = store.dispatch(resumeApp());
                await delay(0);
                return move(...args);
            });
            await restoreBackupFile(app, file);
            await scan;
            return { store, savedLibrary, library: await readLibrary(app) };
        };

        test("gives the backup's albums and pictures", async () => {
            const { savedLibrary, library } = await restoreDuringScan();

            expect(library.albums).toEqual(savedLibrary.albums);
            expect(library.pictures).toEqual(savedLibrary.pictures);
        });

        test("reports no cancelled import", async () => {
            const { store } = await restoreDuringScan();

            expect(store.getState().session.importResults).toEqual({});
        });
    });
});

describe("two restores in a row", () => {
    const stageFile = async ({ store, services }, file) => {
        services.pickers.queueBackupFile(file);
        return store.dispatch(
            stageRestore({ file: await services.pickers.pickBackupFile() })
        );
    };

    test("the first cannot be applied with the files of the second", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        const { albumId, store } = app;
        const stagedBackup = await stageFile(app, await createBackupFile(app));
        const pictureIds = getPictureIds(app, albumId).slice(1);
        await store.dispatch(removePictures({ albumId, pictureIds }));
        const currentLibrary = await readLibrary(app);
        await stageFile(app, await createBackupFile(app));

        await expect(store.dispatch(applyRestore(stagedBackup))).rejects.toThrow();

        expect(await readLibrary(app)).toEqual(currentLibrary);
    });

    test("a slow discard of the first leaves the files of the second", async () => {
        const app = await startAppOnOtherDevice();
        const { files } = app.services;
        const { remove } = files;
        await stageFile(app, backupFile);
        jest.spyOn(files, "remove").mockImplementationOnce(async (path) => {
            await delay(0);
            return remove(path);
        });

        const [stagedBackup] = await Promise.all([
            stageFile(app, backupFile),
            app.store.dispatch(discardStagedRestore())
        ]);
        await app.store.dispatch(applyRestore(stagedBackup));

        expect((await readLibrary(app)).pictures).toEqual(expectedLibrary.pictures);
    });
});

describe("a repacked backup", () => {
    const renameEntries = (getPath) =>
        transformEntries(backupFile, (entries) =>
            mapKeys(entries, (_bytes, path) => getPath(path))
        );

    test.each([
        ["under another name", () => ({ ...backupFile, name: "attachment (1).bin" })],
        [
            "inside wrapping directories",
            () => renameEntries((path) => `My files/old/${path}`)
        ],
        [
            "with backslashes",
            () => renameEntries((path) => `old/${path}`.replaceAll("/", "\\"))
        ],
        [
            "with a byte order mark",
            () => transformManifestText(backupFile, (text) => `\uFEFF${text}`)
        ]
    ])("restores the same %s", async (_description, createFile) => {
        const app = await restoreOnOtherDevice(createFile());

        expect(await readLibrary(app)).toEqual(expectedLibrary);
    });

    test("leaves a file manager's extra files out of the library", async () => {
        const file = transformEntries(backupFile, (entries) => ({
            ...entries,
            [`${sourceApp.albumId}/.DS_Store`]: strToU8("index"),
            "__MACOSX/._manifest.json": strToU8("attributes")
        }));

        const app = await restoreOnOtherDevice(file);

        expect(app.services.files.getPaths("pictures")).toEqual(getNamedPaths(app));
    });
});

describe("a round trip", () => {
    test("keeps a picture from a deeply nested directory", async () => {
        const app = await createTestStore();
        const name = `${"directory/".repeat(300)}a.jpg`;
        const albumId = await followTestDirectory(app, [createPhoto({ name })]);
        const otherApp = await startAppOnOtherDevice();

        await restoreBackupFile(otherApp, await createBackupFile(app));

        expect(getPictureIds(otherApp, albumId)).toHaveLength(1);
    });

    test.each([
        "👨‍👩‍👧 Family 🏖️",
        "رحلات الصيف",
        "שלום \u202Eabc",
        `"It's" \\ fine`,
        "../../etc",
        "__proto__"
    ])("keeps the album name %s", async (name) => {
        const file = await createBackupFile(
            await createTestStore({ name, pictureCount: 1 })
        );

        const { store } = await restoreOnOtherDevice(file);

        expect(store.getState().albums[0].name).toBe(name);
    });

    const screen = fc.constantFrom("home", "lock");
    const name = fc
        .string({ unit: "grapheme", minLength: 1, maxLength: 10 })
        .filter((text) => getNameError(text) === null);
    const time = fc.constantFrom("00:00", "06:30", "12:00", "22:15");
    const offset = fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100);
    const crop = fc.record({
        fit: fc.constantFrom("fill", "blurFit"),
        scale: fc.double({ min: 1, max: 5, noNaN: true }),
        offsetX: offset,
        offsetY: offset
    });
    const picture = fc.record({
        starred: fc.boolean(),
        isRemoved: fc.boolean(),
        screen,
        crop: fc.option(crop)
    });
    const album = fc.record({
        name,
        order: fc.constantFrom("shuffle", "sequential"),
        pictures: fc.array(picture, { maxLength: 4 }),
        screens: fc.subarray(["home", "lock"]),
        rule: fc.option(
            fc.record({
                screen,
                start: time,
                end: time,
                weekdays: fc.integer({ min: 1, max: 127 })
            })
        ),
        modeName: fc.option(name)
    });
    const library = fc.record({
        albums: fc.array(album, { maxLength: 3 }),
        lockChanges: fc.record({
            mirrorHome: fc.boolean(),
            paused: fc.boolean(),
            darken: fc.nat(80),
            intervalMin: fc.constantFrom(...INTERVALS_MIN)
        })
    });

    const addGeneratedAlbum = async (
        app,
        { pictures, screens, rule, modeName, ...fields }
    ) => {
        const { dispatch } = app.store;
        const albumId = await addTestAlbum(app, {
            ...fields,
            pictureCount: pictures.length
        });
        await dispatch(chooseSource({ screens, albumId }));
        await dispatch(showNextPicture("home"));
        for (const [index, pictureId] of getPictureIds(app, albumId).entries()) {
            const { starred, screen, crop, isRemoved } = pictures[index];
            await dispatch(setPictureStarred({ pictureId, starred }));
            await dispatch(savePictureCrop({ pictureId, screen, crop }));
            if (isRemoved) {
                await dispatch(removePictures({ albumId, pictureIds: [pictureId] }));
            }
        }
        if (rule) await addTestRule(app, { ...rule, albumId });
        if (modeName) await dispatch(saveMode({ name: modeName, homeAlbumId: albumId }));
    };

    test("keeps a generated library, also after a restart", () =>
        fc.assert(
            fc.asyncProperty(library, async ({ albums, lockChanges }) => {
                const app = await createTestStore();
                for (const album of albums) await addGeneratedAlbum(app, album);
                await configureScreen(app, lockChanges, "lock");

                const { services } = await restoreOnOtherDevice(
                    await createBackupFile(app)
                );

                const restartedApp = await createTestStore({ services });
                expect(await readLibrary(restartedApp)).toEqual(await readLibrary(app));
            }),
            { seed: 12, numRuns: 25 }
        ));
});
