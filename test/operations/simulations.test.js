import { addDays, minutesToMilliseconds } from "date-fns";
import { range } from "es-toolkit";

import { updateAlbum } from "@/operations/albums";
import { chooseSource } from "@/operations/schedule";

import { createRandom } from "../../dev/services/random";
import { createFakeServices } from "../support/fakeServices";
import { createPhoto } from "../support/photos";
import {
    addTestRule,
    configureScreen,
    countWallpaperCalls,
    followTestDirectory,
    getCurrentPicture
} from "../support/scenarios";
import {
    addTestAlbum,
    createTestStore,
    startBackgroundStore
} from "../support/testStore";

// Berlin's clocks go back on 31 October, which is day 13.
const START_TIME = Date.parse("2027-10-18T10:00:00Z");
const TIME_ZONE_CHANGE_TIME = addDays(START_TIME, 20).getTime();
const END_TIME = addDays(START_TIME, 30).getTime();
const MAX_DELAY_MS = minutesToMilliseconds(20);
const THROWING_JOB_INDEX = 11;

const isNight = (date) => date.getHours() >= 22 || date.getHours() < 6;

const createApp = (options) => {
    global.setTimeZone("Europe/Berlin");
    const services = createFakeServices({ screenSize: { width: 9, height: 20 } });
    services.clock.setTime(START_TIME);
    return createTestStore({ services, ...options });
};

const addNightRule = async (app, pictureCount) => {
    const albumId = await addTestAlbum(app, { name: "Night", pictureCount });
    await addTestRule(app, { albumId, start: "22:00", end: "06:00" });
    return albumId;
};

/**
 * Runs 30 days of alarms, each up to 20 minutes late and often in a new process, with one
 * job that throws, a DST change and a move to Helsinki. Returns a record of each job.
 */
const simulateMonth = async (firstApp) => {
    const { clock, wallpaper, files } = firstApp.services;
    const { getNumber } = createRandom(7);
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    const jobs = [];
    let app = firstApp;

    const runJob = async (trigger) => {
        const callCount = countWallpaperCalls(app);
        if (getNumber() < 0.2) app = startBackgroundStore(app.services);
        await wallpaper.fireTrigger(trigger);
        const date = new Date(clock.now());
        jobs.push({
            isNight: isNight(date),
            minuteOfDay: date.getHours() * 60 + date.getMinutes(),
            picture: getCurrentPicture(app),
            hasChanged: countWallpaperCalls(app) > callCount,
            fileCount: files.getPaths().length
        });
    };

    while (clock.now() < END_TIME) {
        const jobTime =
            wallpaper.getDeviceState().alarm.time +
            Math.floor(getNumber() * MAX_DELAY_MS);
        if (clock.now() < TIME_ZONE_CHANGE_TIME && jobTime >= TIME_ZONE_CHANGE_TIME) {
            clock.setTime(TIME_ZONE_CHANGE_TIME);
            global.setTimeZone("Europe/Helsinki");
            await runJob("timeChange");
            continue;
        }
        clock.setTime(jobTime);
        if (jobs.length === THROWING_JOB_INDEX) {
            wallpaper.rejectNextCall(new Error("system service died"), "isCharging");
            await wallpaper.fireTrigger("alarm");
            await runJob("periodic");
        } else {
            await runJob("alarm");
        }
    }

    expect(consoleError).toHaveBeenCalledTimes(1);
    consoleError.mockRestore();
    return jobs;
};

const createDayAndNightApp = async (nightPictureCount) => {
    const app = await createApp({ pictureCount: 12 });
    await configureScreen(app, { trigger: "timer", intervalMin: 120 });
    return { ...app, nightAlbumId: await addNightRule(app, nightPictureCount) };
};

test("the right album shows after every job", async () => {
    const app = await createDayAndNightApp(3);

    const jobs = await simulateMonth(app);

    expect(jobs.map(({ picture }) => picture.albumId)).toEqual(
        jobs.map((job) => (job.isNight ? app.nightAlbumId : app.albumId))
    );
});

test("a daily 05:00 change does not drift", async () => {
    const app = await createApp({ pictureCount: 12 });
    await configureScreen(app, { trigger: "timer", intervalMin: 1440 });
    await addTestRule(app, { albumId: app.albumId, start: "05:00", end: "05:00" });

    const changes = (await simulateMonth(app)).filter(({ hasChanged }) => hasChanged);

    expect(changes).toHaveLength(31);
    expect(
        changes.filter(({ minuteOfDay }) => minuteOfDay < 300 || minuteOfDay >= 320)
    ).toEqual([]);
});

test("a nightly rule causes no repeat in a 1,500-picture album", async () => {
    const app = await createApp();
    const { bytes } = createPhoto({ width: 9, height: 20 });
    const albumId = await followTestDirectory(
        app,
        range(1500).map((index) => ({ name: `${index}.jpg`, bytes }))
    );
    await app.store.dispatch(updateAlbum({ albumId, directory: null }));
    await app.store.dispatch(chooseSource({ screens: ["home"], albumId }));
    await configureScreen(app, { trigger: "timer", intervalMin: 60 });
    await addNightRule(app, 1);

    const jobs = await simulateMonth(app);

    const dayIds = jobs
        .filter((job) => job.hasChanged && !job.isNight)
        .map(({ picture }) => picture.id);
    expect(dayIds.length).toBeGreaterThan(400);
    expect(new Set(dayIds).size).toBe(dayIds.length);
});

test("a one-picture album is set once a night", async () => {
    const jobs = await simulateMonth(await createDayAndNightApp(1));

    expect(jobs.filter((job) => job.isNight && job.hasChanged)).toHaveLength(30);
});

test("the number of files does not grow", async () => {
    const jobs = await simulateMonth(await createDayAndNightApp(3));

    const getMaxFileCount = (someJobs) =>
        Math.max(...someJobs.map(({ fileCount }) => fileCount));
    expect(getMaxFileCount(jobs)).toBe(getMaxFileCount(jobs.slice(0, 24)));
});
