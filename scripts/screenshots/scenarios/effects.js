import { scenario } from "../fixtures";

scenario("effects", async ({ app, page, capture }) => {
    const clickButton = (name) => page.getByRole("button", { name, exact: true }).click();
    const [{ pictureIds }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 8 }],
        route: "/effects?target=lock"
    });
    await capture("No wallpaper");

    await app.dispatch("setPictureNow", { pictureId: pictureIds[7], screens: ["lock"] });
    await page.getByRole("switch", { name: "Only behind the clock" }).click();
    await capture("Lock with clock shade");

    await clickButton("Make the clock readable");
    await page.getByRole("button", { name: "Dismiss message" }).waitFor();
    await capture("Clock made readable");
    await app.dispatch("dismissMessage");

    await clickButton("See the full preview");
    await capture("Controls hidden");
    await clickButton("Show controls");

    await page.getByRole("switch", { name: "Crossfade" }).click();
    await capture("Crossfade set-up");
    await clickButton("Cancel");

    await app.dispatch("updateScreen", { screen: "lock", changes: { crossfade: true } });
    await capture("Crossfade not set up");
    await clickButton("Back");

    await app.dispatch("updateScreen", {
        screen: "home",
        changes: { blur: 12, darken: 20 }
    });
    await app.dispatch("setPictureNow", { pictureId: pictureIds[3], screens: ["home"] });
    await app.navigate("/effects?target=home");
    await page.locator("canvas").waitFor();
    await capture("Home with blur");
    await clickButton("Back");

    await app.callService("wallpaper.setDeviceState", {
        crossfadeStatus: { home: "active", lock: "unavailable" }
    });
    await app.navigate("/effects?target=lock");
    await page.getByRole("radio", { name: "Whole picture" }).click();
    await capture("Whole picture, crossfade unavailable");
});
