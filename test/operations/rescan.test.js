import { delay, range } from "es-toolkit";

import { deleteAlbum, updateAlbum } from "@/operations/albums";
import { rescanAlbum } from "@/operations/import/rescan";
import { cancelImport } from "@/operations/import/runImport";
import { resumeApp } from "@/operations/lifecycle";
import { removePictures } from "@/operations/pictures";
import { selectAlbum } from "@/state/selectors/albums";
import { selectAlbumPictures } from "@/state/selectors/pictures";

import { createFakeServices } from "../support/fakeServices";
import { createKillableServices } from "../support/faults";
import { createPhoto, createPhotos, createTruncatedPhoto } from "../support/photos";
import { followTestDirectory, getPictureIds } from "../support/scenarios";
import { createTestStore, startBackgroundStore } from "../support/testStore";

const createApp = async (files, options) => {
    const app = await createTestStore();
    const albumId = await followTestDirectory(app, files, options);
    const { store, services } = app;
    return {
        ...app,
        albumId,
        getAlbum: () => selectAlbum(store.getState(), albumId),
        getSourceKeys: () =>
            selectAlbumPictures(store.getState(), albumId).map(
                ({ sourceKey }) => sourceKey
            ),
        runJob: (event) => services.wallpaper.fireTrigger("periodic", event),
        /** Runs `callback` before the decode with the given 1-based number. */
        beforeDecode: (decodeNumber, callback) => {
            const { decode } = services.images;
            let decodeCount = 0;
            services.images.decode = (...args) => {
                decodeCount += 1;
                if (decodeCount === decodeNumber) callback();
                return decode(...args);
            };
        }
    };
};

const createNamedPhotos = (...names) => names.map((name) => createPhoto({ name }));

const waitUntil = async (isDone) => {
    while (!isDone()) await delay(0);
};

describe("scanning", () => {
    test("includes subdirectories and ignores names that start with a dot", async () => {
        const app = await createApp(
            createNamedPhotos(
                "a.JPG",
                "trip/b.jpeg",
                ".trashed-1-c.jpg",
                ".thumbnails/d.jpg"
            )
        );

        expect(app.getSourceKeys()).toEqual(["a.JPG", "trip/b.jpeg"]);
    });

    test("adds the oldest file first, then by name", async () => {
        const [first, second, third] = createNamedPhotos("z.jpg", "a.jpg", "b.jpg");

        const app = await createApp([
            { ...third, modifiedAt: 2000 },
            { ...second, modifiedAt: 2000 },
            { ...first, modifiedAt: 1000 }
        ]);

        expect(app.getSourceKeys()).toEqual(["z.jpg", "a.jpg", "b.jpg"]);
    });

    test("keeps counting unsupported and corrupt files as skipped", async () => {
        const app = await createApp([
            ...createNamedPhotos("a.jpg", "clip.mp4"),
            createTruncatedPhoto()
        ]);

        await app.runJob();

        expect(app.getAlbum().skippedCount).toBe(2);
    });

    test("a change job adds a new file and keeps the copy of a vanished one", async () => {
        const app = await createApp(createNamedPhotos("a.jpg"));
        app.services.directories.removeFile("Camera", "a.jpg");
        app.services.directories.addFiles("Camera", createNamedPhotos("b.jpg"));

        await app.runJob();

        expect(app.getSourceKeys()).toEqual(["a.jpg", "b.jpg"]);
    });

    test("a failed file is retried once it changes", async () => {
        const app = await createApp([{ ...createTruncatedPhoto(), name: "a.jpg" }]);
        app.services.directories.addFiles("Camera", createNamedPhotos("a.jpg"));

        await app.runJob();

        expect(app.getSourceKeys()).toEqual(["a.jpg"]);
    });

    test("a removed picture does not return, and its original stays", async () => {
        const app = await createApp(createNamedPhotos("a.jpg", "b.jpg"));
        const { albumId, store, services } = app;
        await store.dispatch(
            removePictures({
                albumId,
                pictureIds: getPictureIds(app, albumId).slice(0, 1)
            })
        );

        await store.dispatch(rescanAlbum(albumId));

        expect(app.getSourceKeys()).toEqual(["b.jpg"]);
        expect(services.directories.getFiles("Camera")).toHaveLength(2);
    });

    test("a rescan with nothing new decodes no file and writes nothing", async () => {
        const { services, runJob } = await createApp([
            ...createPhotos(3),
            createTruncatedPhoto()
        ]);
        services.images.clearCalls();
        services.storage.clearCalls();

        await runJob();

        expect([
            ...services.images.getCalls("decode"),
            ...services.storage.getCalls("set")
        ]).toEqual([]);
    });
});

describe("access", () => {
    test("a revoked grant marks the album and keeps its pictures", async () => {
        const app = await createApp(createNamedPhotos("a.jpg"));
        app.services.directories.revokeAccess("Camera");

        await app.runJob();

        expect([app.getAlbum().accessLost, app.getSourceKeys()]).toEqual([
            true,
            ["a.jpg"]
        ]);
    });

    test("the mark clears when access returns", async () => {
        const app = await createApp(createPhotos(1));
        app.services.directories.revokeAccess("Camera");
        await app.runJob();
        app.services.directories.grantAccess("Camera");

        await app.store.dispatch(resumeApp());

        expect(app.getAlbum().accessLost).toBe(false);
    });

    test("reselecting the directory under another URI adds no duplicates", async () => {
        const photos = createNamedPhotos("a.jpg", "trip/b.jpg");
        const { store, services, albumId, getSourceKeys } = await createApp(photos);
        services.directories.addFiles("Moved", photos);

        await store.dispatch(
            updateAlbum({ albumId, directory: services.directories.grantAccess("Moved") })
        );
        await store.dispatch(rescanAlbum(albumId));

        expect(getSourceKeys()).toEqual(["a.jpg", "trip/b.jpg"]);
    });

    test("deleting the album releases the grant", async () => {
        const { store, services, albumId } = await createApp(createPhotos(1));

        await store.dispatch(deleteAlbum(albumId));

        expect(services.directories.hasAccess("Camera")).toBe(false);
    });
});

describe("interruptions", () => {
    test("a cancelled import stays paused until the user rescans", async () => {
        const app = await createApp(createPhotos(4), { isScanned: false });
        app.beforeDecode(1, () => app.store.dispatch(cancelImport(app.albumId)));
        await app.store.dispatch(rescanAlbum(app.albumId));

        await app.runJob();
        const pausedCount = app.getSourceKeys().length;
        await app.store.dispatch(rescanAlbum(app.albumId));

        expect([pausedCount, app.getSourceKeys().length]).toEqual([1, 4]);
    });

    test("a background import stops near its deadline and the next job continues", async () => {
        const app = await createApp(createPhotos(4), { isScanned: false });
        const { clock } = app.services;
        app.beforeDecode(1, () => clock.advance(18000));

        await app.runJob({ deadline: clock.now() + 20000 });
        const firstJobCount = app.getSourceKeys().length;
        await app.runJob();

        expect([firstJobCount, app.getSourceKeys().length]).toEqual([1, 4]);
    });

    test("a background scan stops listing directories near its deadline", async () => {
        const photos = createNamedPhotos(...range(30).map((index) => `${index}/a.jpg`));
        const app = await createApp(photos, { isScanned: false });
        const { clock, directories } = app.services;
        const { list } = directories;
        directories.list = (...args) => {
            clock.advance(1000);
            return list(...args);
        };
        const deadline = clock.now() + 20000;

        await app.runJob({ deadline });

        expect(clock.now()).toBeLessThan(deadline);
    });

    test("an import cancelled during another album's scan stays paused", async () => {
        const app = await createApp(createPhotos(4), { isScanned: false });
        const { store, services } = app;
        const laterId = await followTestDirectory(app, [], { isScanned: false });
        services.directories.pauseCalls("list");
        const job = app.runJob();
        await waitUntil(() => services.directories.getCalls("list").length > 0);
        const laterScan = store.dispatch(rescanAlbum(laterId));
        await waitUntil(() => services.directories.getCalls("list").length > 1);

        store.dispatch(cancelImport(laterId));
        services.directories.resumeCalls();
        await Promise.all([job, laterScan]);

        expect(getPictureIds(app, laterId)).toEqual([]);
    });

    test("killed background imports leave the files of at most one batch", async () => {
        const { services } = await createApp(createPhotos(5), { isScanned: false });

        for (let killCount = 0; killCount < 3; killCount += 1) {
            const killable = createKillableServices(
                services,
                (callName) => callName === "storage.set"
            );
            startBackgroundStore(killable.services);
            services.wallpaper.fireTrigger("periodic");
            await killable.killed;
        }

        expect(services.files.getPaths("pictures")).toHaveLength(5);
    });

    test("deleting the album during its import leaves no file", async () => {
        const app = await createApp(createPhotos(30), { isScanned: false });
        let deletion;
        app.beforeDecode(5, () => {
            deletion = app.store.dispatch(deleteAlbum(app.albumId));
        });

        await app.store.dispatch(rescanAlbum(app.albumId));
        await deletion;

        expect(app.services.files.getPaths()).toEqual([]);
    });

    test("an import of 3,000 files that is killed at 1,200 resumes to exactly 3,000", async () => {
        const services = createFakeServices();
        const { bytes } = createPhoto({ width: 8, height: 8 });
        const files = range(3000).map((index) => ({ name: `${index}.jpg`, bytes }));
        let saveCount = 0;
        const killable = createKillableServices(
            services,
            (callName) => callName === "images.save" && (saveCount += 1) === 1200
        );
        const killedApp = await createTestStore({ services: killable.services });
        const albumId = await followTestDirectory(killedApp, files, { isScanned: false });
        killedApp.store.dispatch(rescanAlbum(albumId));
        await killable.killed;

        const { store } = await createTestStore({ services });

        const sourceKeys = selectAlbumPictures(store.getState(), albumId).map(
            ({ sourceKey }) => sourceKey
        );
        expect(sourceKeys.sort()).toEqual(files.map(({ name }) => name).sort());
        expect(services.files.getPaths()).toHaveLength(3000);
    });
});
