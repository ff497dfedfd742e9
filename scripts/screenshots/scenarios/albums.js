import { scenario } from "../fixtures";

const pressButton = (page, name) => page.getByRole("button", { name }).click();

const DAMAGED_FILE = { name: "damaged.jpg", bytes: new Uint8Array([1, 2, 3]) };
const VIDEO_FILE = { name: "clip.mp4", bytes: new Uint8Array([4, 5, 6]) };

const getAlbumRoute = ([{ albumId }]) => `/albums/${albumId}`;

scenario("list", async ({ app, capture }) => {
    await app.open();
    await capture("First run");

    await app.addAlbum({
        name: "Night",
        pictureCount: 2,
        sky: "night",
        screens: ["lock"]
    });
    await app.addAlbum({ name: "Travels", pictureCount: 3, screens: ["home"] });
    await app.addAlbum({ name: "Camera", pictureCount: 2, directoryName: "Camera" });
    const { albumId } = await app.addAlbum({
        name: "Weekend walks along the northern coast",
        pictureCount: 1,
        sky: "dusk"
    });
    await app.addAlbum({ name: "Ideas" });
    await capture("List");

    await app.callService("directories.revokeAccess", "Camera");
    await app.resume();
    await app.callService("images.pauseCalls", "decode", 4);
    const photos = await app.callService(
        "pickers.cachePhotos",
        await app.createPhotos(5)
    );
    const importing = app.dispatch("importPhotos", { albumId, photos });
    await capture("Importing and access lost");
    await app.callService("images.resumeCalls");
    await importing;
});

scenario("picked photos", async ({ app, page, capture }) => {
    await app.open({ route: "/albums/new" });
    await capture("New album");

    await pressButton(page, "Save");
    await capture("Name missing");
    await page
        .getByLabel("Name")
        .fill("A name that is a good deal longer than the limit");
    await capture("Name too long");
    await page.getByLabel("Name").fill("Travels");

    await app.callService("pickers.rejectNextCall", new Error("permission denied"));
    await page.getByRole("radio", { name: "Pick photos" }).click();
    await capture("Photo permission denied");

    await app.callService("pickers.queuePhotos", [
        ...(await app.createPhotos(7)),
        DAMAGED_FILE
    ]);
    await app.callService("pickers.pauseCalls", "pickPhotos");
    await pressButton(page, "Retry");
    await capture("Getting photos");
    await app.callService("pickers.resumeCalls");
    await capture("Photos picked");

    await pressButton(page, "Back");
    await capture("Discard changes");
    await pressButton(page, "Keep editing");

    await app.callService("images.pauseCalls", "decode", 8);
    await pressButton(page, "Save");
    await page.getByRole("progressbar", { name: "Adding 5 of 8" }).waitFor();
    await capture("Adding pictures");

    await app.callService("images.resumeCalls");
    await page.getByText("7 pictures added").waitFor();
    await capture("Import result");

    await app.callService("files.setFreeBytes", 1000);
    await app.callService("pickers.queuePhotos", await app.createPhotos(1));
    await pressButton(page, "Add photos");
    await capture("Storage too full to pick");
    await pressButton(page, "Not now");

    await app.callService("files.setFreeBytes", 400e6);
    await app.callService("pickers.queuePhotos", await app.createPhotos(1));
    await pressButton(page, "Add photos");
    await capture("Storage full");
});

scenario("followed folder", async ({ app, page, capture }) => {
    await app.open({ route: "/albums/new" });
    await page.getByLabel("Name").fill("Camera roll");
    await app.callService("directories.addFiles", "Camera", [
        ...(await app.createPhotos(6)),
        DAMAGED_FILE,
        VIDEO_FILE
    ]);

    await app.callService("files.setFreeBytes", 400e6);
    await app.callService("pickers.queueDirectory", "Camera");
    await page.getByRole("radio", { name: "Follow folder" }).click();
    await capture("Large folder");
    await app.callService("files.setFreeBytes", 20e9);
    await pressButton(page, "Continue");
    await capture("Folder chosen");

    await app.callService("directories.pauseCalls", "list");
    await pressButton(page, "Save");
    await page.getByText("Your pictures are on their way").waitFor();
    await capture("Scanning");
    await app.callService("directories.resumeCalls");
    await pressButton(page, "Dismiss notice");
    await capture("Skipped count");

    await app.callService("directories.addFiles", "Camera", await app.createPhotos(3));
    await app.callService("images.pauseCalls", "decode", 2);
    await pressButton(page, "Rescan folder");
    await page.getByRole("progressbar", { name: /^Adding/ }).waitFor();
    await capture("Rescan copying");
    await pressButton(page, "Cancel");
    await app.callService("images.resumeCalls");
    await page.getByText("Copying is paused").waitFor();
    await capture("Copying paused");

    await app.callService("directories.revokeAccess", "Camera");
    await pressButton(page, "Resume");
    await capture("Access lost");
});

scenario("detail", async ({ app, page, capture }) => {
    const [{ albumId }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 14, screens: ["home"] }],
        route: getAlbumRoute
    });
    await pressButton(page, "Dismiss notice");
    await page.getByLabel("Star picture 2", { exact: true }).click();
    await page.getByLabel("Star picture 3", { exact: true }).click();
    await page.getByTestId("picture-grid").hover();
    await page.mouse.wheel(0, -2000);
    await capture("Album detail");

    await pressButton(page, "Use on…");
    await capture("Use on");
    await pressButton(page, "Lock screen");
    await capture("Album assigned");
    await pressButton(page, "Dismiss message");

    await pressButton(page, "More actions");
    await capture("Album menu");
    await pressButton(page, "Select pictures");
    await page.getByRole("checkbox").nth(0).click();
    await page.getByRole("checkbox").nth(4).click();
    await page.mouse.wheel(0, 300);
    await capture("Selection");
    await pressButton(page, "Remove from album");
    await capture("Remove pictures");
    await pressButton(page, /^Remove$/);

    await app.dispatch("saveTimeRule", {
        screen: "lock",
        albumId,
        start: "22:00",
        end: "06:00",
        weekdays: 127
    });
    await pressButton(page, "Edit album");
    await capture("Edit album");
    await pressButton(page, "Delete album");
    await capture("Delete album in use");
});

scenario("empty album and sharing", async ({ app, page, capture }) => {
    await app.open({
        albums: [{ name: "Ideas" }, { name: "Travels", pictureCount: 2 }],
        route: getAlbumRoute
    });
    await capture("Empty album");

    await app.callService("sharing.sharePhotosIn", await app.createPhotos(3));
    await capture("Shared photos");
    await pressButton(page, "New album");
    await capture("Shared photos into a new album");
});
