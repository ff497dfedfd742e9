import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";

import { resumeApp } from "@/operations/lifecycle";
import { chooseSource, updateSettings } from "@/operations/schedule";
import { showNextPicture } from "@/operations/wallpaper/manualChanges";

import {
    addTestRule,
    configureScreen,
    countWallpaperCalls,
    enableDeviceMode,
    getCurrentPicture,
    getPictureIds
} from "../support/scenarios";
import { addTestAlbum, createTestStore } from "../support/testStore";

// The clock starts at 12:00.
const createTimerApp = async (intervalMin = 60) => {
    const app = await createTestStore({ pictureCount: 5 });
    await configureScreen(app, { trigger: "timer", intervalMin });
    app.services.wallpaper.clearCalls();
    return app;
};

const runJobAfter = ({ services }, minutes) => {
    services.clock.advance(minutesToMilliseconds(minutes));
    return services.wallpaper.fireTrigger("periodic");
};

const getDeviceState = ({ services }) => services.wallpaper.getDeviceState();

describe("timer", () => {
    test.each([
        [59, 0],
        [60, 1],
        [6000, 1]
    ])(
        "a job %i minutes into a 60-minute interval makes %i changes",
        async (minutes, expectedCount) => {
            const app = await createTimerApp();

            await runJobAfter(app, minutes);
            await runJobAfter(app, 0);

            expect(countWallpaperCalls(app)).toBe(expectedCount);
        }
    );

    test("a lastChangedAt in the future counts as now", async () => {
        const app = await createTimerApp();
        await runJobAfter(app, -5000);

        await runJobAfter(app, 60);

        expect(countWallpaperCalls(app)).toBe(1);
    });

    test("Next restarts it", async () => {
        const app = await createTimerApp();
        await runJobAfter(app, 50);
        await app.store.dispatch(showNextPicture("home"));

        await runJobAfter(app, 50);

        expect(countWallpaperCalls(app)).toBe(1);
    });

    test("editing the interval or opening the app changes nothing", async () => {
        const app = await createTimerApp();

        await configureScreen(app, { intervalMin: 15 });
        await app.store.dispatch(resumeApp());

        expect(countWallpaperCalls(app)).toBe(0);
    });

    test.each([
        [2, false],
        [5, true]
    ])(
        "opening the app %i hours after the last job reports overdue changes: %s",
        async (hours, expected) => {
            const { store, services } = await createTimerApp();
            services.clock.advance(hoursToMilliseconds(hours));

            await store.dispatch(resumeApp());

            expect(store.getState().session.wereChangesOverdue).toBe(expected);
        }
    );

    test.each([false, true])(
        "a change that failed is not reported as overdue, mirrorHome: %s",
        async (mirrorHome) => {
            const app = await createTimerApp();
            await configureScreen(app, { mirrorHome }, "lock");
            app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));
            await runJobAfter(app, 300);

            await app.store.dispatch(resumeApp());

            expect(app.store.getState().session.wereChangesOverdue).toBe(false);
        }
    );
});

describe("rules and modes", () => {
    test("a rule start that coincides with the timer gives one change", async () => {
        const app = await createTimerApp();
        const albumId = await addTestAlbum(app, { pictureCount: 3 });
        await addTestRule(app, { albumId, start: "13:00", end: "15:00" });

        await app.services.wallpaper.advanceTime(minutesToMilliseconds(90));

        expect(countWallpaperCalls(app)).toBe(1);
    });

    test("a window start changes the picture although the album stays", async () => {
        const app = await createTestStore({ pictureCount: 3 });
        await addTestRule(app, { albumId: app.albumId, start: "13:00", end: "15:00" });
        const earlierPicture = getCurrentPicture(app);

        await runJobAfter(app, 60);

        expect(getCurrentPicture(app).id).not.toBe(earlierPicture.id);
    });

    test.each([
        ["dnd", "isDoNotDisturb"],
        ["dark", "isDarkTheme"],
        ["charging", "isCharging"]
    ])("a job reads the device state for the %s mode", async (kind, flag) => {
        const app = await createTestStore({ pictureCount: 2 });
        const albumId = await addTestAlbum(app, { pictureCount: 2 });
        await enableDeviceMode(app, kind, albumId);
        app.services.wallpaper.setDeviceState({ [flag]: true });

        await runJobAfter(app, 1);

        expect(getCurrentPicture(app).albumId).toBe(albumId);
    });

    test("the wallpaper stays when nothing resolves", async () => {
        const app = await createTestStore({ pictureCount: 2, screens: [] });
        await addTestRule(app, { albumId: app.albumId, start: "11:00", end: "13:00" });

        await runJobAfter(app, 120);

        expect(countWallpaperCalls(app)).toBe(1);
    });
});

describe.each([
    ["Pause", (app) => configureScreen(app, { paused: true })],
    [
        "battery saver",
        async ({ store, services }) => {
            services.wallpaper.setDeviceState({ isBatterySaver: true });
            await store.dispatch(updateSettings({ pauseOnBatterySaver: true }));
        }
    ]
])("%s", (description, holdChanges) => {
    test("holds back the timer and a rule start", async () => {
        const app = await createTimerApp();
        const albumId = await addTestAlbum(app, { pictureCount: 2 });
        await addTestRule(app, { albumId, start: "14:00", end: "20:00" });
        await holdChanges(app);

        await app.services.wallpaper.advanceTime(hoursToMilliseconds(3));

        expect(countWallpaperCalls(app)).toBe(0);
    });

    test("does not hold back choosing an album", async () => {
        const app = await createTimerApp();
        const albumId = await addTestAlbum(app, { pictureCount: 2 });
        await holdChanges(app);

        await app.store.dispatch(chooseSource({ screens: ["home"], albumId }));

        expect(getCurrentPicture(app).albumId).toBe(albumId);
    });
});

describe("system registrations", () => {
    test("a fresh install sets no wallpaper, alarm or lock monitor", async () => {
        const app = await createTestStore();

        await runJobAfter(app, 600);

        expect(getDeviceState(app)).toMatchObject({
            home: null,
            lock: null,
            alarm: null,
            isLockMonitorRunning: false,
            widget: { isSetUp: false }
        });
    });

    test.each([
        ["12:30", { time: Date.parse("2027-01-11T12:30Z"), allowWhileIdle: true }],
        ["14:00", { time: Date.parse("2027-01-11T13:00Z"), allowWhileIdle: false }]
    ])(
        "the alarm is the earlier of the timer and a rule at %s",
        async (start, expectedAlarm) => {
            const app = await createTimerApp();

            await addTestRule(app, { albumId: app.albumId, start, end: "20:00" });

            expect(getDeviceState(app).alarm).toEqual(expectedAlarm);
        }
    );

    test("the alarm after a failed change is 15 minutes ahead", async () => {
        const app = await createTimerApp();
        app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));

        await runJobAfter(app, 60);

        expect(getDeviceState(app).alarm.time).toBe(Date.parse("2027-01-11T13:15Z"));
    });

    test.each([
        ["a timer", (app) => configureScreen(app, { trigger: "timer" })],
        ["Pause", (app) => configureScreen(app, { paused: true })],
        [
            "a single picture",
            (app) => {
                const [pictureId] = getPictureIds(app, app.albumId);
                return app.store.dispatch(chooseSource({ screens: ["home"], pictureId }));
            }
        ]
    ])("the lock monitor stops for %s", async (description, edit) => {
        const app = await createTestStore({ pictureCount: 2 });

        await edit(app);

        expect(getDeviceState(app).isLockMonitorRunning).toBe(false);
    });

    test("the lock monitor runs for a rule that wins only later", async () => {
        const app = await createTestStore({ pictureCount: 2, screens: [] });

        await addTestRule(app, { albumId: app.albumId, start: "22:00", end: "06:00" });

        expect(getDeviceState(app).isLockMonitorRunning).toBe(true);
    });
});

describe("rendering ahead", () => {
    test("each trigger sets a file that was rendered before it", async () => {
        const app = await createTestStore({ pictureCount: 4 });

        for (let lockIndex = 0; lockIndex < 10; lockIndex += 1) {
            const renderedPaths = app.services.files.getPaths("rendered");
            await app.services.wallpaper.lockScreen();
            expect(renderedPaths).toContain(getDeviceState(app).home.path);
        }
    });

    test("a job near its deadline renders nothing ahead", async () => {
        const { services } = await createTestStore({ pictureCount: 4 });
        services.files.clearCalls();

        await services.wallpaper.fireTrigger("next", {
            deadline: services.clock.now() + 1000
        });

        expect(services.files.getCalls("writeBytes")).toEqual([]);
    });
});
