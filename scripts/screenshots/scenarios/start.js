import { scenario } from "../fixtures";

scenario("start and errors", async ({ app, page, capture }) => {
    await app.open({ route: "/no-such-screen" });
    await capture("Unknown route");
    await page.getByRole("button", { name: "Go to Albums" }).click();

    await app.navigate("/albums/no-such-album");
    await capture("Album missing");
    await page.getByRole("button", { name: "Go to Albums" }).click();

    await app.callService("storage.pauseCalls", "get");
    await app.relaunch();
    await capture("Loading");
    await app.callService("storage.resumeCalls");
    await page.getByRole("tab").first().waitFor();

    await app.callService("storage.rejectNextCall", new Error("disk I/O error"), "get");
    await app.relaunch();
    await page.getByRole("button", { name: "Retry" }).waitFor();
    await capture("Stored data unreadable");
});

scenario("render error", async ({ app, page, capture, expectedMessages }) => {
    expectedMessages.push(/getUri failed/);
    const [{ albumId }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 1 }]
    });
    await page.evaluate(() => {
        window.preview.services.files.getUri = (path) => {
            throw new Error(`getUri failed: path=${path}`);
        };
    });

    await app.navigate(`/albums/${albumId}`);
    await capture("Render error");
});
