import { expect } from "../../../test/e2e/support/fixtures";
import { scenario } from "../fixtures";

const FAMILIES = ["Gradient", "Mesh", "Pattern", "Curve", "Fractal", "Spirograph"];

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getTiles = (page) =>
    page.getByRole("button", { name: new RegExp(`, (${FAMILIES.join("|")})$`) });

const waitForThumbnails = (page) =>
    expect(getTiles(page).filter({ hasNot: page.locator("img") })).toHaveCount(0, {
        timeout: 60000
    });

const openViewer = async ({ app, page }, albums) => {
    await app.open({ route: "/designs", albums });
    await page.getByRole("button", { name: "Dunes, Pattern", exact: true }).click();
};

scenario("tab", async ({ app, page, capture }) => {
    await app.open();
    await app.callService("files.pauseCalls", "writeBytes");
    await app.navigate("/designs");
    await getTiles(page).first().waitFor();
    await capture("Thumbnails loading");

    await app.callService("files.resumeCalls");
    for (const family of ["All", ...FAMILIES]) {
        await page.getByRole("radio", { name: family }).click();
        await getTiles(page).first().waitFor();
        await waitForThumbnails(page);
        await capture(family);
    }
});

scenario("thumbnails with full storage", async ({ app, page, capture }) => {
    await app.open();
    await app.callService("files.setFreeBytes", 0);
    await app.navigate("/designs");
    await page.getByText("Some previews couldn’t be saved").waitFor();
    await capture("Thumbnails not saved");
});

scenario("viewer", async ({ app, page, capture }) => {
    await openViewer({ app, page }, [{ name: "Night", pictureCount: 2, sky: "night" }]);
    await capture("Viewer");

    await getButton(page, "Add to album").click();
    await capture("Viewer, choose album");

    await page.getByRole("button", { name: /^Night/ }).click();
    await page.getByText("Added to Night").waitFor();
    await capture("Viewer, added");

    await app.dispatch("dismissMessage");
    await getButton(page, "Set now").click();
    await capture("Viewer, set now");
});

scenario("editor tools", async ({ app, page, capture }) => {
    await openViewer({ app, page });
    await getButton(page, "Edit").click();
    await capture("Editor, 5 colours");

    await page.getByRole("button", { name: /^Colour 3/ }).click();
    await capture("Colour picker");

    await page.getByRole("button", { name: /^Enter a colour code/ }).click();
    await page.getByRole("textbox", { name: "Colour code" }).fill("coral");
    await getButton(page, "Use colour").click();
    await capture("Colour code error");

    await getButton(page, "Cancel").click();
    await getButton(page, "Palettes").click();
    await page.getByRole("radio", { name: "Aurora" }).click();
    await capture("Palettes");

    for (let removedCount = 0; removedCount < 3; removedCount++) {
        await page.getByRole("button", { name: /^Colour 2/ }).click();
        await getButton(page, "Remove colour").click();
    }
    await getButton(page, "New variation").click();
    await capture("2 colours, variation");

    await getButton(page, "Hide controls").click();
    await capture("Controls hidden");

    await getButton(page, "Show controls").click();
    await getButton(page, "Back").click();
    await capture("Discard edits");
});

scenario("editor saving", async ({ app, page, capture }) => {
    await app.open({ route: "/design-editor" });
    await app.callService("gallery.pauseCalls", "savePng");
    await getButton(page, "Save PNG").click();
    await capture("Random design, saving");

    await app.callService("gallery.resumeCalls");
    await page.getByText("Saved to your gallery").waitFor();
    await capture("Saved");

    await app.callService("gallery.setPermission", "denied");
    await getButton(page, "Save PNG").click();
    await getButton(page, "Try again").waitFor();
    await capture("Permission refused");

    await app.callService("gallery.setPermission", "blocked");
    await getButton(page, "Try again").click();
    await getButton(page, "Open settings").waitFor();
    await capture("Permission blocked");

    await getButton(page, "Not now").click();
    await getButton(page, "Add to album").click();
    await getButton(page, "New album").click();
    await capture("New album");
});

scenario("start with designs", async ({ app, page, capture }) => {
    await app.open();
    await getButton(page, "Start with designs").click();
    const subtitle = await page.getByText(/^An album of/).textContent();
    const designCount = Number(subtitle.match(/\d+/)[0]);
    await expect(page.getByRole("dialog").locator("img")).toHaveCount(designCount);
    await capture("Start with designs");

    const freeBytes = await app.callService("files.getFreeBytes");
    await app.callService("files.setFreeBytes", 1000000);
    await getButton(page, "Use on Home and Lock").click();
    await getButton(page, "Try again").waitFor();
    await capture("Start, storage full");

    await app.callService("files.setFreeBytes", freeBytes);
    await app.callService("files.pauseCalls", "getFreeBytes");
    await getButton(page, "Try again").click();
    await capture("Start, progress");

    await app.callService("files.resumeCalls");
    await page.getByText("Designs now rotate").waitFor({ timeout: 120000 });
    await capture("Start, done");
});
