import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const MINUTE_MS = 60 * 1000;
const ALBUMS = [
    { name: "Day", pictureCount: 2, screens: ["home", "lock"] },
    { name: "Night", pictureCount: 2, sky: "night" }
];

const getButton = (page, name) => page.getByRole("button", { name });

const chooseOption = async (page, rowName, optionName) => {
    await getButton(page, rowName).click();
    await page.getByRole("radio", { name: optionName }).click();
};

const getWallpaperPath = async (app) =>
    (await app.callService("wallpaper.getDeviceState")).home.path;

test("a time rule takes over Lock between its hours", async ({ app, page }) => {
    await app.open({ route: "/schedule", albums: ALBUMS });
    await page.getByRole("radio", { name: "Lock screen" }).click();
    await getButton(page, "Add time rule").click();
    await chooseOption(page, /Album for Lock$/, /^Night/);
    await getButton(page, /^From/).click();
    await page.getByLabel("Time", { exact: true }).fill("12:30");
    await getButton(page, /^OK$/).click();
    await app.callService("pickers.queueTime", "13:00");
    await getButton(page, /^Until/).click();
    await getButton(page, "Save").click();
    await expect(getButton(page, "Night, 12:30 – 13:00 · Every day")).toBeVisible();

    await app.callService("wallpaper.advanceTime", 35 * MINUTE_MS);
    await expect(page.getByText("Night, until 13:00")).toBeVisible();
    expect(await findAccessibilityViolations(page)).toEqual([]);

    await app.callService("wallpaper.advanceTime", 30 * MINUTE_MS);
    await expect(page.getByText("Day, default album")).toHaveCount(2);
});

test("Charging mode shows its album while plugged in", async ({ app, page }) => {
    await app.open({ route: "/settings", albums: ALBUMS });
    await page.getByRole("switch", { name: "Charging" }).click();
    await chooseOption(page, /Home screen$/, /^Night/);
    await getButton(page, "Save").click();
    await expect(page.getByRole("switch", { name: "Charging" })).toBeChecked();
    await page.getByRole("tab", { name: "Schedule" }).click();

    await app.callService("wallpaper.changeDeviceState", { isCharging: true });
    await expect(page.getByText("Night, while charging")).toBeVisible();

    await app.callService("wallpaper.changeDeviceState", { isCharging: false });
    await expect(page.getByText("Day, default album")).toHaveCount(2);
});

test("battery saver holds the timer back, but not Next", async ({ app, page }) => {
    await app.open({ route: "/settings", albums: [ALBUMS[0]] });
    await page.getByRole("switch", { name: "Pause on battery saver" }).click();
    await page.getByRole("tab", { name: "Schedule" }).click();
    await chooseOption(page, /^Change/, /^Timer/);
    await chooseOption(page, /^How often/, "Every 15 minutes");
    await app.callService("wallpaper.changeDeviceState", { isBatterySaver: true });
    const initialPath = await getWallpaperPath(app);

    await app.callService("wallpaper.advanceTime", 20 * MINUTE_MS);
    await expect(page.getByText("Battery saver is on")).toBeVisible();
    expect(await getWallpaperPath(app)).toBe(initialPath);

    await getButton(page, "Next on Home").click();
    await expect.poll(() => getWallpaperPath(app)).not.toBe(initialPath);
});
