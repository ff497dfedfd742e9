import { screen } from "@testing-library/react-native";
import { minutesToMilliseconds } from "date-fns";

import { savePictureCrop } from "@/operations/pictures";
import { selectQueue } from "@/state/selectors/rotation";

import { pressButton, pressControl } from "../support/controls";
import { createPhotos } from "../support/photos";
import { decodeBitmap, fillRect, getPixel } from "../support/pixels";
import { getCurrentPicture, getPictureIds } from "../support/scenarios";
import {
    chooseOption,
    createDayAndNight,
    getShownAlbumId,
    getWallpaperPath,
    pickTime,
    renderRoute,
    runDeviceEvent
} from "../support/scheduleScreens";
import { addTestAlbum, createTestStore } from "../support/testStore";

test("check 3: three locks show 3 different pictures of a shuffled album", async () => {
    const app = await createTestStore({ name: "Day", pictureCount: 3, screens: [] });
    await renderRoute(app, "/schedule");
    await chooseOption(/Default album$/, /^Day/);
    await chooseOption(/^Change/, /^On lock/);

    const paths = [];
    for (let lockCount = 0; lockCount < 3; lockCount += 1) {
        await runDeviceEvent(app.services.wallpaper.lockScreen);
        paths.push(getWallpaperPath(app));
    }

    expect(new Set(paths).size).toBe(3);
});

test("check 4: the queue of 2 pictures has 3 entries, the starred one twice", async () => {
    const app = await createTestStore({ name: "Day", pictureCount: 2, screens: [] });
    const [starredId, otherId] = getPictureIds(app, app.albumId);
    await renderRoute(app, `/albums/${app.albumId}`);

    await pressControl("switch", "Star picture 1");
    await pressButton("Back");
    await pressControl("tab", "Schedule");
    await chooseOption(/Default album$/, /^Day/);

    const { pictureIds } = selectQueue(app.store.getState(), "home", app.albumId);
    expect([...pictureIds].sort()).toEqual([starredId, starredId, otherId].sort());
});

test("check 5: Next uses a 22:00–06:00 rule at 23:30 and the default at 07:00", async () => {
    const app = await renderRoute(await createDayAndNight(), "/schedule");
    await pressButton("Add time rule");
    await chooseOption(/Album for Home$/, /^Night/);
    await pickTime(app, /^From/, "22:00");
    await pickTime(app, /^Until/, "06:00");
    await pressButton("Save");

    app.services.clock.setTime("2027-01-11T23:30:00Z");
    await pressButton("Next on Home");
    expect(getShownAlbumId(app)).toBe(app.nightId);
    expect(screen.getByText("Night, until 06:00")).toBeOnTheScreen();

    app.services.clock.setTime("2027-01-12T07:00:00Z");
    await pressButton("Next on Home");
    expect(getShownAlbumId(app)).toBe(app.dayId);
    expect(screen.getByText("Day, default album")).toBeOnTheScreen();
});

test("check 6: the widget's Next sets one picture on both screens, each with its crop", async () => {
    const app = await createTestStore();
    const { store, services } = app;
    // Red on the left and blue on the right.
    const photos = createPhotos(2, {
        width: 216,
        color: "blue",
        draw: (canvas) => fillRect(canvas, "red", { x: 0, y: 0, width: 108, height: 120 })
    });
    const albumId = await addTestAlbum(app, { name: "Day", order: "sequential", photos });
    const [, pictureId] = getPictureIds(app, albumId);
    for (const [target, offsetX] of Object.entries({ home: -1, lock: 1 })) {
        const crop = { fit: "fill", scale: 1, offsetX, offsetY: 0 };
        await store.dispatch(savePictureCrop({ pictureId, screen: target, crop }));
    }
    await renderRoute(app, "/schedule");
    await chooseOption(/Default album$/, /^Day/);
    await pressControl("radio", "Lock screen");
    await pressControl("switch", "Same as Home");

    await runDeviceEvent(() => services.wallpaper.fireTrigger("next"));

    const { home, lock } = services.wallpaper.getDeviceState();
    const getCenterChannels = ({ bytes }) =>
        getPixel(decodeBitmap(bytes), 27, 60).map((channel) => Math.round(channel / 255));
    expect(getCurrentPicture(app, "home").id).toBe(pictureId);
    expect(getCurrentPicture(app, "lock").id).toBe(pictureId);
    expect(getCenterChannels(home)).toEqual([1, 0, 0, 1]);
    expect(getCenterChannels(lock)).toEqual([0, 0, 1, 1]);
});

test("check 8: Charging mode uses its album until the phone is unplugged", async () => {
    const app = await renderRoute(await createDayAndNight(), "/settings");
    const { wallpaper } = app.services;
    await pressButton("Charging, Choose albums");
    await chooseOption(/Home screen$/, /^Night/);
    await pressButton("Save");
    expect(getShownAlbumId(app)).toBe(app.dayId);

    await runDeviceEvent(() => wallpaper.changeDeviceState({ isCharging: true }));
    await runDeviceEvent(wallpaper.lockScreen);
    expect(getShownAlbumId(app)).toBe(app.nightId);

    await runDeviceEvent(() => wallpaper.changeDeviceState({ isCharging: false }));
    expect(getShownAlbumId(app)).toBe(app.dayId);
});

test("check 9: battery saver holds a 15 min timer for 20 min, but not Next", async () => {
    const app = await renderRoute(
        await createTestStore({ pictureCount: 3 }),
        "/settings"
    );
    const { wallpaper } = app.services;
    await pressControl("switch", "Pause on battery saver");
    await pressControl("tab", "Schedule");
    await chooseOption(/^Change/, /^Timer/);
    await chooseOption(/^How often/, "Every 15 minutes");
    await runDeviceEvent(() => wallpaper.changeDeviceState({ isBatterySaver: true }));
    const initialPath = getWallpaperPath(app);

    await runDeviceEvent(() => wallpaper.advanceTime(minutesToMilliseconds(20)));
    expect(getWallpaperPath(app)).toBe(initialPath);
    expect(screen.getByText("Paused by battery saver")).toBeOnTheScreen();

    await pressButton("Next on Home");
    expect(getWallpaperPath(app)).not.toBe(initialPath);
});
