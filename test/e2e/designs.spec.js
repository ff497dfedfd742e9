import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const SCREEN_SIZE = { width: 180, height: 400 };

// A small window keeps the software-rendered previews fast.
test.use({ screenSize: SCREEN_SIZE, viewport: { width: 320, height: 711 } });

/** Describes the gallery's first image. Dunes has no green pixel before it is edited. */
const readGalleryImage = (page) =>
    page.evaluate(async () => {
        const [{ bytes }] = window.preview.services.gallery.getImages();
        const bitmap = await createImageBitmap(new Blob([bytes]));
        const { width, height } = bitmap;
        const context = new OffscreenCanvas(width, height).getContext("2d");
        context.drawImage(bitmap, 0, 0);
        const { data } = context.getImageData(0, 0, width, height);
        const hasGreenPixel = data.some(
            (red, index) => index % 4 === 0 && red < 100 && data[index + 1] > 200
        );
        const signature = String.fromCharCode(...bytes.slice(1, 4));
        return { signature, width, height, hasGreenPixel };
    });

test("check 11: a recoloured design reaches the gallery as a PNG, and an album", async ({
    app,
    page
}) => {
    const getButton = (name) => page.getByRole("button", { name, exact: true });
    const capturePreview = () =>
        page.screenshot({ clip: { x: 0, y: 200, width: 320, height: 100 } });

    await test.step("open a design in the editor", async () => {
        await app.open({ route: "/designs" });
        await expect(getButton("Dunes, Pattern").locator("img")).toBeAttached();
        expect(await findAccessibilityViolations(page)).toEqual([]);
        await getButton("Dunes, Pattern").click();
        await getButton("Edit").click();
    });

    await test.step("the picker recolours the live preview", async () => {
        await getButton(/^Background colour/).click();
        const originalPreview = await capturePreview();

        const shades = page.getByLabel("Saturation and brightness");
        const { width } = await shades.boundingBox();
        await shades.click({ position: { x: width - 10, y: 10 } });
        await page.getByLabel("Hue").click({ position: { x: width / 3, y: 24 } });

        await expect(getButton(/^Background colour, #..FF..$/)).toBeVisible();
        await expect.poll(capturePreview).not.toEqual(originalPreview);
        await getButton("Done").click();
    });

    await test.step("Save PNG", async () => {
        await getButton("Save PNG").click();
        await expect(page.getByText("Saved to your gallery")).toBeVisible();

        expect(await readGalleryImage(page)).toEqual({
            signature: "PNG",
            ...SCREEN_SIZE,
            hasGreenPixel: true
        });
        expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    await test.step("Add to album", async () => {
        await getButton("Add to album").click();
        await getButton("New album").click();
        await page.getByLabel("Album name").fill("Shapes");
        await getButton("Create").click();
        await expect(page.getByText("Added to Shapes")).toBeVisible();

        await getButton("Back").click();
        await expect(getButton("Edit")).toBeVisible();
        await getButton("Back").click();
        await page.getByRole("tab", { name: "Albums" }).click();
        await getButton(/^Shapes, 1 picture/).click();
        await expect(getButton("Picture 1").locator("img")).toBeAttached();
    });
});

test("Start with designs sets both screens in two taps", async ({ app, page }) => {
    await app.open();

    await page.getByRole("button", { name: "Start with designs" }).click();
    await page.getByRole("button", { name: "Use on Home and Lock" }).click();

    await expect(page.getByText("Designs now rotate on Home and Lock")).toBeVisible();
    const calls = await app.callService("wallpaper.getCalls");
    expect(calls.map(([screen]) => screen)).toEqual(["home", "lock"]);
});
