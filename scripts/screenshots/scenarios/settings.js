import { scenario } from "../fixtures";

const getButton = (page, name) => page.getByRole("button", { name });

scenario("modes", async ({ app, page, capture }) => {
    await app.open({ route: "/settings" });
    await capture("Fresh install");

    const cities = await app.addAlbum({ name: "Cities", pictureCount: 4, sky: "dusk" });
    const travels = await app.addAlbum({ name: "Travels", pictureCount: 3, sky: "day" });
    await app.dispatch("saveMode", {
        name: "Holiday",
        homeAlbumId: travels.albumId,
        lockAlbumId: travels.albumId
    });
    const { modes } = await app.getState();
    const enableMode = (kind, albumIds) => {
        const { id } = modes.find((mode) => mode.kind === kind);
        return app.dispatch("saveMode", { id, enabled: true, ...albumIds });
    };
    await enableMode("dnd", { lockAlbumId: cities.albumId });
    await enableMode("charging", {
        homeAlbumId: travels.albumId,
        lockAlbumId: cities.albumId
    });
    await app.callService("wallpaper.changeDeviceState", { isDoNotDisturb: true });
    await page.getByRole("switch", { name: "Pause on battery saver" }).click();
    await capture("Modes");
    await getButton(page, "Reorder modes").click();
    await capture("Reordering");
    await getButton(page, "Done reordering").click();

    await getButton(page, /^Charging, /).click();
    await capture("Charging mode");
    await getButton(page, /Lock screen$/).click();
    await capture("Choose an album");
    await page.getByRole("radio", { name: /^Cities/ }).click();
    await getButton(page, "Back").last().click();
    await getButton(page, "Add mode").click();
    await getButton(page, "Save").click();
    await capture("New mode, errors");
    await getButton(page, "Back").last().click();
    await getButton(page, /^Holiday, /).click();
    await getButton(page, "Delete mode").click();
    await capture("Delete mode");
});

scenario("help", async ({ app, page, capture }) => {
    await app.open({ route: "/settings" });
    await getButton(page, /^Help/).scrollIntoViewIfNeeded();
    await capture("Data and version");
    await getButton(page, /^Help/).click();
    await capture("Help");
    await getButton(page, "Why a change can be late").click();
    await getButton(page, "Privacy").scrollIntoViewIfNeeded();
    await capture("Help topic");
});
