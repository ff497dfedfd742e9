import { unzipSync } from "fflate";

import { saveBackup, shareBackup } from "@/operations/backup/createBackup";
import { selectAllPictures } from "@/state/selectors/pictures";

import {
    createBackupFile,
    createTestLibrary,
    restoreBackupFile,
    startAppOnOtherDevice
} from "../../support/backups";
import { createTestStore } from "../../support/testStore";

const saveInto = ({ store, services }, directoryName, onProgress) =>
    store.dispatch(
        saveBackup({
            directory: services.directories.grantAccess(directoryName),
            onProgress
        })
    );

describe("saveBackup", () => {
    test("writes one dated zip with the manifest and every picture", async () => {
        const app = await createTestLibrary();
        const expectedPaths = selectAllPictures(app.store.getState()).map(
            ({ localPath }) => localPath.replace("pictures/", "")
        );

        await saveInto(app, "Downloads");

        const savedFiles = app.services.directories.getFiles("Downloads");
        expect(savedFiles.map(({ name }) => name)).toEqual([
            "wallturn-backup-2027-01-11.zip"
        ]);
        expect(Object.keys(unzipSync(savedFiles[0].bytes)).sort()).toEqual(
            [...expectedPaths, "manifest.json"].sort()
        );
    });

    test("reads no picture into JavaScript", async () => {
        const app = await createTestLibrary();
        app.services.files.clearCalls();

        await saveInto(app, "Downloads");

        expect(app.services.files.getCalls("readBytes")).toEqual([]);
    });

    test("reports progress up to 1", async () => {
        const onProgress = jest.fn();

        await saveInto(await createTestLibrary(), "Downloads", onProgress);

        expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test("leaves no temporary file", async () => {
        const app = await createTestLibrary();

        await saveInto(app, "Downloads");

        expect(app.services.files.getPaths("temporary")).toEqual([]);
    });

    test.each([
        ["releases the grant for a directory that no album follows", "Downloads", false],
        ["keeps the grant for a followed directory", "Camera", true]
    ])("%s", async (_title, directoryName, expectedAccess) => {
        const app = await createTestLibrary();

        await saveInto(app, directoryName);

        expect(app.services.directories.hasAccess(directoryName)).toBe(expectedAccess);
    });

    test("refuses before zipping when free space is short", async () => {
        const app = await createTestLibrary();
        app.services.files.setFreeBytes(2000000);

        await expect(saveInto(app, "Downloads")).rejects.toMatchObject({
            userMessage: expect.stringContaining("the phone has 2 MB")
        });
        expect(app.services.archive.getCalls("zip")).toEqual([]);
    });

    test("names the directory as the cause when the copy fails", async () => {
        const app = await createTestLibrary();
        app.services.files.rejectNextCall(new Error("ENOSPC"), "copyToDirectory");

        await expect(saveInto(app, "Downloads")).rejects.toMatchObject({
            code: "copyFailed"
        });
    });
});

describe("shareBackup", () => {
    test("keeps the zip for the recipient", async () => {
        const app = await createTestLibrary();

        await createBackupFile(app);

        const [[sharedPath]] = app.services.sharing.getCalls("shareFile");
        expect(await app.services.files.exists(sharedPath)).toBe(true);
    });

    test("has its zip deleted at the next launch", async () => {
        const { services, ...app } = await createTestLibrary();
        await createBackupFile({ services, ...app });

        await createTestStore({ services });

        expect(services.files.getPaths("temporary")).toEqual([]);
    });
});

describe.each([
    ["a missing", (files, path) => files.remove(path)],
    ["an empty", (files, path) => files.writeBytes(path, new Uint8Array())]
])("a library with %s picture file", (description, damageFile) => {
    const createDamagedLibrary = async () => {
        const app = await createTestLibrary();
        const state = app.store.getState();
        const { id, localPath } = selectAllPictures(state).find(
            ({ id }) => id === state.rotation.home.currentPictureId
        );
        await damageFile(app.services.files, localPath);
        return { ...app, missingPictureId: id };
    };

    test("has the picture counted in the result", async () => {
        const { store } = await createDamagedLibrary();

        expect(await store.dispatch(shareBackup({}))).toEqual({ missingCount: 1 });
    });

    test("gives a backup that restores the other pictures", async () => {
        const app = await createDamagedLibrary();
        const otherApp = await startAppOnOtherDevice();
        const getIds = ({ store }) =>
            selectAllPictures(store.getState()).map(({ id }) => id);

        await restoreBackupFile(otherApp, await createBackupFile(app));

        expect(getIds(otherApp)).toEqual(
            getIds(app).filter((id) => id !== app.missingPictureId)
        );
    });
});
