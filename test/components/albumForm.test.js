import { screen } from "@testing-library/react-native";

import { saveTimeRule } from "@/operations/timeRules";

import {
    addFollowedAlbum,
    enterName,
    getCellLabels,
    pressButton,
    pressControl
} from "../support/albumScreens";
import { createPhotos, createTruncatedPhoto } from "../support/photos";
import { renderApp } from "../support/renderApp";
import { createTestStore } from "../support/testStore";

// An import decodes a small probe and then the picture.
const DECODE_COUNT_PER_PICTURE = 2;

/** Opens New album with a name and, when given, with `photos` picked. */
const openNewAlbum = async (photos) => {
    const testApp = await renderApp({ initialUrl: "/albums/new" });
    enterName("Night");
    if (photos) {
        testApp.services.pickers.queuePhotos(photos);
        await pressControl("radio", "Pick photos");
    }
    return testApp;
};

const openEditAlbum = (testApp, albumId) =>
    renderApp({ ...testApp, initialUrl: `/albums/${albumId}/edit` });

describe("New album", () => {
    test.each([
        ["only spaces", "   ", "Enter a name"],
        ["41 characters", "a".repeat(41), "Use 40 characters or fewer"]
    ])("refuses a name of %s", async (_, name, expectedError) => {
        const { store } = await openNewAlbum();

        enterName(name);
        await pressButton("Save");

        expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
        expect(store.getState().albums).toEqual([]);
    });

    test("explains a rejected picker, and Retry opens it again", async () => {
        const { services } = await openNewAlbum();
        services.pickers.rejectNextCall(new Error("permission denied"));
        await pressControl("radio", "Pick photos");
        expect(screen.getByText("Wallturn can’t open your photos")).toBeOnTheScreen();

        services.pickers.queuePhotos(createPhotos(2));
        await pressButton("Retry");

        expect(screen.getByText("2 photos picked")).toBeOnTheScreen();
    });

    test("blames storage, not permission, when the picker cannot cache its copies", async () => {
        const { services } = await openNewAlbum();
        services.files.setFreeBytes(0);
        services.pickers.queuePhotos(createPhotos(1));

        await pressControl("radio", "Pick photos");

        expect(screen.getByText("Phone storage is full")).toBeOnTheScreen();
    });

    test("counts corrupt, empty and non-image files, and imports the rest", async () => {
        await openNewAlbum([
            createTruncatedPhoto(),
            { name: "empty.jpg", bytes: new Uint8Array() },
            { name: "notes.jpg", bytes: new TextEncoder().encode("not an image") },
            ...createPhotos(2)
        ]);

        await pressButton("Save");

        expect(await screen.findByText("2 pictures added")).toBeOnTheScreen();
        expect(screen.getByText(/^3 files were skipped/)).toBeOnTheScreen();
    });

    test("says that storage is full and leaves no file", async () => {
        const { services } = await openNewAlbum(createPhotos(2));
        services.files.setFreeBytes(0);

        await pressButton("Save");

        expect(await screen.findByText("Phone storage is full")).toBeOnTheScreen();
        expect(services.files.getPaths("pictures")).toEqual([]);
    });

    test("keeps the pictures copied before Cancel", async () => {
        const { services } = await openNewAlbum(createPhotos(5));
        services.images.pauseCalls("decode", DECODE_COUNT_PER_PICTURE);
        await pressButton("Save");
        await screen.findByText("Adding 2 of 5");

        await pressButton("Cancel");
        services.images.resumeCalls();

        expect(await screen.findByText("Stopped adding pictures")).toBeOnTheScreen();
        expect(getCellLabels()).toHaveLength(2);
    });

    test("finishes the import without navigating when the form is left early", async () => {
        const { services } = await openNewAlbum(createPhotos(3));
        services.images.pauseCalls("decode", DECODE_COUNT_PER_PICTURE);
        await pressButton("Save");

        await pressButton("Back");
        services.images.resumeCalls();

        expect(
            await screen.findByRole("button", { name: "Night, 3 pictures" })
        ).toBeOnTheScreen();
    });

    test("keeps the form's values when the write fails", async () => {
        const { services } = await openNewAlbum(createPhotos(2));
        services.storage.rejectNextCall(new Error("SQLITE_FULL"));

        await pressButton("Save");

        expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Night");
        expect(screen.getByText("2 photos picked")).toBeOnTheScreen();
    });

    test("asks before Back discards edits, then releases the picker's copies", async () => {
        const { services } = await openNewAlbum(createPhotos(2));

        await pressButton("Back");
        expect(services.pickers.getCachedPhotoCount()).toBe(2);
        await pressButton("Discard");

        expect(screen.getByRole("button", { name: "Create album" })).toBeOnTheScreen();
        expect(services.pickers.getCachedPhotoCount()).toBe(0);
    });

    test("refuses Follow folder without a folder", async () => {
        const { store } = await openNewAlbum();

        await pressControl("radio", "Follow folder");
        await pressButton("Save");

        expect(screen.getByRole("alert")).toHaveTextContent("Choose a folder to follow");
        expect(store.getState().albums).toEqual([]);
    });

    test("releases a large folder whose confirmation is cancelled", async () => {
        const { services } = await openNewAlbum();
        const [{ bytes }] = createPhotos(1);
        const files = Array.from({ length: 1200 }, (_, index) => ({
            name: `${index}.jpg`,
            bytes
        }));
        services.directories.addFiles("Camera", files);
        services.pickers.queueDirectory("Camera");
        await pressControl("radio", "Follow folder");
        expect(screen.getByText("Copy 1,200 pictures?")).toBeOnTheScreen();

        await pressButton("Cancel");

        expect(services.directories.hasAccess("Camera")).toBe(false);
    });
});

describe("Edit album", () => {
    test("saves the name and order of a followed album and keeps following", async () => {
        const testApp = await createTestStore();
        await openEditAlbum(testApp, await addFollowedAlbum(testApp, createPhotos(1)));

        enterName(" Trips ");
        await pressControl("radio", "In order");
        await pressButton("Save");

        expect(testApp.store.getState().albums).toMatchObject([
            { name: "Trips", order: "sequential", folderName: "Camera" }
        ]);
        expect(testApp.services.directories.hasAccess("Camera")).toBe(true);
    });

    test("stops following when the source becomes Pick photos", async () => {
        const testApp = await createTestStore();
        await openEditAlbum(testApp, await addFollowedAlbum(testApp, createPhotos(1)));

        await pressControl("radio", "Pick photos");
        await pressButton("Save");

        expect(
            screen.getByRole("button", { name: "Camera roll, 1 picture" })
        ).toBeOnTheScreen();
    });

    test("lists each use in the delete confirmation", async () => {
        const testApp = await createTestStore({ pictureCount: 1 });
        const { store, albumId } = testApp;
        await store.dispatch(
            saveTimeRule({
                screen: "lock",
                albumId,
                start: "22:00",
                end: "06:00",
                weekdays: 127
            })
        );
        await openEditAlbum(testApp, albumId);

        await pressButton("Delete album");

        expect(
            screen.getByText("Home: default album\nLock: time rule 22:00 – 06:00")
        ).toBeOnTheScreen();
    });

    test("returns to Albums after Delete, even with unsaved edits", async () => {
        const testApp = await createTestStore({ pictureCount: 1 });
        await openEditAlbum(testApp, testApp.albumId);
        enterName("Renamed");

        await pressButton("Delete album");
        await pressButton("Delete");

        expect(
            await screen.findByRole("button", { name: "Create album" })
        ).toBeOnTheScreen();
    });
});
