import { memoize, omit, range } from "es-toolkit";

import { deleteAlbum } from "@/operations/albums";
import { saveBackup } from "@/operations/backup/createBackup";
import { importPhotos } from "@/operations/import/importPhotos";
import { setPictureNow, showNextPicture } from "@/operations/wallpaper/manualChanges";
import { selectStoredState } from "@/state/records";
import { storedStateSchema } from "@/state/schema";
import { selectAllPictures } from "@/state/selectors/pictures";

import {
    createBackupFile,
    createTestLibrary,
    readLibrary,
    restoreBackupFile,
    startAppOnOtherDevice
} from "../support/backups";
import { createFakeServices } from "../support/fakeServices";
import { createKillableServices, interceptCalls } from "../support/faults";
import { createPhotos } from "../support/photos";
import { createTestStore } from "../support/testStore";

// Each operation is interrupted at its first I/O call, then on a new copy of the same
// device at its second, and so on. Every run ends with a restart and the same checks.

const getOriginalTable = memoize(() => new Map());
const photos = createPhotos(2);
let albumId;
let backupFile;
let oldLibrary;

const cloneServices = () =>
    createFakeServices({ seed: 3, getTable: (name) => new Map(getOriginalTable(name)) });

// What the user made. Rotation may move on in any job, and a revision follows the pictures.
const readUserData = async (app) => {
    const library = omit(await readLibrary(app), ["rotation", "queues"]);
    return {
        ...library,
        albums: library.albums.map((album) => omit(album, ["revision"]))
    };
};

beforeAll(async () => {
    const app = await createTestLibrary(
        createFakeServices({ getTable: getOriginalTable })
    );
    albumId = app.albumId;
    oldLibrary = await readUserData(app);
    backupFile = await createBackupFile(await startAppOnOtherDevice({ pictureCount: 2 }));
    // The injected errors are logged.
    jest.spyOn(console, "error").mockImplementation(() => {});
});

const expectOldOrNewLibrary = ({ library, newLibrary, outcome }) => {
    const allowedLibraries = {
        resolved: [newLibrary],
        rejected: [oldLibrary],
        killed: [oldLibrary, newLibrary]
    };
    expect(allowedLibraries[outcome]).toContainEqual(library);
};

// An import may keep any of its pictures, but has to keep as many as it reported.
const expectExtendedLibrary = ({ library, value }) => {
    const oldIds = new Set(oldLibrary.pictures.map(({ id }) => id));
    const keptPictures = library.pictures.filter(({ id }) => oldIds.has(id));
    const addedCount = library.pictures.length - keptPictures.length;
    expect({ ...library, pictures: keptPictures }).toEqual(oldLibrary);
    expect(addedCount).toBeGreaterThanOrEqual(value?.addedCount ?? 0);
};

const OPERATIONS = [
    {
        name: "import",
        run: ({ store, services }) =>
            store.dispatch(
                importPhotos({ albumId, photos: services.pickers.cachePhotos(photos) })
            ),
        expectLibrary: expectExtendedLibrary
    },
    { name: "album deletion", run: ({ store }) => store.dispatch(deleteAlbum(albumId)) },
    {
        name: "a wallpaper change",
        run: ({ store }) => store.dispatch(showNextPicture("home"))
    },
    {
        name: "a wallpaper change that renders first",
        run: ({ store }) =>
            store.dispatch(
                setPictureNow({ pictureId: oldLibrary.pictures[0].id, screens: ["lock"] })
            )
    },
    {
        name: "backup",
        run: ({ store, services }) =>
            store.dispatch(
                saveBackup({ directory: services.directories.grantAccess("Downloads") })
            )
    },
    { name: "restore", run: (app) => restoreBackupFile(app, backupFile) }
];

const FAULTS = {
    fails: (services, isTargetCall) => ({
        services: interceptCalls(services, (callName, proceed) => {
            if (isTargetCall(callName)) throw new Error(`Injected fault: ${callName}`);
            return proceed();
        }),
        killed: new Promise(() => {})
    }),
    "is killed": createKillableServices
};

/** Runs an operation with a fault at its call `targetIndex`, then restarts the app. */
const runWithFault = async ({ run, injectFault, targetIndex }) => {
    const baseServices = cloneServices();
    const callNames = [];
    let isRunning = false;
    const isTargetCall = (callName) =>
        isRunning && callNames.push(callName) - 1 === targetIndex;
    const { services, killed } = injectFault(baseServices, isTargetCall);
    const app = await createTestStore({ services });

    isRunning = true;
    const result = await Promise.race([
        run(app).then(
            (value) => ({ outcome: "resolved", value }),
            () => ({ outcome: "rejected" })
        ),
        killed.then(() => ({ outcome: "killed" }))
    ]);
    return {
        ...result,
        callNames,
        app: await createTestStore({ services: baseServices })
    };
};

const expectConsistentData = ({ store, services: { files } }) => {
    const state = store.getState();
    const namedPaths = selectAllPictures(state).map(({ localPath }) => localPath);
    const otherThanRendered = files
        .getPaths()
        .filter((path) => !path.startsWith("rendered/"));
    expect(state.session.hydration).toBe("ready");
    expect(storedStateSchema.safeParse(selectStoredState(state)).error).toBeUndefined();
    expect(otherThanRendered).toEqual(namedPaths.sort());
    expect(files.getPaths("rendered")).not.toContain("rendered/partial");
};

describe.each(OPERATIONS)("$name", ({ run, expectLibrary = expectOldOrNewLibrary }) => {
    test.each(Object.entries(FAULTS))(
        "loses nothing when it %s at any I/O call",
        async (_faultName, injectFault) => {
            const cleanRun = await runWithFault({ run, injectFault, targetIndex: -1 });
            const newLibrary = await readUserData(cleanRun.app);
            expect(cleanRun.outcome).toBe("resolved");
            expect(cleanRun.callNames.length).toBeGreaterThan(5);

            for (const targetIndex of range(cleanRun.callNames.length)) {
                const { app, ...result } = await runWithFault({
                    run,
                    injectFault,
                    targetIndex
                });
                try {
                    expectConsistentData(app);
                    expectLibrary({
                        ...result,
                        library: await readUserData(app),
                        newLibrary
                    });
                } catch (error) {
                    error.message = `Call ${targetIndex}, ${result.callNames[targetIndex]}: ${error.message}`;
                    throw error;
                }
            }
        }
    );
});
