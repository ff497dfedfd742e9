import { act, fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { router } from "expo-router";

import { commitNewPictures } from "@/operations/import/newPictures";
import { selectAlbumPictures } from "@/state/selectors/pictures";

import {
    addFollowedAlbum,
    getCellLabels,
    pressButton,
    pressControl
} from "../support/albumScreens";
import { createFakeServices } from "../support/fakeServices";
import { createPhotos, createTruncatedPhoto } from "../support/photos";
import { flushUpdates, renderApp } from "../support/renderApp";
import { addTestAlbum, createTestStore } from "../support/testStore";

// The native module mock of jest-expo has no Android haptics.
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    performAndroidHapticsAsync: jest.fn()
}));

const openAlbum = (testApp, albumId = testApp.albumId) =>
    renderApp({ ...testApp, albumId, initialUrl: `/albums/${albumId}` });

const openPickedAlbum = async () =>
    openAlbum(await createTestStore({ pictureCount: 3, screens: [] }));

const getPictures = ({ store, albumId }) =>
    selectAlbumPictures(store.getState(), albumId);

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
});

describe("followed album", () => {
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
    const MAX_MOUNTED_CELL_COUNT = 100;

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

    test("mounts a bounded number of cells when opened and when scrolled", async () => {
        await openLargeAlbum();
        expect(getCellLabels()).toContain("Picture 1");
        expect(getCellLabels().length).toBeLessThan(MAX_MOUNTED_CELL_COUNT);

        fireEvent.scroll(screen.getByTestId("picture-grid"), {
            nativeEvent: {
                contentOffset: { x: 0, y: 100000 },
                contentSize: { width: 400, height: 200000 },
                layoutMeasurement: { width: 400, height: 900 }
            }
        });
        await flushUpdates();

        const numbers = getCellLabels().map((label) => Number(label.split(" ")[1]));
        expect(Math.max(...numbers)).toBeGreaterThan(1000);
        expect(numbers.length).toBeLessThan(MAX_MOUNTED_CELL_COUNT);
    });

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
