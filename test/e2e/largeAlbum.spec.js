import { range } from "es-toolkit";

import { expect, test } from "./support/fixtures";

const PICTURE_COUNT = 10000;
const MAX_MOUNTED_CELL_COUNT = 100;

test("a 10,000-picture album mounts few cells, also at its end and under the Viewer", async ({
    app,
    page
}) => {
    const [{ albumId }] = await app.open({
        albums: [{ name: "Camera", pictureCount: 1 }]
    });
    const [[{ localPath, width, height }]] = (await app.getState()).pictures[albumId];
    const pictures = range(1, PICTURE_COUNT).map((index) => ({
        id: `picture-${index}`,
        localPath,
        width,
        height
    }));
    await app.dispatch("commitNewPictures", { albumId, pictures });
    await app.navigate(`/albums/${albumId}`);
    const lastCell = page.getByRole("button", { name: `Picture ${PICTURE_COUNT}` });

    // The list's height is an estimate that changes as it measures cells.
    await page.getByRole("button", { name: "Picture 1", exact: true }).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 1_000_000);
        await expect(lastCell).toBeInViewport({ timeout: 1000 });
    }).toPass();
    await lastCell.click();

    await expect(page.getByText("10,000 of 10,000")).toBeVisible();
    expect(await page.getByLabel(/^Picture \d+$/).count()).toBeLessThan(
        MAX_MOUNTED_CELL_COUNT
    );
});
