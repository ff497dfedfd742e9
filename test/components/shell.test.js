import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { showMessage } from "@/state/reducers/sessionReducer";

import { pressButton } from "../support/albumScreens";
import { renderApp } from "../support/renderApp";
import { createTestStore, startBackgroundStore } from "../support/testStore";

const ALBUM_CARD = { name: "Album, 1 picture" };

/** Returns an app that has one stored album and has not read its storage yet. */
const createUnhydratedApp = async () => {
    const { services } = await createTestStore({ pictureCount: 1, screens: [] });
    return startBackgroundStore(services);
};

afterEach(() => jest.restoreAllMocks());

test("shows the loading state until the stored data is read", async () => {
    const testApp = await createUnhydratedApp();
    testApp.services.storage.pauseCalls("get");
    await renderApp(testApp);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

    testApp.services.storage.resumeCalls();

    expect(await screen.findByRole("button", ALBUM_CARD)).toBeOnTheScreen();
});

test("opens the stored albums on Retry after a failed read", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const testApp = await createUnhydratedApp();
    testApp.services.storage.rejectNextCall(new Error("disk I/O error"), "get");
    await renderApp(testApp);
    expect(screen.getByText("Your albums couldn’t be opened")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(await screen.findByRole("button", ALBUM_CARD)).toBeOnTheScreen();
});

test.each([
    ["/no-such-screen", "There’s nothing here"],
    ["/albums/no-such-id", "This album no longer exists"]
])("leads from %s back to Albums", async (initialUrl, expectedTitle) => {
    await renderApp({ initialUrl });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton("Go to Albums");

    expect(screen.getByRole("button", { name: "Create album" })).toBeOnTheScreen();
});

test("leads back to Albums from a screen that throws on every render", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const { store, services, albumId } = await renderApp({
        pictureCount: 2,
        screens: []
    });
    // Only the album's grid shows the second picture.
    const { localPath } = store.getState().pictures[albumId][0][1];
    jest.spyOn(services.files, "getUri").mockImplementation((path) => {
        if (path === localPath) throw new Error(`getUri failed: path=${path}`);
        return path;
    });
    act(() => router.navigate(`/albums/${albumId}`));
    await screen.findByText("Something went wrong");

    await pressButton("Back to Albums");

    expect(screen.getByRole("button", { name: "Album, 2 pictures" })).toBeOnTheScreen();
});

test("shows a message in the snackbar until it is dismissed", async () => {
    const { store } = await renderApp();
    act(() => store.dispatch(showMessage("Saved")));
    expect(await screen.findByText("Saved")).toBeOnTheScreen();

    await pressButton("Dismiss message");

    expect(screen.queryByText("Saved")).toBeNull();
});
