import { fireEvent, screen } from "@testing-library/react-native";
import { hoursToMilliseconds } from "date-fns";
import { range } from "es-toolkit";

import { activateManualMode, saveMode } from "@/operations/modes";
import { chooseSource, updateSettings } from "@/operations/schedule";
import { addPictures } from "@/state/actions";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { selectModes, selectTimeRules } from "@/state/selectors/schedule";

import { enterName, pressButton, pressControl } from "../support/controls";
import { flushUpdates, renderApp } from "../support/renderApp";
import {
    addTestRule,
    configureScreen,
    enableDeviceMode,
    getCurrentPicture,
    getPictureIds
} from "../support/scenarios";
import {
    chooseOption,
    createDayAndNight,
    getShownAlbumId,
    getWallpaperPath,
    pickTime,
    renderRoute
} from "../support/scheduleScreens";
import { addTestAlbum, createTestStore } from "../support/testStore";

// The clock stands at 12:00 on a Monday.
const MIDDAY = { start: "11:00", end: "14:00" };

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
const getRules = ({ store }) => selectTimeRules(store.getState(), "home");
const getModes = ({ store }) => selectModes(store.getState());

const addHolidayMode = ({ store, nightId }) =>
    store.dispatch(saveMode({ name: "Holiday", homeAlbumId: nightId }));

describe("current wallpapers", () => {
    test("disables the controls of a screen that is not set up", async () => {
        await renderApp({ initialUrl: "/schedule" });

        for (const label of ["Previous on Home", "Pause Home", "Next on Home"]) {
            expect(screen.getByLabelText(label)).toBeDisabled();
        }
    });

    test("sets up a screen from its empty preview", async () => {
        const app = await renderRoute(await createDayAndNight(), "/schedule");

        await pressButton("Choose an album for Lock");
        await pressButton(/^Night/);

        expect(getShownAlbumId(app, "lock")).toBe(app.nightId);
    });

    test("returns to the earlier picture with Previous", async () => {
        const app = await renderApp({ pictureCount: 3, initialUrl: "/schedule" });
        const expectedPath = getWallpaperPath(app);

        await pressButton("Next on Home");
        await pressButton("Previous on Home");

        expect(getWallpaperPath(app)).toBe(expectedPath);
    });

    test.each(["חופשה (2026)", "رحلة الصيف"])(
        "isolates the right-to-left name %s in a status line",
        async (name) => {
            await renderApp({ name, pictureCount: 2, initialUrl: "/schedule" });

            expectText(`\u200e\u2068${name}\u2069, default album`);
        }
    );

    test("pauses both screens with one control while Lock mirrors Home", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        await configureScreen(app, { mirrorHome: true }, "lock");
        await renderRoute(app, "/schedule");

        await pressButton("Pause Home and Lock");

        expect(screen.getAllByText("Paused")).toHaveLength(2);
    });
});

describe("a double tap", () => {
    const tapTwice = async (label) => {
        const control = screen.getByLabelText(label);
        fireEvent.press(control);
        fireEvent.press(control);
        await flushUpdates();
    };

    test.each(["View Home wallpaper", /^Effects/, "Add time rule", /^Night, 22:00/])(
        "on %s opens one screen",
        async (label) => {
            const app = await createDayAndNight();
            await addTestRule(app, {
                albumId: app.nightId,
                start: "22:00",
                end: "06:00"
            });
            await renderRoute(app, "/schedule");

            await tapTwice(label);
            await pressButton("Back");

            expect(screen.getByLabelText("Next on Home")).toBeOnTheScreen();
        }
    );

    test("on a time opens one picker", async () => {
        const { services } = await renderApp({ initialUrl: "/rules/edit?target=home" });

        await tapTwice("From 22:00");

        expect(services.pickers.getCalls("pickTime")).toHaveLength(1);
    });
});

describe("screen settings", () => {
    test("hides Lock's source, trigger and rules behind Same as Home", async () => {
        await renderApp({ pictureCount: 2, initialUrl: "/schedule" });

        await pressControl("radio", "Lock screen");
        await pressControl("switch", "Same as Home");

        ["Default album", "Change", /^Time rules/].forEach(expectNoText);
        expectText("Effects");
    });

    test("sets a single picture on the selected screen", async () => {
        const app = await renderRoute(await createDayAndNight(), "/schedule");

        await pressControl("radio", "Lock screen");
        await chooseOption(/Default album$/, /^Single picture/);
        await pressControl("radio", "Night");
        await pressControl("radio", "Picture 2 of 2");

        expect(getCurrentPicture(app, "lock").id).toBe(
            getPictureIds(app, app.nightId)[1]
        );
    });

    test("opens the picture chooser at the chosen picture", async () => {
        const app = await createDayAndNight();
        const albumId = await addTestAlbum(app, { name: "Large", pictureCount: 1 });
        const [firstPicture] = selectAlbumPictures(app.store.getState(), albumId);
        const pictures = range(2, 1001).map((number) => ({
            ...firstPicture,
            id: `picture${number}`
        }));
        app.store.dispatch(addPictures({ albumId, pictures, failedFiles: [] }));
        await app.store.dispatch(
            chooseSource({ screens: ["home"], pictureId: "picture900" })
        );

        await renderRoute(app, "/choose-picture?target=home");

        expect(screen.getByLabelText("Picture 900 of 1,000")).toBeChecked();
    });

    test("says what wins when the chosen album does not", async () => {
        const app = await createDayAndNight({ screens: [] });
        await addTestRule(app, { albumId: app.nightId, ...MIDDAY });
        await renderRoute(app, "/schedule");

        await chooseOption(/Default album$/, /^Day/);

        expectText("Saved. Home uses Night until 14:00, because a time rule wins.");
    });
});

describe("banners", () => {
    const failNextChange = async () => {
        const app = await renderApp({ pictureCount: 2, initialUrl: "/schedule" });
        app.services.wallpaper.rejectNextCall(new Error("setStream returned 0"));
        await pressButton("Next on Home");
        expectText("Home wallpaper didn’t change");
        return app;
    };

    test("retries a failed change", async () => {
        const app = await failNextChange();
        const initialPath = getWallpaperPath(app);

        await pressButton("Try again");

        expect(getWallpaperPath(app)).not.toBe(initialPath);
        expectNoText("Home wallpaper didn’t change");
    });

    test("dismisses a failed change", async () => {
        await failNextChange();

        await pressButton("Dismiss notice");

        expectNoText("Home wallpaper didn’t change");
    });

    test("names an empty default album", async () => {
        const app = await createTestStore();
        const albumId = await addTestAlbum(app, { name: "Trip" });
        await app.store.dispatch(chooseSource({ screens: ["home"], albumId }));

        await renderRoute(app, "/schedule");

        expectText("Trip has no pictures, so the wallpaper stays as it is.");
    });

    test("offers a default album when no rule applies", async () => {
        const app = await createDayAndNight({ screens: [] });
        await addTestRule(app, { albumId: app.nightId, start: "22:00", end: "06:00" });
        await renderRoute(app, "/schedule");
        expectText("Nothing to show on Home");

        await pressButton("Choose a default album");
        await pressButton(/^Day/);

        expectNoText("Nothing to show on Home");
    });

    test("says that changes were overdue", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        await configureScreen(app, { trigger: "timer" });
        app.services.clock.advance(hoursToMilliseconds(9));

        await renderRoute(app, "/schedule");

        expectText("Changes are running late");
    });

    test("opens the battery settings when the lock monitor is stopped", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        app.services.wallpaper.setDeviceState({ allowsLockMonitor: false });
        await renderRoute(app, "/schedule");

        await pressButton("Open battery settings");

        expectText("Changing on lock has stopped");
        expect(app.services.wallpaper.getCalls("openBatterySettings")).toHaveLength(1);
    });

    test("says that battery saver holds changes back", async () => {
        const app = await createTestStore({ pictureCount: 2 });
        app.services.wallpaper.setDeviceState({ isBatterySaver: true });
        await app.store.dispatch(updateSettings({ pauseOnBatterySaver: true }));

        await renderRoute(app, "/schedule");

        expectText("Battery saver is on");
    });

    test("ends a manual mode that overrides the schedule", async () => {
        const app = await createDayAndNight();
        await app.store.dispatch(activateManualMode(await addHolidayMode(app)));
        await renderRoute(app, "/schedule");
        expectText(/^Home uses Night while Holiday is on/);

        await pressButton("Back to normal schedule");

        expect(getShownAlbumId(app)).toBe(app.dayId);
    });
});

describe("time rules", () => {
    const renderOverlap = async () => {
        const app = await createDayAndNight();
        await addTestRule(app, { albumId: app.nightId, ...MIDDAY });
        await addTestRule(app, { albumId: app.dayId, start: "09:00", end: "13:00" });
        return renderRoute(app, "/schedule");
    };

    test("draws today's timeline from the winning rules", async () => {
        await renderOverlap();

        expect(screen.getByLabelText(/^Today/)).toHaveAccessibleName(
            "Today: Day from 00:00, Night from 11:00, Day from 14:00"
        );
    });

    test("applies a rule that is moved above the winner", async () => {
        const app = await renderOverlap();

        await pressButton("Reorder rules");
        await pressButton("Move Day up");

        expect(getShownAlbumId(app)).toBe(app.dayId);
    });

    test("reverses the winner from the overlap warning", async () => {
        await renderOverlap();

        await pressButton("Let Day win");

        expectText("Day and Night overlap every day from 11:00 to 13:00. Day wins.");
    });
});

describe("rule editor", () => {
    const renderSavedRule = async () => {
        const app = await createDayAndNight();
        const ruleId = await addTestRule(app, { albumId: app.nightId, ...MIDDAY });
        return renderRoute(app, `/rules/edit?ruleId=${ruleId}`);
    };

    test("refuses a rule without an album or a day", async () => {
        const app = await renderRoute(
            await createDayAndNight(),
            "/rules/edit?target=home"
        );
        await pressControl("radio", "Sat, Sun");
        await pressControl("checkbox", "Saturday");
        await pressControl("checkbox", "Sunday");

        await pressButton("Save");

        expect(screen.getByRole("alert", { name: "Choose an album" })).toBeOnTheScreen();
        expectText("Choose at least one day");
        expect(getRules(app)).toEqual([]);
    });

    test("saves the edited hours and days", async () => {
        const app = await renderSavedRule();

        await pickTime(app, "Until 14:00", "18:30");
        await pressControl("checkbox", "Sunday");
        await pressButton("Save");

        expect(getRules(app)).toMatchObject([
            { start: "11:00", end: "18:30", weekdays: 0b0111111 }
        ]);
    });

    test("keeps the time when the picker is cancelled", async () => {
        await renderSavedRule();

        await pressButton("From 11:00");

        expect(screen.getByLabelText("From 11:00")).toBeOnTheScreen();
    });

    test("saves an all-day rule with equal start and end", async () => {
        const app = await renderSavedRule();

        await pressControl("switch", "All day");
        await pickTime(app, "From 00:00", "05:00");
        await pressButton("Save");

        expect(getRules(app)).toMatchObject([{ start: "05:00", end: "05:00" }]);
    });

    test("keeps the form and its edits when the save fails", async () => {
        const app = await renderSavedRule();
        await pickTime(app, "Until 14:00", "18:30");
        app.services.storage.rejectNextCall(new Error("SQLITE_FULL"));

        await pressButton("Save");

        expect(screen.getByLabelText("Until 18:30")).toBeOnTheScreen();
        expect(screen.getByLabelText("Dismiss message")).toBeOnTheScreen();
        expect(getRules(app)).toMatchObject([MIDDAY]);
    });

    test("asks before it discards edits", async () => {
        await renderSavedRule();
        await pressControl("checkbox", "Sunday");

        await pressButton("Back");

        expectText("Discard changes?");
    });

    test("deletes the rule after confirmation", async () => {
        const app = await renderSavedRule();

        await pressButton("Delete time rule");
        await pressButton("Delete");

        expect(getRules(app)).toEqual([]);
    });
});

describe("modes", () => {
    test("asks for albums when a mode without any is switched on", async () => {
        await renderRoute(await createDayAndNight(), "/settings");

        await pressControl("switch", "Dark theme");

        expectText("Show other albums while your phone uses its dark theme.");
    });

    test("ends an active device mode when it is switched off", async () => {
        const app = await createDayAndNight();
        app.services.wallpaper.setDeviceState({ isDoNotDisturb: true });
        await enableDeviceMode(app, "dnd", app.nightId);
        await renderRoute(app, "/settings");
        expectText("Home: Night · Active now");

        await pressControl("switch", "Do Not Disturb");

        expect(getShownAlbumId(app)).toBe(app.dayId);
    });

    test("adds a manual mode that its switch activates", async () => {
        const app = await renderRoute(await createDayAndNight(), "/settings");

        await pressButton("Add mode");
        enterName("Holiday");
        await chooseOption(/Home screen$/, /^Night/);
        await pressButton("Save");
        await pressControl("switch", "Holiday");

        expect(getShownAlbumId(app)).toBe(app.nightId);
    });

    test("refuses a manual mode without a name or an album", async () => {
        const app = await renderRoute(await createDayAndNight(), "/modes/edit");

        await pressButton("Save");

        ["Enter a name", "Choose an album for Home or Lock"].forEach(expectText);
        expect(getModes(app)).toHaveLength(3);
    });

    test("deletes a manual mode after confirmation", async () => {
        const app = await createDayAndNight();
        await renderRoute(app, `/modes/edit?modeId=${await addHolidayMode(app)}`);

        await pressButton("Delete mode");
        await pressButton("Delete");

        expect(getModes(app).map(({ kind }) => kind)).not.toContain("manual");
    });

    test("moves a mode down the winning order", async () => {
        const app = await renderApp({ initialUrl: "/settings" });

        await pressButton("Reorder modes");
        await pressButton("Move Do Not Disturb down");

        expect(getModes(app).map(({ kind }) => kind)).toEqual([
            "dark",
            "dnd",
            "charging"
        ]);
    });
});

describe("about", () => {
    test("shows the size of the app's files", async () => {
        const app = await createTestStore();
        await app.services.files.writeBytes("thumbnails/a.jpg", new Uint8Array(2500000));

        await renderRoute(app, "/settings");

        expectText(/^2\.5 MB · /);
    });

    test("shows the version", async () => {
        const { services } = await renderApp({ initialUrl: "/settings" });

        expectText(`Wallturn ${services.application.getVersion()}`);
    });

    test("expands a Help topic", async () => {
        await renderApp({ initialUrl: "/settings" });
        await pressButton(/^Help/);

        await pressButton("What uninstalling deletes");

        expectText(/^Uninstalling Wallturn/);
    });
});

test.each([
    "/rules/edit?ruleId=unknown",
    "/rules/edit?target=unknown",
    "/modes/edit?modeId=unknown",
    "/choose-picture"
])("shows the not-found screen for %s", async (initialUrl) => {
    await renderApp({ initialUrl });

    expectText("There’s nothing here");
});
