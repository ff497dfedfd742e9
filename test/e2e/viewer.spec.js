import { expect, test } from "./support/fixtures";
import { doubleTap, dragTouches, getCenter, pinch } from "./support/touch";

const CENTER = { x: 206, y: 450 };
const CELL_COUNT = 8;

const openViewer = (app) =>
    app.open({
        albums: [{ name: "Travels", pictureCount: 3 }],
        route: ([{ albumId, pictureIds }]) =>
            `/viewer/album?albumId=${albumId}&pictureId=${pictureIds[0]}`
    });

/** Returns a landscape photo whose red rises by column and whose green rises by row. */
const createGridPhoto = async (page) => {
    const bytes = await page.evaluate(async (cellCount) => {
        const canvas = new OffscreenCanvas(150 * cellCount, 100 * cellCount);
        const context = canvas.getContext("2d");
        for (let index = 0; index < cellCount ** 2; index += 1) {
            const [column, row] = [index % cellCount, Math.floor(index / cellCount)];
            context.fillStyle = `rgb(${column * 36}, ${row * 36}, 128)`;
            context.fillRect(column * 150, row * 100, 150, 100);
        }
        return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    }, CELL_COUNT);
    return { name: "grid.png", bytes };
};

/** Returns the mean channel difference of two encoded images, between clock and dock. */
const compareImages = (page, images) =>
    page.evaluate(
        async (encodedImages) => {
            const [first, second] = await Promise.all(
                encodedImages.map(async (bytes) => {
                    const context = new OffscreenCanvas(180, 400).getContext("2d");
                    const bitmap = await createImageBitmap(new Blob([bytes]));
                    context.drawImage(bitmap, 0, 0, 180, 400);
                    return context.getImageData(4, 130, 172, 210).data;
                })
            );
            const total = first.reduce(
                (sum, channel, index) => sum + Math.abs(channel - second[index]),
                0
            );
            return total / (first.length * 0.75);
        },
        images.map((bytes) => new Uint8Array(bytes))
    );

const getSetBytes = async (app, screen) =>
    (await app.callService("wallpaper.getDeviceState"))[screen].bytes;

test("the Viewer swipes to the next picture and zooms on a double tap", async ({
    app,
    page
}) => {
    await openViewer(app);
    await expect(page.getByText("1 of 3")).toBeVisible();

    await dragTouches(page, [{ from: { x: 380, y: 450 }, to: { x: 30, y: 450 } }]);

    await expect(page.getByText("2 of 3")).toBeVisible();
    const getPageWidth = async () =>
        (await page.getByTestId("picture-page").nth(1).boundingBox()).width;

    await doubleTap(page, CENTER);

    await expect.poll(getPageWidth).toBeCloseTo(4 * 412);
    await expect(page.getByRole("button", { name: "Set now" })).toBeHidden();

    await doubleTap(page, CENTER);

    await expect.poll(getPageWidth).toBeCloseTo(412);
    await expect(page.getByRole("button", { name: "Set now" })).toBeVisible();
});

test("the region dragged and pinched in the Framer is the one that is set", async ({
    app,
    page
}) => {
    await app.open();
    const photos = [await createGridPhoto(page)];
    const { pictureIds } = await app.addAlbum({
        name: "Grid",
        photos,
        screens: ["lock"]
    });
    const centeredBytes = await getSetBytes(app, "lock");
    await app.navigate(`/framer?target=lock&pictureId=${pictureIds[0]}`);
    const frame = page.getByTestId("frame");
    const center = await getCenter(frame);

    await pinch(page, { center, fromDistance: 100, toDistance: 300 }, async () => {
        // The readout follows the fingers while the label, which React renders, waits.
        const readout = page.getByLabel("Zoom 1.0×").locator("input");
        await expect(readout).toHaveValue(/^[23]\.\d×$/);
    });
    await dragTouches(page, [
        { from: center, to: { x: center.x + 150, y: center.y - 120 } }
    ]);
    const framedBytes = await page.screenshot({ clip: await frame.boundingBox() });
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByText("Framing saved for Lock")).toBeVisible();

    const { crops } = Object.values((await app.getState()).pictures).flat(2)[0];
    expect(crops.lock.scale).toBeGreaterThan(1.5);
    expect(crops.lock.offsetX).toBeLessThan(0);
    expect(crops.lock.offsetY).toBeGreaterThan(0);
    const setBytes = await getSetBytes(app, "lock");
    expect(await compareImages(page, [framedBytes, setBytes])).toBeLessThan(1.5);
    expect(await compareImages(page, [framedBytes, centeredBytes])).toBeGreaterThan(5);
});

test("a slider in Effects sets the wallpaper only on release", async ({ app, page }) => {
    await app.open({
        albums: [{ name: "Travels", pictureCount: 1, screens: ["home"] }],
        route: "/effects?target=home"
    });
    await page.locator("canvas").waitFor();
    await app.callService("wallpaper.clearCalls");
    const countCalls = async () =>
        (await app.callService("wallpaper.getCalls", "setWallpaper")).length;
    const from = await getCenter(page.getByRole("slider", { name: "Darken" }));

    await dragTouches(page, [{ from, to: { x: 410, y: from.y } }], async () => {
        await expect(page.getByText("80%")).toBeVisible();
        expect(await countCalls()).toBe(0);
    });

    await expect.poll(countCalls).toBe(1);
    expect((await app.getState()).screens.home.darken).toBe(80);
});
