import "./support/mockNativeLibraries";

import { millisecondsInMinute } from "date-fns/constants";

import { saveMode } from "@/operations/modes";
import { updateScreen } from "@/operations/schedule";
import { showNextPicture } from "@/operations/wallpaper/manualChanges";
import { hydrateStore } from "@/state/persistenceThunks";
import { createStore } from "@/state/store";

import { createFakeServices } from "../support/fakeServices";
import { addTestAlbum, createTestStore } from "../support/testStore";
import { findEnumValues, readKotlinFile } from "./support/kotlinSource";

jest.mock("@/App", () => {
    throw new Error("A background start must not evaluate src/App.js");
});

const INTERVAL_MIN = 15;
const KOTLIN_TRIGGERS = findEnumValues(readKotlinFile("Trigger"));

/** Returns an app with a history on Home, a timer and an inactive mode. */
const createConfiguredApp = async (homeTrigger) => {
    const app = await createTestStore({ pictureCount: 3 });
    const changes = { trigger: homeTrigger, intervalMin: INTERVAL_MIN };
    await app.store.dispatch(updateScreen({ screen: "home", changes }));
    await app.store.dispatch(showNextPicture("home"));
    const homeAlbumId = await addTestAlbum(app, { name: "Work", pictureCount: 1 });
    const modeId = await app.store.dispatch(saveMode({ name: "Work", homeAlbumId }));
    return { ...app, modeId };
};

const copyStorage = async (source, target) =>
    target.storage.set(await source.storage.get(await source.storage.getKeys()));

const copyDirectory = async (source, target, directory) => {
    for (const { name, isDirectory } of await source.files.list(directory)) {
        const path = `${directory}/${name}`;
        if (isDirectory) await copyDirectory(source, target, path);
        else await target.files.writeBytes(path, await source.files.readBytes(path));
    }
};

/** Evaluates index.js in a new module registry, on the stored data of `app`. */
const startProcess = async (app, elapsedMin) => {
    const now = app.services.clock.now() + elapsedMin * millisecondsInMinute;
    jest.spyOn(Date, "now").mockReturnValue(now);
    jest.resetModules();
    const device = { ...require("@/services/files"), ...require("@/services/storage") };
    await copyStorage(app.services, device);
    await copyDirectory(app.services, device, "pictures");

    require("../../index");

    const { WallpaperModule } = require("../../modules/wallpaper");
    const tasks = Object.fromEntries(require("expo-task-manager").defineTask.mock.calls);
    const { registerTaskAsync } = require("expo-background-task");

    /** Runs the task that was registered for `trigger`, with the data that Kotlin sends. */
    const runTask = async (trigger) => {
        // Android can only run a task whose registration has finished.
        await new Promise(setImmediate);
        if (trigger === "periodic") return tasks[registerTaskAsync.mock.calls[0][0]]({});
        const [taskName] = WallpaperModule.registerTriggerTask.mock.calls[0];
        const modeData = trigger === "mode" ? { modeId: app.modeId } : {};
        return tasks[taskName]({ data: { trigger, deadline: now + 20000, ...modeData } });
    };
    return { device, WallpaperModule, registerTaskAsync, runTask, now };
};

const readSavedHome = async (device) => {
    const services = createFakeServices();
    await copyStorage(device, services);
    const store = createStore(services);
    await store.dispatch(hydrateStore());
    return store.getState().rotation.home;
};

// Where no timer is due, only the handling of that trigger name can cause the change.
const TRIGGER_CASES = [
    { trigger: "alarm", homeTrigger: "timer", elapsedMin: INTERVAL_MIN },
    { trigger: "boot", homeTrigger: "timer", elapsedMin: INTERVAL_MIN },
    { trigger: "deviceState", homeTrigger: "timer", elapsedMin: INTERVAL_MIN },
    { trigger: "lock", homeTrigger: "onLock", elapsedMin: 1 },
    { trigger: "mode", homeTrigger: "timer", elapsedMin: 1 },
    { trigger: "next", homeTrigger: "timer", elapsedMin: 1 },
    { trigger: "periodic", homeTrigger: "timer", elapsedMin: INTERVAL_MIN },
    { trigger: "previous", homeTrigger: "timer", elapsedMin: 1 },
    { trigger: "timeChange", homeTrigger: "timer", elapsedMin: INTERVAL_MIN }
];

afterEach(() => jest.restoreAllMocks());

test("the cases cover exactly the Kotlin triggers and the periodic job", () => {
    expect(TRIGGER_CASES.map(({ trigger }) => trigger)).toEqual(
        [...KOTLIN_TRIGGERS, "periodic"].sort()
    );
});

test.each(TRIGGER_CASES)(
    "$trigger sets and saves a new wallpaper before its task settles",
    async ({ trigger, homeTrigger, elapsedMin }) => {
        const app = await createConfiguredApp(homeTrigger);
        const { currentPictureId } = app.store.getState().rotation.home;
        const { device, WallpaperModule, runTask } = await startProcess(app, elapsedMin);

        await runTask(trigger);

        const wallpaperCalls = [...WallpaperModule.setWallpaper.mock.calls];
        const savedHome = await readSavedHome(device);
        expect(savedHome.currentPictureId).not.toBe(currentPictureId);
        expect(wallpaperCalls).toEqual([
            ["home", device.files.getUri(savedHome.renderedPath), false]
        ]);
    }
);

test("boot schedules the alarm again without a change when none is due", async () => {
    const { WallpaperModule, runTask, now } = await startProcess(
        await createConfiguredApp("timer"),
        5
    );

    await runTask("boot");

    expect(WallpaperModule.setWallpaper).not.toHaveBeenCalled();
    expect(WallpaperModule.setAlarm.mock.calls).toEqual([
        [now + 10 * millisecondsInMinute, false]
    ]);
});

test("a job passes only arguments that the Kotlin signatures accept", async () => {
    const { WallpaperModule, runTask } = await startProcess(
        await createConfiguredApp("onLock"),
        1
    );

    await runTask("lock");

    const results = Object.values(WallpaperModule).flatMap(({ mock }) => mock.results);
    const outcomes = await Promise.allSettled(results.map(({ value }) => value));
    expect(outcomes.filter(({ status }) => status === "rejected")).toEqual([]);
});

test("registers the periodic job with an interval of 15 minutes", async () => {
    const { registerTaskAsync, runTask } = await startProcess(
        await createConfiguredApp("timer"),
        1
    );

    await runTask("boot");

    expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), {
        minimumInterval: 15
    });
});
