import { createAlbum, deleteAlbum } from "@/operations/albums";
import { openApp } from "@/operations/lifecycle";
import { setPictureStarred } from "@/operations/pictures";
import { showNextPicture } from "@/operations/wallpaper/manualChanges";
import { RECORD_CHUNK_SIZE } from "@/state/chunks";
import { selectStoredState } from "@/state/records";
import { storedStateSchema } from "@/state/schema";

import { getPictureIds } from "../support/scenarios";
import { createTestStore } from "../support/testStore";

const getStoredState = ({ store }) => selectStoredState(store.getState());
const getWrittenKeys = ({ services }) =>
    services.storage.getCalls("set").flatMap(([entries]) => Object.keys(entries));

describe("saving", () => {
    test("a restart loads the same state", async () => {
        const app = await createTestStore({ pictureCount: 3 });

        const restartedApp = await createTestStore({ services: app.services });

        expect(getStoredState(restartedApp)).toEqual(getStoredState(app));
    });

    test("the stored state satisfies the schema", async () => {
        const app = await createTestStore({ pictureCount: 3, screens: ["home", "lock"] });

        expect(storedStateSchema.parse(getStoredState(app))).toEqual(getStoredState(app));
    });

    test("a fresh install writes nothing", async () => {
        expect(getWrittenKeys(await createTestStore())).toEqual([]);
    });

    test("a star writes its own chunk and no other", async () => {
        const app = await createTestStore({
            pictureCount: RECORD_CHUNK_SIZE + 1,
            screens: []
        });
        const pictureId = getPictureIds(app, app.albumId).at(-1);
        app.services.storage.clearCalls();

        await app.store.dispatch(setPictureStarred({ pictureId, starred: true }));

        expect(getWrittenKeys(app)).toEqual(["albums", `pictures/${app.albumId}/1`]);
    });

    test("a mid-cycle Next writes only the rotation state", async () => {
        const app = await createTestStore({ pictureCount: 5 });
        app.services.storage.clearCalls();

        await app.store.dispatch(showNextPicture("home"));

        expect(getWrittenKeys(app)).toEqual(["rotation"]);
    });

    test("deleting an album removes its chunks from storage", async () => {
        const { store, services, albumId } = await createTestStore({ pictureCount: 3 });

        await store.dispatch(deleteAlbum(albumId));

        expect((await services.storage.getKeys()).join()).not.toContain(albumId);
    });
});

describe("a failed write", () => {
    const failAlbumCreation = async (names) => {
        const app = await createTestStore({ pictureCount: 1 });
        const expectedState = getStoredState(app);
        app.services.storage.rejectNextCall(new Error("SQLITE_FULL"));
        const creations = [];
        for (const name of names) {
            creations.push(
                app.store.dispatch(createAlbum({ name })).then(
                    () => "saved",
                    () => "rejected"
                )
            );
            await Promise.resolve();
        }
        return { app, expectedState, outcomes: await Promise.all(creations) };
    };

    test("rolls the state back", async () => {
        const { app, expectedState } = await failAlbumCreation(["A"]);

        expect(getStoredState(app)).toEqual(expectedState);
    });

    test("shows a message", async () => {
        const { app } = await failAlbumCreation(["A"]);

        expect(app.store.getState().session.message.text).toMatch(/Couldn’t save/);
    });

    test("rejects every pending save", async () => {
        const { outcomes } = await failAlbumCreation(["A", "B", "C"]);

        expect(outcomes).toEqual(["rejected", "rejected", "rejected"]);
    });

    test("does not stop the next save", async () => {
        const { app } = await failAlbumCreation(["A", "B"]);

        await app.store.dispatch(createAlbum({ name: "C" }));

        const { store } = await createTestStore({ services: app.services });
        expect(store.getState().albums.map(({ name }) => name)).toEqual(["Album", "C"]);
    });
});

describe("a failed read", () => {
    test.each([
        ["invalid JSON", (storage) => storage.set({ albums: "[{" })],
        ["a newer schemaVersion", (storage) => storage.set({ schemaVersion: "2" })],
        ["a missing schemaVersion", (storage) => storage.remove(["schemaVersion"])],
        [
            "a missing chunk",
            (storage, albumId) => storage.remove([`pictures/${albumId}/0`])
        ]
    ])("after %s leaves every value and file as it is", async (description, damage) => {
        const { services, albumId } = await createTestStore({ pictureCount: 2 });
        await damage(services.storage, albumId);
        const expectedPaths = services.files.getPaths();
        services.storage.clearCalls();

        const { store } = await createTestStore({ services });
        await services.wallpaper.fireTrigger("next");

        expect(store.getState().session.hydration).toBe("failed");
        expect([
            ...services.storage.getCalls("set"),
            ...services.storage.getCalls("remove")
        ]).toEqual([]);
        expect(services.files.getPaths()).toEqual(expectedPaths);
    });

    test("can be retried", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        app.services.storage.rejectNextCall(new Error("database is locked"), "get");
        const restartedApp = await createTestStore({ services: app.services });

        await restartedApp.store.dispatch(openApp());

        expect(getStoredState(restartedApp)).toEqual(getStoredState(app));
    });
});
