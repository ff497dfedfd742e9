import { getCenter, pinch } from "../../../test/e2e/support/touch";
import { scenario } from "../fixtures";

scenario("framer", async ({ app, page, capture }) => {
    const clickButton = (name) => page.getByRole("button", { name, exact: true }).click();
    const [{ albumId, pictureIds }] = await app.open({
        albums: [{ name: "Travels", pictureCount: 7 }],
        route: ([album]) => `/framer?target=lock&pictureId=${album.pictureIds[6]}`
    });
    await capture("Clock guide");

    await page.getByRole("radio", { name: "Whole picture" }).click();
    await page.locator("canvas").waitFor();
    await capture("Whole picture");

    await clickButton("Close");
    await capture("Unsaved edits");
    await clickButton("Discard");

    await app.navigate(`/framer?target=home&pictureId=${pictureIds[3]}`);
    const center = await getCenter(page.getByTestId("frame"));
    await pinch(page, { center, fromDistance: 80, toDistance: 240 });
    await clickButton("Show move buttons");
    await capture("Dock guide, zoomed");

    await clickButton("Hide move buttons");
    await clickButton("Reset");
    await capture("Reset");
    await clickButton("Close");

    const { pictures } = await app.getState();
    await app.callService("files.remove", pictures[albumId][0][0].localPath);
    await app.navigate(`/framer?target=home&pictureId=${pictureIds[0]}`);
    await capture("Missing file");
});
