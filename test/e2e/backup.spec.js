import { readFileSync } from "node:fs";

import { chooseFiles, expect, test } from "./support/fixtures";

const getUserData = ({ albums, timeRules, pictures }) => ({
    albums,
    timeRules,
    pictures: Object.values(pictures)
        .flat(2)
        .map(({ localPath, ...picture }) => picture)
});

test("check 12: a downloaded backup restores the library after its data is cleared", async ({
    app,
    page
}) => {
    const [{ albumId, pictureIds }] = await app.open({
        route: "/settings",
        albums: [{ name: "Night 🌙", pictureCount: 3, screens: ["home"] }]
    });
    const crop = { fit: "fill", scale: 2, offsetX: 0.5, offsetY: 0 };
    const rule = { screen: "lock", albumId, start: "22:00", end: "06:00", weekdays: 31 };
    await app.dispatch("setPictureStarred", { pictureId: pictureIds[0], starred: true });
    await app.dispatch("savePictureCrop", {
        pictureId: pictureIds[1],
        screen: "lock",
        crop
    });
    await app.dispatch("saveTimeRule", rule);
    const expectedData = getUserData(await app.getState());

    await page.getByRole("button", { name: /^Back up/ }).click();
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        page.getByRole("button", { name: /^Share/ }).click()
    ]);
    const file = {
        name: download.suggestedFilename(),
        bytes: readFileSync(await download.path())
    };

    await page.getByRole("tab", { name: "Albums" }).click();
    await app.callService("application.clearData");
    await app.reload();
    await chooseFiles(
        page,
        () => page.getByRole("button", { name: "Restore a backup" }).click(),
        [file]
    );
    await page.getByRole("button", { name: "Restore", exact: true }).click();

    await expect(page.getByText("Backup restored")).toBeVisible();
    await expect(
        page.getByRole("button", { name: /^Night 🌙, 3 pictures/ })
    ).toBeVisible();
    expect(getUserData(await app.getState())).toEqual(expectedData);
});
