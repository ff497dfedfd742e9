import { expect, test } from "./support/fixtures";

const ALBUM_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 100;

const openWithAlbums = async ({ app, page }) => {
    await app.open({ route: "/settings" });
    await page.evaluate(async (albumCount) => {
        for (let number = 1; number <= albumCount; number += 1) {
            await window.preview.dispatch("createAlbum", { name: `Album ${number}` });
        }
    }, ALBUM_COUNT);
};

const scrollUntilVisible = (page, locator) =>
    expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(locator).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 20000 });

test("the album list for shared photos mounts few of 200 rows", async ({ app, page }) => {
    await openWithAlbums({ app, page });

    await app.callService("sharing.sharePhotosIn", await app.createPhotos(1));

    const rows = page.getByRole("button", { name: /^Album \d+,/ });
    await rows.first().waitFor();
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test("an album dropdown stays scrolled to the last of 200 albums", async ({
    app,
    page
}) => {
    await openWithAlbums({ app, page });
    await page.getByRole("button", { name: "Add mode" }).click();
    await page.getByRole("button", { name: /Home screen/ }).click();
    const lastRow = page.getByRole("radio", { name: `Album ${ALBUM_COUNT},` });

    await page.getByRole("radio", { name: "Album 1," }).hover();
    await scrollUntilVisible(page, lastRow);
    // The library's own scroll to the selection is debounced by 200 ms.
    await page.waitForTimeout(500);

    await expect(lastRow).toBeInViewport();
});
