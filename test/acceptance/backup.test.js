import { act, screen } from "@testing-library/react-native";

import {
    createBackupFile,
    createTestLibrary,
    readLibrary,
    startAppOnOtherDevice
} from "../support/backups";
import { pressButton } from "../support/controls";
import { createPhoto } from "../support/photos";
import { flushUpdates, renderApp } from "../support/renderApp";
import { createTestStore } from "../support/testStore";

/** Opens Settings on a phone with one album, and picks `file` for a restore. */
const startRestore = async (file) => {
    const app = await renderApp({
        ...(await startAppOnOtherDevice({ name: "Old", pictureCount: 1 })),
        initialUrl: "/settings"
    });
    app.services.pickers.queueBackupFile(file);
    await pressButton("Restore");
    return app;
};

let backupFile;

beforeAll(async () => {
    backupFile = await createBackupFile(await createTestLibrary());
});

test("check 12: albums, rules, crops and stars are identical after a restore", async () => {
    const app = await renderApp({
        ...(await createTestLibrary()),
        initialUrl: "/settings"
    });
    const { services } = app;
    const expectedLibrary = await readLibrary(app);
    services.pickers.queueDirectory("Downloads");
    await pressButton(/^Back up/);
    await pressButton(/^Save to a folder/);
    await screen.findByText("Backup saved in Downloads");

    screen.unmount();
    services.application.clearData();
    const restoredApp = await renderApp({ services });
    services.pickers.queueBackupFile(services.directories.getFiles("Downloads")[0]);
    await pressButton("Restore a backup");
    await pressButton("Restore");
    await pressButton("Later");

    expect(
        screen.getByRole("button", { name: /^Travels, 3 pictures/ })
    ).toBeOnTheScreen();
    expect(await readLibrary(restoredApp)).toEqual(expectedLibrary);
});

describe("Back up", () => {
    test("shows the size before anything is written", async () => {
        await renderApp({ pictureCount: 3, initialUrl: "/settings" });

        expect(await screen.findByText("3 pictures · 2 KB")).toBeOnTheScreen();
    });

    test("shows progress until the zip is written", async () => {
        const { services } = await renderApp({
            pictureCount: 1,
            initialUrl: "/settings"
        });
        services.archive.pauseCalls("zip");
        await pressButton(/^Back up/);
        await pressButton(/^Share/);
        expect(screen.getByText("Backing up")).toBeOnTheScreen();

        await act(async () => services.archive.resumeCalls());
        await flushUpdates();

        expect(screen.queryByText("Backing up")).not.toBeOnTheScreen();
    });

    test("explains a lack of free space", async () => {
        const { services } = await renderApp({
            pictureCount: 1,
            initialUrl: "/settings"
        });
        services.files.setFreeBytes(5000000);

        await pressButton(/^Back up/);
        await pressButton(/^Share/);

        expect(screen.getByText(/the phone has 5 MB/)).toBeOnTheScreen();
    });
});

describe("Restore", () => {
    test("asks with the backup's date and what it replaces", async () => {
        await startRestore(backupFile);

        expect(screen.getByText("Made on 11 January 2027 at 12:00")).toBeOnTheScreen();
        expect(
            screen.getByText(/1 album, 1 picture and your settings/)
        ).toBeOnTheScreen();
    });

    test("leaves only the old data after Cancel", async () => {
        const { store, services } = await startRestore(backupFile);

        await pressButton("Cancel");

        expect(store.getState().albums).toMatchObject([{ name: "Old" }]);
        expect(services.files.getPaths("temporary")).toEqual([]);
    });

    test("shows the cause of a refusal", async () => {
        await startRestore(createPhoto());

        expect(screen.getByText(/isn’t a zip file/)).toBeOnTheScreen();
    });

    test("leads to the album whose folder must be reselected", async () => {
        await startRestore(backupFile);
        await pressButton("Replace everything");

        await pressButton(/^Camera, Folder/);

        expect(
            await screen.findByText("Access lost – reselect folder")
        ).toBeOnTheScreen();
    });

    test("recovers from unreadable stored data", async () => {
        const { services } = await startAppOnOtherDevice({ pictureCount: 1 });
        await services.storage.set({ albums: "{" });
        await renderApp(await createTestStore({ services }));
        services.pickers.queueBackupFile(backupFile);

        await pressButton("Restore a backup");
        await pressButton("Replace everything");
        await pressButton("Later");

        expect(
            screen.getByRole("button", { name: /^Travels, 3 pictures/ })
        ).toBeOnTheScreen();
    });
});
