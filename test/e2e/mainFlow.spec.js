import { chooseFiles, expect, test } from "./support/fixtures";

// Wide enough for the simulator panel, which shows the app in a frame.
test.use({ viewport: { width: 1280, height: 960 } });

/** Returns the colour of the wallpaper that a simulator screen shows, as "r,g,b". */
const getWallpaperColor = (page, name) =>
    page.getByRole("figure", { name }).evaluate(async (figure) => {
        const [, url] = figure.style.backgroundImage.match(/url\("(.+)"\)/) ?? [];
        if (!url) return null;
        const bitmap = await createImageBitmap(await (await fetch(url)).blob());
        const context = new OffscreenCanvas(1, 1).getContext("2d");
        context.drawImage(bitmap, 0, 0, 1, 1);
        return context.getImageData(0, 0, 1, 1).data.slice(0, 3).join();
    });

const waitForNewColor = async (page, name, earlierColors) => {
    const getColor = () => getWallpaperColor(page, name);
    await expect
        .poll(
            async () => [null, ...earlierColors].includes(await getColor()),
            `new ${name}`
        )
        .toBe(false);
    return getColor();
};

test("picked photos rotate onto both screens at each lock", async ({ page }) => {
    await page.goto("/");
    const phone = page.frameLocator("iframe");
    const pressButton = (name) => phone.getByRole("button", { name }).click();

    await test.step("create an album from picked photos", async () => {
        await pressButton("Create album");
        await phone.getByRole("textbox", { name: "Name" }).fill("Travels");
        const photos = await page.evaluate(() =>
            window[0].preview.createSamplePhotos({ count: 3, seed: 1 })
        );
        await chooseFiles(
            page,
            () => phone.getByRole("radio", { name: "Pick photos" }).click(),
            photos
        );
        await pressButton("Save");
        await expect(phone.getByText("3 pictures added")).toBeVisible();
    });

    await test.step("use it on both screens", async () => {
        await pressButton("Use on…");
        await pressButton("Both screens");
    });

    const shownColors = { "Home screen": [], "Lock screen": [] };
    const expectNewPictures = async () => {
        for (const [name, colors] of Object.entries(shownColors)) {
            colors.push(await waitForNewColor(page, name, colors));
        }
    };

    await test.step("see a new picture on each screen after each lock", async () => {
        await expectNewPictures();
        await page.getByRole("button", { name: "Lock the phone" }).click();
        await expectNewPictures();
        await page.getByRole("button", { name: "Lock the phone" }).click();
        await expectNewPictures();
    });

    await test.step("find the album again after a restart", async () => {
        await page.getByRole("button", { name: "Restart app" }).click();
        await expect(
            phone.getByRole("button", { name: /^Travels, 3 pictures/ })
        ).toBeVisible();
    });
});
