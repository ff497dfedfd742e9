import { updateAlbum } from "@/operations/albums";
import { importPhotos } from "@/operations/import/importPhotos";
import { cancelImport } from "@/operations/import/runImport";
import { chooseSource } from "@/operations/schedule";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { STORAGE_RESERVE_BYTES } from "@/utils/limits";

import { createPhoto, createPhotos, createTruncatedPhoto } from "../support/photos";
import { getCurrentPicture } from "../support/scenarios";
import { addTestAlbum, createTestStore } from "../support/testStore";

jest.mock("@/utils/limits", () => ({
    ...jest.requireActual("@/utils/limits"),
    MAX_PICTURE_COUNT: 40
}));

const createApp = async () => {
    const app = await createTestStore();
    const { store, services } = app;
    const albumId = await addTestAlbum(app);
    return {
        ...app,
        albumId,
        addPhotos: (photos) =>
            store.dispatch(
                importPhotos({ albumId, photos: services.pickers.cachePhotos(photos) })
            ),
        getPictures: () => selectAlbumPictures(store.getState(), albumId),
        /** Calls `callback` when `processedCount` files are done. */
        onProgress: (processedCount, callback) => {
            const unsubscribe = store.subscribe(() => {
                if (
                    store.getState().session.imports[albumId]?.processedCount !==
                    processedCount
                ) {
                    return;
                }
                unsubscribe();
                callback();
            });
        }
    };
};

const expectNoStrayFile = ({ services, getPictures }) =>
    expect(services.files.getPaths()).toEqual(
        getPictures()
            .map(({ localPath }) => localPath)
            .sort()
    );

test("corrupt, empty and non-image files are skipped and the rest import", async () => {
    const app = await createApp();

    const result = await app.addPhotos([
        createTruncatedPhoto(),
        createPhoto(),
        { name: "empty.jpg", bytes: new Uint8Array() },
        { name: "notes.jpg", bytes: new TextEncoder().encode("not an image") },
        createPhoto({ format: "png", name: "SHOT.PNG" })
    ]);

    expect(result).toEqual({
        addedCount: 2,
        duplicateCount: 0,
        skippedCount: 3,
        stopReason: null
    });
});

test("the same content is a duplicate under any name", async () => {
    const app = await createApp();
    const photo = createPhoto();
    await app.addPhotos([photo]);

    const result = await app.addPhotos([
        { ...photo, name: "copy.jpg" },
        createPhoto({ name: photo.name })
    ]);

    expect(result).toMatchObject({ addedCount: 1, duplicateCount: 1 });
});

test("addedAt increases strictly in picker order across batches", async () => {
    const app = await createApp();
    const photos = Array.from({ length: 30 }, (_, index) =>
        createPhoto({ width: 20 + index })
    );

    await app.addPhotos(photos);

    const times = app.getPictures().map(({ addedAt }) => addedAt);
    expect(times).toEqual([...new Set(times)].sort());
    expect(app.getPictures().map(({ width }) => width)).toEqual(
        photos.map((_, index) => 20 + index)
    );
});

// The screen is 54 x 120.
test.each([
    [1200, 900, 240, 180],
    [3000, 400, 900, 120],
    [30, 20, 30, 20]
])(
    "a %i x %i photo is stored at %i x %i",
    async (width, height, expectedWidth, expectedHeight) => {
        const app = await createApp();

        await app.addPhotos([createPhoto({ width, height })]);

        expect(app.getPictures()).toMatchObject([
            { width: expectedWidth, height: expectedHeight }
        ]);
    }
);

test("a file's name never becomes part of a path", async () => {
    const app = await createApp();

    await app.addPhotos([createPhoto({ name: "secret name.jpg" })]);

    const [{ id, localPath }] = app.getPictures();
    expect(localPath).toBe(`pictures/${app.albumId}/${id}.jpg`);
});

test("Cancel keeps the pictures added so far", async () => {
    const app = await createApp();
    app.onProgress(2, () => app.store.dispatch(cancelImport(app.albumId)));

    const result = await app.addPhotos(createPhotos(5));

    expect(result).toMatchObject({ addedCount: 2, stopReason: "cancelled" });
    expectNoStrayFile(app);
});

test.each([
    ["its name", { name: "Renamed" }],
    ["its order", { order: "sequential" }],
    ["its unchanged source", { directory: null }]
])("saving the album with %s lets the import finish", async (description, changes) => {
    const app = await createApp();
    app.onProgress(2, () =>
        app.store.dispatch(updateAlbum({ albumId: app.albumId, ...changes }))
    );

    const result = await app.addPhotos(createPhotos(5));

    expect(result).toMatchObject({ addedCount: 5, stopReason: null });
});

test("the import stops at the storage reserve", async () => {
    const app = await createApp();
    app.onProgress(2, () => app.services.files.setFreeBytes(STORAGE_RESERVE_BYTES - 1));

    const result = await app.addPhotos(createPhotos(5));

    expect(result).toMatchObject({
        addedCount: 2,
        skippedCount: 0,
        stopReason: "storageFull"
    });
});

test("a disk that fills during a write leaves no partial file", async () => {
    const app = await createApp();
    app.onProgress(0, () => app.services.files.setFreeBytes(10));
    jest.spyOn(app.services.files, "getFreeBytes").mockResolvedValueOnce(
        2 * STORAGE_RESERVE_BYTES
    );

    const result = await app.addPhotos(createPhotos(2));

    expect(result.stopReason).toBe("storageFull");
    expectNoStrayFile(app);
});

test("a failed save reports it and removes the batch's files", async () => {
    const app = await createApp();
    app.services.storage.rejectNextCall(new Error("SQLITE_IOERR"));

    const result = await app.addPhotos(createPhotos(2));

    expect(result).toMatchObject({ addedCount: 0, stopReason: "saveFailed" });
    expectNoStrayFile(app);
});

test("the import stops at the library's limit", async () => {
    const app = await createApp();

    const result = await app.addPhotos(createPhotos(42));

    expect(result).toMatchObject({ addedCount: 40, stopReason: "libraryFull" });
});

test("the picker's copies and the decoded images are released", async () => {
    const app = await createApp();

    await app.addPhotos([createPhoto(), createTruncatedPhoto()]);

    expect(app.services.pickers.getCachedPhotoCount()).toBe(0);
    expect(app.services.images.getOpenImageCount()).toBe(0);
});

test("an assigned album is shown as soon as it has a picture", async () => {
    const app = await createApp();
    await app.store.dispatch(chooseSource({ screens: ["home"], albumId: app.albumId }));

    await app.addPhotos(createPhotos(1));

    expect(getCurrentPicture(app)).toEqual(app.getPictures()[0]);
});
