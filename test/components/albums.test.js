import { act, fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { router } from "expo-router";

import { commitNewPictures } from "@/operations/import/newPictures";
import { saveTimeRule } from "@/operations/timeRules";
import { selectAlbumPictures } from "@/state/selectors/pictures";

import { addFollowedAlbum, getCellLabels } from "../support/albumScreens";
import { enterName, pressButton, pressControl } from "../support/controls";
import { createFakeServices } from "../support/fakeServices";
import { createPhotos, createTruncatedPhoto } from "../support/photos";
import { flushUpdates, renderApp } from "../support/renderApp";
import { addTestAlbum, createTestStore } from "../support/testStore";

// The native module mock of jest-expo has no Android haptics.
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    performAndroidHapticsAsync: jest.fn()
}));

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

const openAlbum = (testApp, albumId = testApp.albumId) =>
    renderApp({ ...testApp, albumId, initialUrl: `/albums/${albumId}` });

const openPickedAlbum = async () =>
    openAlbum(await createTestStore({ pictureCount: 3, screens: [] }));

const getPictures = ({ store, albumId }) =>
    selectAlbumPictures(store.getState(), albumId);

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
        await flushUpdates();

        expect(await screen.findByText("Stopped adding pictures")).toBeOnTheScreen();
        expect(getCellLabels()).toHaveLength(2);
    });

    test("finishes the import without navigating when the form is left early", async () => {
        const { services } = await openNewAlbum(createPhotos(3));
        services.images.pauseCalls("decode", DECODE_COUNT_PER_PICTURE);
        await pressButton("Save");

        await pressButton("Back");
        services.images.resumeCalls();
        await flushUpdates();

        expect(
            await screen.findByRole("button", { name: "Night, 3 pictures" })
        ).toBeOnTheScreen();
    });

    test("opens the album after a share has covered the end of the import", async () => {
        const { services } = await openNewAlbum(createPhotos(2));
        services.images.pauseCalls("decode");
        await pressButton("Save");
        await act(async () => services.sharing.sharePhotosIn(createPhotos(1)));
        services.images.resumeCalls();
        await flushUpdates();
        await screen.findByLabelText("Night, 2 pictures");

        await pressButton("Cancel");

        expect(await screen.findByText("2 pictures · Shuffle")).toBeOnTheScreen();
    });

    test.each([
        ["Pick photos", "pickers", "pickPhotos", "Getting your photos…"],
        ["Follow folder", "directories", "list", "Counting pictures…"]
    ])(
        "disables Save while %s is loading",
        async (label, serviceName, name, expectedText) => {
            const { services } = await openNewAlbum();
            services.pickers.queueDirectory("Camera");
            services[serviceName].pauseCalls(name);

            await pressControl("radio", label);

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
            expect(screen.getByLabelText("Save")).toBeDisabled();
        }
    );

    test.each([
        ["Pick photos", "pickers", "pickPhotos"],
        ["Follow folder", "directories", "list"]
    ])("releases what %s returns after a discard", async (label, serviceName, name) => {
        const { services } = await openNewAlbum();
        services.pickers.queuePhotos(createPhotos(2));
        services.pickers.queueDirectory("Camera");
        services[serviceName].pauseCalls(name);
        await pressControl("radio", label);
        await pressButton("Back");
        await pressButton("Discard");

        services[serviceName].resumeCalls();
        await flushUpdates();

        expect(services.pickers.getCachedPhotoCount()).toBe(0);
        expect(services.directories.hasAccess("Camera")).toBe(false);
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

    test("isolates a right-to-left name in the delete confirmation", async () => {
        const testApp = await createTestStore({ pictureCount: 1, name: "טיול 2026" });
        await openEditAlbum(testApp, testApp.albumId);

        await pressButton("Delete album");

        expect(
            screen.getByText("Delete “\u200e\u2068טיול 2026\u2069”?")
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

describe("picked album", () => {
    test("stars a picture from its cell", async () => {
        const testApp = await openPickedAlbum();

        await pressControl("switch", "Star picture 2");

        expect(getPictures(testApp).map(({ starred }) => starred)).toEqual([
            false,
            true,
            false
        ]);
        expect(screen.getByText("3 pictures · 1 starred · Shuffle")).toBeOnTheScreen();
    });

    test("removes the pictures selected after a long press", async () => {
        const testApp = await openPickedAlbum();
        const expectedPictures = [getPictures(testApp)[1]];

        fireEvent(screen.getByLabelText("Picture 1"), "longPress");
        await pressControl("checkbox", "Picture 3");
        await pressButton("Remove from album");
        await pressButton("Remove");

        expect(getPictures(testApp)).toEqual(expectedPictures);
    });

    const removeFirstPicture = async () => {
        fireEvent(screen.getByLabelText("Picture 1"), "longPress");
        await pressButton("Remove from album");
        await pressButton("Remove");
    };

    test("ends the selection before the removed files are deleted", async () => {
        const { services } = await openPickedAlbum();
        services.files.pauseCalls("remove");

        await removeFirstPicture();

        expect(screen.queryByText("1 selected")).toBeNull();
    });

    test("restores the selection when the removal cannot be saved", async () => {
        const { services } = await openPickedAlbum();
        services.storage.rejectNextCall(new Error("SQLITE_FULL"));

        await removeFirstPicture();

        expect(screen.getByText("1 selected")).toBeOnTheScreen();
    });

    test("ends the selection on Back and stays open", async () => {
        await openPickedAlbum();
        await pressButton("More actions");
        await pressButton("Select pictures");

        act(() => router.back());

        expect(screen.getByRole("button", { name: "Picture 1" })).toBeOnTheScreen();
    });

    test("reports a photo that the album already has", async () => {
        const testApp = await createTestStore();
        const photos = createPhotos(1);
        await openAlbum(testApp, await addTestAlbum(testApp, { photos }));
        testApp.services.pickers.queuePhotos([...photos, ...createPhotos(2)]);

        await pressButton("Add photos");

        expect(await screen.findByText("2 pictures added")).toBeOnTheScreen();
        expect(screen.getByText("1 was already in the album.")).toBeOnTheScreen();
    });

    test("sets both wallpapers through Use on, and badges the card", async () => {
        const { services } = await openPickedAlbum();

        await pressButton("Use on…");
        await pressButton("Both screens");
        await pressButton("Back");

        expect(services.wallpaper.getCalls().map(([name]) => name)).toEqual([
            "home",
            "lock"
        ]);
        expect(
            screen.getByLabelText("Album, 3 pictures, Home and Lock")
        ).toBeOnTheScreen();
    });

    test.each([
        ["Home screen", "Saved. Home uses Night until 23:00, because a time rule wins."],
        ["Lock screen", "Lock now uses Album"]
    ])("says what shows after Use on %s", async (label, expectedMessage) => {
        const testApp = await createTestStore({ pictureCount: 1, screens: [] });
        const albumId = await addTestAlbum(testApp, { name: "Night", pictureCount: 1 });
        await testApp.store.dispatch(
            saveTimeRule({
                screen: "home",
                albumId,
                start: "00:00",
                end: "23:00",
                weekdays: 127
            })
        );
        await openAlbum(testApp);

        await pressButton("Use on…");
        await pressButton(`${label}, Not set up yet`);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe("followed album", () => {
    test("reports a failed Add photos beside lost access", async () => {
        const testApp = await createTestStore();
        const albumId = await addFollowedAlbum(testApp, createPhotos(1));
        testApp.services.directories.revokeAccess("Camera");
        await openAlbum(testApp, albumId);
        testApp.services.pickers.queuePhotos([createTruncatedPhoto()]);

        await pressButton("More actions");
        await pressButton("Add photos");

        expect(await screen.findByText(/^1 file was skipped/)).toBeOnTheScreen();
    });

    test("keeps showing the skipped count after the result is dismissed", async () => {
        const testApp = await createTestStore();
        const video = { name: "clip.mp4", bytes: new Uint8Array(4) };
        await openAlbum(
            testApp,
            await addFollowedAlbum(testApp, [
                ...createPhotos(1),
                createTruncatedPhoto(),
                video
            ])
        );

        await pressButton("Dismiss notice");

        expect(screen.getByText(/^2 files skipped/)).toBeOnTheScreen();
    });

    test("shows lost access until the folder is reselected", async () => {
        const testApp = await createTestStore();
        const albumId = await addFollowedAlbum(testApp, createPhotos(2));
        testApp.services.directories.revokeAccess("Camera");
        await openAlbum(testApp, albumId);
        expect(screen.getByText("Access lost – reselect folder")).toBeOnTheScreen();

        testApp.services.pickers.queueDirectory("Camera");
        await pressButton("Reselect folder");

        expect(screen.queryByText("Access lost – reselect folder")).toBeNull();
        expect(getCellLabels()).toHaveLength(2);
    });
});

describe("10,000-picture album", () => {
    const openLargeAlbum = async () => {
        const testApp = await createTestStore();
        const albumId = await addTestAlbum(testApp);
        const pictures = range(10000).map((index) => ({
            id: `picture-${index}`,
            localPath: `pictures/${albumId}/${index}.jpg`,
            width: 54,
            height: 120,
            starred: index === 0
        }));
        await testApp.store.dispatch(commitNewPictures({ albumId, pictures }));
        return openAlbum(testApp, albumId);
    };

    test("re-renders one cell for a star", async () => {
        const testApp = await openLargeAlbum();
        const pictures = getPictures(testApp);
        // Each render of a thumbnail asks for its URI. Picture 1 is also the cover.
        const getUri = jest.spyOn(testApp.services.files, "getUri");

        await pressControl("switch", "Star picture 5");

        const renderedPaths = getUri.mock.calls
            .flat()
            .filter((path) => path !== pictures[0].localPath);
        expect(renderedPaths).toEqual([pictures[4].localPath]);
    });
});

describe("incoming photos", () => {
    test("adds photos shared into the running app to the chosen album", async () => {
        const { services } = await renderApp({
            pictureCount: 1,
            name: "Travels",
            screens: []
        });

        act(() => services.sharing.sharePhotosIn(createPhotos(2)));
        await screen.findByText("Add 2 photos");
        await pressButton("Travels, 1 picture");

        expect(await screen.findByText("3 pictures · Shuffle")).toBeOnTheScreen();
    });

    test("adds photos shared at a cold start to a new album", async () => {
        const services = createFakeServices();
        services.sharing.sharePhotosIn(createPhotos(2));
        const { store } = await renderApp({ services });

        await pressButton("New album");
        fireEvent.changeText(screen.getByLabelText("Album name"), "Shared");
        await pressButton("Create");

        expect(await screen.findByText("2 pictures · Shuffle")).toBeOnTheScreen();
        expect(store.getState().albums).toMatchObject([{ name: "Shared" }]);
    });

    test("offers a picker result that outlived the activity, and releases it on Cancel", async () => {
        const services = createFakeServices();
        services.pickers.setPendingPhotos(createPhotos(2));
        await renderApp({ services });
        await screen.findByText("Add 2 photos");

        await pressButton("Cancel");

        expect(services.pickers.getCachedPhotoCount()).toBe(0);
    });
});
