import { doubleTap, getCenter } from "../../../test/e2e/support/touch";
import { scenario } from "../fixtures";

scenario("album viewer", async ({ app, page, capture }) => {
    const clickButton = (name) => page.getByRole("button", { name, exact: true }).click();
    const [{ albumId, pictureIds }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 12 }],
        route: ([album]) =>
            `/viewer/album?albumId=${album.albumId}&pictureId=${album.pictureIds[10]}`
    });
    await clickButton("Star");
    await capture("Album");

    const center = await getCenter(page.getByRole("img", { name: /^Travels, picture/ }));
    await page.mouse.click(center.x, center.y);
    await page.getByRole("button", { name: "Set now" }).waitFor({ state: "hidden" });
    await capture("Controls hidden");

    await doubleTap(page, center);
    await page.getByTestId("picture-page").nth(1).locator("img").nth(1).waitFor();
    await capture("Zoomed");
    await doubleTap(page, center);

    await clickButton("Previous picture");
    await capture("Whole picture");

    await clickButton("Set now");
    await capture("Set now");
    await app.callService("wallpaper.rejectNextCall", new Error("setStream returned 0"));
    await clickButton("Home screen");
    await page.getByRole("alert").waitFor();
    await capture("Set now failed");
    await page.keyboard.press("Escape");

    await clickButton("Remove from album");
    await capture("Remove");
    await clickButton("Cancel");

    const { pictures } = await app.getState();
    await app.callService("files.remove", pictures[albumId][0][0].localPath);
    await clickButton("Back");
    await app.navigate(`/viewer/album?albumId=${albumId}&pictureId=${pictureIds[0]}`);
    await capture("Missing file");

    await app.dispatch("removePictures", { albumId, pictureIds });
    await capture("No pictures left");
});

scenario("current wallpapers", async ({ app, page, capture }) => {
    const [{ pictureIds }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 7 }],
        route: "/viewer/current?target=home"
    });
    await capture("Nothing set");

    await app.dispatch("setPictureNow", { pictureId: pictureIds[6], screens: ["home"] });
    await app.dispatch("setPictureNow", { pictureId: pictureIds[4], screens: ["lock"] });
    await capture("Current Home");

    await page.getByRole("button", { name: "Next picture" }).click();
    await capture("Current Lock");

    await page.getByRole("img", { name: /^Lock screen, picture/ }).click();
    await page.getByRole("button", { name: "Effects" }).waitFor({ state: "hidden" });
    await capture("Current Lock, controls hidden");
});
