import { act } from "@testing-library/react-native";

import { pressButton, pressControl } from "./controls";
import { flushUpdates, renderApp } from "./renderApp";
import { getCurrentPicture } from "./scenarios";
import { addTestAlbum, createTestStore } from "./testStore";

/** Returns an app whose Home shows the album "Day", beside the unused album "Night". */
export const createDayAndNight = async (options) => {
    const app = await createTestStore({ name: "Day", pictureCount: 2, ...options });
    const nightId = await addTestAlbum(app, { name: "Night", pictureCount: 2 });
    return { ...app, dayId: app.albumId, nightId };
};

export const renderRoute = (app, initialUrl) => renderApp({ ...app, initialUrl });

/** Runs an event of the phone, such as a lock, under mounted screens. */
export const runDeviceEvent = async (fireDeviceEvent) => {
    await act(async () => {
        await fireDeviceEvent();
    });
    await flushUpdates();
};

export const chooseOption = async (rowLabel, optionLabel) => {
    await pressButton(rowLabel);
    await pressControl("radio", optionLabel);
};

export const pickTime = ({ services }, fieldLabel, time) => {
    services.pickers.queueTime(time);
    return pressButton(fieldLabel);
};

export const getShownAlbumId = (app, screen) => getCurrentPicture(app, screen).albumId;

/** Returns the path of the file that the phone last received for `screen`. */
export const getWallpaperPath = ({ services }, screen = "home") =>
    services.wallpaper.getDeviceState()[screen].path;
