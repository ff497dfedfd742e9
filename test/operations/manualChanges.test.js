import { range } from "es-toolkit";

import { importPhotos } from "@/operations/import/importPhotos";
import { activateManualMode, saveMode } from "@/operations/modes";
import { setPictureStarred } from "@/operations/pictures";
import { chooseSource } from "@/operations/schedule";
import {
    retryChange,
    setPictureNow,
    showNextPicture,
    showPreviousPicture
} from "@/operations/wallpaper/manualChanges";
import { selectPicture } from "@/state/selectors/pictures";
import { selectScreenStatus } from "@/state/selectors/status";

import { createPhotos } from "../support/photos";
import {
    configureScreen,
    countWallpaperCalls,
    getCurrentPicture,
    getPictureIds
} from "../support/scenarios";
import { addTestAlbum, createTestStore } from "../support/testStore";

/** Home shows the first of seven pictures in order. */
const createApp = async () => {
    const app = await createTestStore({ pictureCount: 7, order: "sequential" });
    const pictureIds = getPictureIds(app, app.albumId);
    app.services.wallpaper.clearCalls();
    return {
        ...app,
        pictureIds,
        getCurrentIndex: (screen) =>
            pictureIds.indexOf(getCurrentPicture(app, screen)?.id),
        showNext: () => app.store.dispatch(showNextPicture("home")),
        showPrevious: () => app.store.dispatch(showPreviousPicture("home")),
        setNow: (index, screens = ["home"]) =>
            app.store.dispatch(setPictureNow({ pictureId: pictureIds[index], screens }))
    };
};

const removeFile = ({ store, services }, pictureId) =>
    services.files.remove(selectPicture(store.getState(), pictureId).localPath);

describe("Next and Previous", () => {
    test("five quick taps advance five pictures", async () => {
        const app = await createApp();

        await Promise.all(range(5).map(app.showNext));

        expect(app.getCurrentIndex()).toBe(5);
    });

    test("a star set during a change is kept", async () => {
        const app = await createApp();
        const pictureId = app.pictureIds[4];

        await Promise.all([
            app.showNext(),
            app.store.dispatch(setPictureStarred({ pictureId, starred: true }))
        ]);

        const { store } = await createTestStore({ services: app.services });
        expect(selectPicture(store.getState(), pictureId).starred).toBe(true);
    });

    test("Next after Previous retraces the pictures and then goes on", async () => {
        const app = await createApp();
        const { showNext, showPrevious } = app;
        const indexes = [];

        for (const show of [
            showNext,
            showNext,
            showPrevious,
            showPrevious,
            showNext,
            showNext,
            showNext
        ]) {
            await show();
            indexes.push(app.getCurrentIndex());
        }

        expect(indexes).toEqual([1, 2, 1, 0, 1, 2, 3]);
    });

    test.each([
        ["no source", () => ({})],
        ["a single picture", (app) => ({ pictureId: app.pictureIds[0] })]
    ])("Next undoes Previous on a screen with %s", async (description, getSource) => {
        const app = await createApp();
        await app.store.dispatch(chooseSource({ screens: ["home"], ...getSource(app) }));
        await app.setNow(5);
        await app.showPrevious();
        const now = app.services.clock.now();
        const { hasNext } = selectScreenStatus(app.store.getState(), "home", now);

        await app.showNext();

        expect([hasNext, app.getCurrentIndex()]).toEqual([true, 5]);
    });

    test.each([0, 5, 6])(
        "a picture added at index %i of a sequential cycle shows before it wraps",
        async (currentIndex) => {
            const app = await createApp();
            const { albumId, store, services } = app;
            await Promise.all(range(currentIndex).map(app.showNext));
            const photos = services.pickers.cachePhotos(createPhotos(1));
            await store.dispatch(importPhotos({ albumId, photos }));

            await Promise.all(range(7 - currentIndex).map(app.showNext));

            expect(getCurrentPicture(app).id).toBe(getPictureIds(app, albumId)[7]);
        }
    );

    test("Previous does nothing with an empty history", async () => {
        const app = await createApp();

        await app.showPrevious();

        expect(countWallpaperCalls(app)).toBe(0);
    });

    test("the history keeps the last 50 pictures", async () => {
        const app = await createApp();

        await Promise.all(range(55).map(app.showNext));

        expect(app.store.getState().rotation.home.history).toHaveLength(50);
    });
});

describe("failures", () => {
    test("the state does not advance when setWallpaper rejects", async () => {
        const app = await createApp();
        app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));

        await app.showNext();

        expect(app.store.getState().rotation.home).toMatchObject({
            currentPictureId: app.pictureIds[0],
            errorCode: "setFailed"
        });
    });

    test("the next change shows the picture that failed and clears the error", async () => {
        const app = await createApp();
        app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));
        await app.showNext();

        await app.showNext();

        expect(app.store.getState().rotation.home).toMatchObject({
            currentPictureId: app.pictureIds[1],
            errorCode: null
        });
    });

    test.each([
        ["a failed Next advances", (app) => app.showNext(), 1],
        [
            "a failed effect keeps the picture",
            (app) => configureScreen(app, { blur: 5 }),
            0
        ]
    ])("a retry of %s", async (description, change, expectedIndex) => {
        const app = await createApp();
        app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));
        await change(app);

        await app.store.dispatch(retryChange("home"));

        expect(app.store.getState().rotation.home).toMatchObject({
            currentPictureId: app.pictureIds[expectedIndex],
            errorCode: null
        });
    });

    test("an unreadable picture is skipped", async () => {
        const app = await createApp();
        await removeFile(app, app.pictureIds[2]);

        await app.showNext();
        await app.showNext();

        expect(app.getCurrentIndex()).toBe(3);
    });

    test("an album of unreadable pictures is tried once and reported", async () => {
        const app = await createTestStore({ pictureCount: 4, screens: [] });
        await app.services.files.remove("pictures");

        await app.store.dispatch(
            chooseSource({ screens: ["home"], albumId: app.albumId })
        );

        expect(app.store.getState().rotation.home.errorCode).toBe("unreadable");
    });

    test("the phone returns to the recorded picture after a failed write", async () => {
        const app = await createApp();
        app.services.storage.rejectNextCall(new Error("SQLITE_FULL"));
        await app.showNext();

        await app.services.wallpaper.fireTrigger("periodic");

        expect(app.services.wallpaper.getDeviceState().home.path).toContain(
            app.pictureIds[0]
        );
    });
});

describe("Set now and effects", () => {
    test("Set now sets the picture that is already shown", async () => {
        const app = await createApp();

        await app.setNow(0);

        expect(countWallpaperCalls(app)).toBe(1);
    });

    test("Set now outlasts a job with nothing due", async () => {
        const app = await createApp();
        await app.setNow(5);

        await app.services.wallpaper.fireTrigger("periodic");

        expect(app.getCurrentIndex()).toBe(5);
    });

    test("the next trigger after Set now returns to the single picture", async () => {
        const app = await createApp();
        await app.store.dispatch(
            chooseSource({ screens: ["home"], pictureId: app.pictureIds[2] })
        );
        await app.setNow(5);

        await app.services.wallpaper.lockScreen();

        expect(app.getCurrentIndex()).toBe(2);
    });

    test("editing effects sets the same picture again without a history entry", async () => {
        const app = await createApp();

        await configureScreen(app, { darken: 30 });

        expect(countWallpaperCalls(app)).toBe(1);
        expect(app.store.getState().rotation.home).toMatchObject({
            currentPictureId: app.pictureIds[0],
            history: []
        });
    });
});

describe("mirror", () => {
    const createMirroredApp = async () => {
        const app = await createApp();
        await configureScreen(app, { mirrorHome: true }, "lock");
        return app;
    };

    test("Next on Lock advances Home, and Lock follows during a pause", async () => {
        const app = await createMirroredApp();
        await configureScreen(app, { paused: true });

        await app.store.dispatch(showNextPicture("lock"));

        expect(["home", "lock"].map(app.getCurrentIndex)).toEqual([1, 1]);
    });

    test.each([false, true])(
        "the next job retries a failed Lock without advancing, paused: %s",
        async (paused) => {
            const app = await createMirroredApp();
            await configureScreen(app, { paused });
            const { setWallpaper } = app.services.wallpaper;
            jest.spyOn(app.services.wallpaper, "setWallpaper")
                .mockImplementationOnce(setWallpaper)
                .mockRejectedValueOnce(new Error("setStream returned 0"));
            await app.showNext();
            expect(app.getCurrentIndex("lock")).toBe(0);

            await app.services.wallpaper.fireTrigger("periodic");

            expect(["home", "lock"].map(app.getCurrentIndex)).toEqual([1, 1]);
        }
    );

    test("Set now on Lock lasts until Home changes", async () => {
        const app = await createMirroredApp();
        await app.setNow(5, ["lock"]);

        await app.services.wallpaper.fireTrigger("periodic");
        const indexBeforeChange = app.getCurrentIndex("lock");
        await app.showNext();

        expect([indexBeforeChange, app.getCurrentIndex("lock")]).toEqual([5, 1]);
    });

    test("Lock returns to its own album when the mirror is switched off", async () => {
        const app = await createApp();
        const albumId = await addTestAlbum(app, { pictureCount: 1 });
        await app.store.dispatch(chooseSource({ screens: ["lock"], albumId }));
        await configureScreen(app, { mirrorHome: true }, "lock");

        await configureScreen(app, { mirrorHome: false }, "lock");

        expect(getCurrentPicture(app, "lock").albumId).toBe(albumId);
    });
});

describe("manual modes", () => {
    const createModeApp = async () => {
        const app = await createApp();
        const homeAlbumId = await addTestAlbum(app, { pictureCount: 2 });
        const modeId = await app.store.dispatch(
            saveMode({ name: "Holiday", homeAlbumId })
        );
        const tapShortcut = (id) =>
            app.services.wallpaper.fireTrigger("mode", { modeId: id });
        await tapShortcut(modeId);
        return { ...app, homeAlbumId, modeId, tapShortcut };
    };

    test("each has a shortcut after Normal schedule", async () => {
        const { services, modeId } = await createModeApp();

        expect(services.wallpaper.getDeviceState().shortcuts).toEqual([
            { modeId: null, label: "Normal schedule" },
            { modeId, label: "Holiday" }
        ]);
    });

    test.each([
        ["its own shortcut", (app) => app.modeId],
        ["the shortcut of a deleted mode", () => "unknown"]
    ])("a mode stays active after %s", async (description, getModeId) => {
        const app = await createModeApp();

        await app.tapShortcut(getModeId(app));

        expect(getCurrentPicture(app).albumId).toBe(app.homeAlbumId);
    });

    test("the Normal schedule shortcut ends the mode", async () => {
        const app = await createModeApp();

        await app.tapShortcut(null);

        expect(getCurrentPicture(app).albumId).toBe(app.albumId);
    });

    test("one is active at a time", async () => {
        const { store } = await createModeApp();
        const modeId = await store.dispatch(saveMode({ name: "Work" }));

        await store.dispatch(activateManualMode(modeId));

        expect(store.getState().modes.filter(({ active }) => active)).toMatchObject([
            { id: modeId }
        ]);
    });
});
