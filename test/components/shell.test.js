import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { StyleSheet, TextInput } from "react-native";

import { resumeApp } from "@/operations/lifecycle";
import { showMessage } from "@/state/reducers/sessionReducer";

import { addFollowedAlbum } from "../support/albumScreens";
import { pressButton } from "../support/controls";
import { createPhotos } from "../support/photos";
import { flushUpdates, renderApp } from "../support/renderApp";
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
    await flushUpdates();

    expect(screen.getByRole("button", ALBUM_CARD)).toBeOnTheScreen();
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

test("does not measure storage again after a scan that finds nothing", async () => {
    const testApp = await createTestStore();
    await addFollowedAlbum(testApp, createPhotos(1));
    const { store, services } = await renderApp({ ...testApp, initialUrl: "/settings" });
    services.files.clearCalls();
    services.directories.pauseCalls("list");

    act(() => {
        store.dispatch(resumeApp());
    });
    await flushUpdates();
    services.directories.resumeCalls();
    await flushUpdates();

    expect(services.files.getCalls("getSize")).toEqual([]);
});

test.each(["/albums/new", "/modes/edit"])(
    "focuses the invalid name when %s is saved",
    async (initialUrl) => {
        await renderApp({ initialUrl });
        TextInput.prototype.focus.mockClear();

        await pressButton("Save");

        expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    }
);

describe("a double tap", () => {
    // Both presses arrive before the next render, as on a busy JavaScript thread.
    const pressTwice = async (label) => {
        const control = screen.getByLabelText(label);
        await act(async () => {
            fireEvent.press(control);
            fireEvent.press(control);
        });
        await flushUpdates();
    };

    test.each([/^Help/, "Add mode", /^Charging, /])(
        "on %s opens one screen",
        async (label) => {
            await renderApp({ initialUrl: "/settings" });

            await pressTwice(label);
            await pressButton("Back");

            expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
        }
    );

    test("on Back closes one screen", async () => {
        await renderApp({ initialUrl: "/settings" });
        await pressButton(/^Help/);

        await pressTwice("Back");

        expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
    });

    test.each([
        ["Restore a backup", "/", "pickBackupFile"],
        ["Pick photos", "/albums/new", "pickPhotos"],
        ["Follow folder", "/albums/new", "pickDirectory"]
    ])("on %s opens one picker", async (label, initialUrl, pickerName) => {
        const { services } = await renderApp({ initialUrl });

        await pressTwice(label);

        expect(services.pickers.getCalls(pickerName)).toHaveLength(1);
    });
});

describe("differences between Android and the browser", () => {
    const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

    /** Returns `{ element, parent }` for every host element under `parent`. */
    const getDescendants = (parent) =>
        (parent.children ?? [])
            .filter((element) => typeof element !== "string")
            .flatMap((element) => [{ element, parent }, ...getDescendants(element)]);

    const getElements = () =>
        getDescendants({ props: {}, children: [screen.toJSON()].flat() });

    // Yoga resolves these percentages against the parent's size without its padding.
    test("no absolute child of a padded parent has a percentage", async () => {
        const testApp = await createTestStore({ pictureCount: 1 });
        await renderApp({ ...testApp, initialUrl: `/albums/${testApp.albumId}` });

        const faultyStyles = getElements()
            .filter(({ parent }) =>
                Object.keys(getStyle(parent)).some((key) => key.startsWith("padding"))
            )
            .map(({ element }) => getStyle(element))
            .filter((style) => style.position === "absolute")
            .filter((style) => Object.values(style).some((value) => /%$/.test(value)));

        expect(faultyStyles).toEqual([]);
    });

    test("a field's error is a live region, which only a View can be", async () => {
        await renderApp({ initialUrl: "/albums/new" });

        await pressButton("Save");

        expect(screen.getByRole("alert")).toMatchObject({
            type: "View",
            props: { "aria-live": "polite" }
        });
    });
});
