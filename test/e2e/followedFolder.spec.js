import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const PHOTO_SIZE = { width: 90, height: 160 };

test("an album follows a folder through new photos, a removal and lost access", async ({
    app,
    page
}) => {
    const pressButton = (name) => page.getByRole("button", { name }).click();
    const cells = page.getByRole("button", { name: /^Picture \d+$/ });
    const addPhotos = async (count) =>
        app.callService(
            "directories.addFiles",
            "Camera",
            await app.createPhotos(count, PHOTO_SIZE)
        );

    await test.step("follow the folder", async () => {
        await app.open();
        await addPhotos(3);
        await app.callService("directories.addFiles", "Camera", [
            { name: "clip.mp4", bytes: new Uint8Array(4) }
        ]);
        await app.callService("pickers.queueDirectory", "Camera");

        await pressButton("Create album");
        await page.getByLabel("Name").fill("Camera roll");
        await page.getByRole("radio", { name: "Follow folder" }).click();
        await expect(
            page.getByRole("button", { name: /^Camera, 3 pictures/ })
        ).toBeVisible();
        await pressButton("Save");

        await expect(cells).toHaveCount(3);
        await expect(page.getByText("1 file was skipped")).toBeVisible();
        expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    await test.step("a new photo joins when the app is reopened", async () => {
        await addPhotos(1);
        await app.resume();

        await expect(cells).toHaveCount(4);
    });

    await test.step("a removed picture stays removed after a rescan", async () => {
        await cells.first().click({ delay: 700 });
        await pressButton("Remove from album");
        await pressButton(/^Remove$/);
        await pressButton("Rescan folder");

        await expect(page.getByText("No new pictures")).toBeVisible();
        await expect(cells).toHaveCount(3);
    });

    await test.step("reselecting the folder restores lost access", async () => {
        await app.callService("directories.revokeAccess", "Camera");
        await addPhotos(1);
        await app.resume();
        await expect(
            page.getByRole("alert").filter({ hasText: "Access lost – reselect folder" })
        ).toBeVisible();
        await expect(cells).toHaveCount(3);

        await app.callService("pickers.queueDirectory", "Camera");
        await pressButton("Reselect folder");

        await expect(cells).toHaveCount(4);
    });
});
