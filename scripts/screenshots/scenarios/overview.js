// The README's picture, docs/images/screens.jpg, is a copy of the output of:
// npm run screenshots -- overview --width 412 --theme dark --scale 1.25
import path from "node:path";

import { expect } from "../../../test/e2e/support/fixtures";
import { scenario } from "../fixtures";

// Each album holds the first designs of one family.
const ALBUMS = [
    { name: "Curves", family: "Curve", designCount: 3 },
    { name: "Forest", family: "Fractal", designCount: 4 },
    { name: "Glass", family: "Gradient", designCount: 3 },
    { name: "Night", family: "Spirograph", designCount: 5 },
    { name: "Glow", family: "Mesh", designCount: 4 },
    { name: "Patterns", family: "Pattern", designCount: 8 }
];
const STYLE = `
    body { display: inline-flex; gap: 24px; margin: 0; padding: 32px; background: #3b3f46; }
    img { border-radius: 32px; }`;

scenario.use({ startTime: "2027-01-15T22:30:00Z" });

const clickButton = (page, name) =>
    page.getByRole("button", { name, exact: true }).click();

const addDesignAlbum = async ({ app, page }, { name, family, designCount }) => {
    const { albumId } = await app.addAlbum({ name, order: "sequential" });
    await page.getByRole("radio", { name: family }).click();
    await page
        .getByLabel(new RegExp(`, ${family}$`))
        .first()
        .click();
    for (let index = 0; index < designCount; index++) {
        await clickButton(page, "Add to album");
        await clickButton(page, new RegExp(`^${name},`));
        await page.getByText(`Added to ${name}`).waitFor();
        await app.dispatch("dismissMessage");
        await clickButton(page, "Next picture");
    }
    await clickButton(page, "Back");
    return albumId;
};

const takeScreenshot = async (page) => {
    // Longer than the crossfade of a wallpaper.
    await page.waitForTimeout(1500);
    return page.screenshot({ animations: "disabled" });
};

const joinScreenshots = async (context, screenshots, { width, outputPath }) => {
    const page = await context.newPage();
    const images = screenshots.map(
        (bytes) =>
            `<img width="${width}" src="data:image/png;base64,${bytes.toString("base64")}">`
    );
    await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join("")}`);
    await page.locator("body").screenshot({ path: outputPath, quality: 82 });
};

scenario("overview", async ({ app, page, context, viewport, captureOptions }) => {
    await app.open({ route: "/designs" });
    const albumIds = {};
    for (const album of ALBUMS) {
        albumIds[album.name] = await addDesignAlbum({ app, page }, album);
    }
    await app.dispatch("chooseSource", { screens: ["home"], albumId: albumIds.Patterns });
    await app.dispatch("chooseSource", { screens: ["lock"], albumId: albumIds.Glow });
    await app.dispatch("updateScreen", { screen: "home", changes: { trigger: "timer" } });

    await page.getByRole("tab", { name: "Albums" }).click();
    const screenshots = [await takeScreenshot(page)];

    await page.getByRole("tab", { name: "Schedule" }).click();
    screenshots.push(await takeScreenshot(page));

    await page.getByRole("tab", { name: "Designs" }).click();
    await page.getByRole("radio", { name: "All" }).click();
    const tiles = page.getByLabel(/, (Gradient|Mesh|Pattern|Curve|Fractal|Spirograph)$/);
    await expect(tiles.filter({ hasNot: page.locator("img") })).toHaveCount(0);
    screenshots.push(await takeScreenshot(page));

    await clickButton(page, "Dunes, Pattern");
    await clickButton(page, "Edit");
    screenshots.push(await takeScreenshot(page));

    const { width } = viewport;
    const outputPath = path.join(captureOptions.outputDirectory, `overview-${width}.jpg`);
    await joinScreenshots(context, screenshots, { width, outputPath });
});
