import { scenario } from "../fixtures";

const HOUR_MS = 60 * 60 * 1000;
const BOTH_SCREENS = ["home", "lock"];
const ALBUMS = [
    { name: "Cities", pictureCount: 4, sky: "dusk" },
    { name: "Camera", pictureCount: 3, sky: "day" },
    { name: "Work", pictureCount: 2, sky: "day" },
    { name: "Travels", pictureCount: 5, sky: "dusk", order: "sequential" },
    { name: "Night", pictureCount: 3, sky: "night" }
];

// A Friday night.
scenario.use({ startTime: "2027-01-15T23:30:00Z" });

const getButton = (page, name) => page.getByRole("button", { name });

const scrollTo = (locator) =>
    locator.evaluate((element) => element.scrollIntoView({ block: "start" }));

const scrollToTop = (page) =>
    page.getByRole("group", { name: "Current wallpapers" }).evaluate((element) => {
        for (let node = element; node; node = node.parentElement) node.scrollTop = 0;
    });

const openSchedule = async (app) => {
    const albums = await app.open({ route: "/schedule", albums: ALBUMS });
    return Object.fromEntries(
        albums.map(({ albumId }, index) => [ALBUMS[index].name, albumId])
    );
};

const updateScreen = (app, screen, changes) =>
    app.dispatch("updateScreen", { screen, changes });

const addLockRules = async (app, albumIds) => {
    for (const [name, start, end, weekdays] of [
        ["Night", "22:00", "06:00", 0b1111111],
        ["Work", "09:00", "17:00", 0b0011111],
        ["Cities", "21:00", "23:00", 0b0110000]
    ]) {
        const rule = { screen: "lock", albumId: albumIds[name], start, end, weekdays };
        await app.dispatch("saveTimeRule", rule);
    }
};

scenario("first use", async ({ app, page, capture }) => {
    await app.open({ route: "/schedule" });
    await capture("Nothing set up");
    const { albumId } = await app.addAlbum({ name: "Holiday" });
    await getButton(page, "Choose an album for Home").click();
    await capture("Album sheet");
    await getButton(page, /^Holiday/).click();
    await capture("Default album is empty");
    await app.navigate("/choose-picture?target=home");
    await capture("Single picture, no pictures");
    await getButton(page, "Back").click();
    await app.dispatch("deleteAlbum", albumId);
    const cities = await app.addAlbum(ALBUMS[0]);
    const rule = { screen: "home", start: "09:00", end: "17:00", weekdays: 0b0011111 };
    await app.dispatch("saveTimeRule", { ...rule, albumId: cities.albumId });
    await capture("Nothing resolves");
});

scenario("sources and triggers", async ({ app, page, capture }) => {
    const albumIds = await openSchedule(app);
    await app.dispatch("chooseSource", { screens: ["home"], albumId: albumIds.Travels });
    await updateScreen(app, "home", { trigger: "timer" });
    await getButton(page, "Next on Home").click();
    await scrollTo(page.getByRole("radio", { name: "Home screen" }));
    await capture("No rules");
    await getButton(page, /^Change/).click();
    await capture("Trigger");
    await page.getByRole("radio", { name: /^Timer/ }).click();
    await getButton(page, /^How often/).click();
    await capture("Interval");
    await page.getByRole("radio", { name: "Every 30 minutes" }).click();
    await getButton(page, /Default album/).click();
    await capture("Albums");
    await page.getByRole("radio", { name: /^Single picture/ }).click();
    await page.getByRole("radio", { name: "Travels" }).click();
    await capture("Choose a single picture");
    await page.getByRole("radio", { name: "Picture 4 of 5" }).click();
    await scrollToTop(page);
    await capture("Single picture");
});

scenario("time rules", async ({ app, page, capture }) => {
    const albumIds = await openSchedule(app);
    await app.dispatch("chooseSource", { screens: ["home"], albumId: albumIds.Travels });
    await app.dispatch("chooseSource", { screens: ["lock"], albumId: albumIds.Camera });
    await updateScreen(app, "home", { trigger: "timer" });
    await updateScreen(app, "lock", { clockShadeOnly: true, crossfade: true });
    await addLockRules(app, albumIds);
    await page.getByRole("radio", { name: "Lock screen" }).click();
    await scrollToTop(page);
    await capture("Current wallpapers");
    await scrollTo(page.getByRole("heading", { name: "Time rules" }));
    await capture("Timeline and overlap");
    await getButton(page, "Reorder rules").click();
    await capture("Reordering");
    await getButton(page, "Done reordering").click();
    await getButton(page, /^Cities, /).click();
    await capture("Edit rule");
    await getButton(page, "Delete time rule").click();
    await capture("Delete rule");
    await getButton(page, "Cancel").click();
    await getButton(page, "Back").click();
    await app.callService("clock.set24Hour", false);
    await getButton(page, "Add time rule").click();
    await capture("New rule, 12-hour clock");
    await page.getByRole("switch", { name: "All day" }).click();
    await page.getByRole("radio", { name: "Sat, Sun" }).click();
    await page.getByRole("checkbox", { name: "Saturday" }).click();
    await page.getByRole("checkbox", { name: "Sunday" }).click();
    await getButton(page, "Save").click();
    await capture("Rule errors");
    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await app.dispatch("chooseSource", { screens: ["lock"], albumId: albumIds.Work });
    await getButton(page, /Default album/).click();
    await page.getByRole("radio", { name: /^Camera/ }).click();
    await page.getByText(/^Saved/).waitFor();
    await capture("A rule wins over the choice");
});

scenario("holds and failures", async ({ app, page, capture }) => {
    const albumIds = await openSchedule(app);
    await app.dispatch("chooseSource", {
        screens: BOTH_SCREENS,
        albumId: albumIds.Travels
    });
    await page.getByRole("radio", { name: "Lock screen" }).click();
    await page.getByRole("switch", { name: "Same as Home" }).click();
    await capture("Mirrored");
    await page.getByRole("switch", { name: "Same as Home" }).click();
    await getButton(page, "Next on Lock").click();
    await getButton(page, "Pause Home").click();
    await capture("Paused");
    await getButton(page, "Resume Home").click();

    const modeId = await app.dispatch("saveMode", {
        name: "Holiday",
        lockAlbumId: albumIds.Night
    });
    await app.dispatch("activateManualMode", modeId);
    await capture("Mode override");
    await getButton(page, "Back to normal schedule").click();
    await scrollToTop(page);

    await app.dispatch("updateSettings", { pauseOnBatterySaver: true });
    await app.callService("wallpaper.changeDeviceState", { isBatterySaver: true });
    await capture("Battery saver");
    await app.callService("wallpaper.changeDeviceState", { isBatterySaver: false });

    await app.callService("wallpaper.rejectNextCall", new Error("setStream returned 0"));
    await getButton(page, "Next on Home").click();
    await scrollToTop(page);
    await capture("Set failed");
    await getButton(page, "Try again").click();

    await updateScreen(app, "home", { trigger: "timer" });
    await app.callService("wallpaper.setDeviceState", {
        allowsLockMonitor: false,
        alarm: null
    });
    await app.callService("clock.advance", 9 * HOUR_MS);
    await app.resume();
    await scrollToTop(page);
    await capture("Overdue, lock monitor stopped");
});

scenario("long names", async ({ app, page, capture }) => {
    const name = "Summer holidays in Schleswig-Holstein 26";
    const [{ albumId }] = await app.open({
        route: "/schedule",
        albums: [{ name, pictureCount: 2, screens: BOTH_SCREENS }]
    });
    for (const end of ["06:00", "22:00"]) {
        const rule = {
            screen: "home",
            albumId,
            start: "22:00",
            end,
            weekdays: 0b1010101
        };
        await app.dispatch("saveTimeRule", rule);
    }
    await capture("Long name");
    await scrollTo(page.getByRole("img", { name: /^Today/ }));
    await capture("Long name in rules");
});
