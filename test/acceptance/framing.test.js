import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";

import { decodeImage, renderImage } from "@/rendering/skiaResources";

import { pressButton } from "../support/controls";
import { decodeBitmap, getMeanDifference, readBitmap } from "../support/pixels";
import { flushUpdates, renderApp } from "../support/renderApp";
import {
    SCREEN_SIZE,
    createAlbumStore,
    createGridPhoto,
    layOutFramer
} from "../support/viewerScreens";

test("check 7: the current lock wallpaper matches the region framed at 2x", async () => {
    const photo = createGridPhoto();
    const testApp = await createAlbumStore({ photos: [photo] });
    const { services, albumId, store } = testApp;
    // At 2x the 480 x 480 photo shows 108 x 240 of its pixels, around its centre.
    const expectedBitmap = readBitmap(
        renderImage(SCREEN_SIZE, (canvas) =>
            canvas.drawImage(decodeImage(photo.bytes), -186, -120)
        )
    );
    await renderApp({ ...testApp, initialUrl: `/viewer/album?albumId=${albumId}` });

    await pressButton("Frame for Lock");
    layOutFramer();
    await pressButton("Zoom in");
    await pressButton("Zoom in");
    await pressButton("Save");
    await pressButton("Set now");
    await pressButton("Lock screen");
    act(() => router.navigate("/viewer/current?target=lock"));
    await flushUpdates();

    const { renderedPath } = store.getState().rotation.lock;
    const shownImage = screen.getByTestId("picture-page").findByType(Image);
    expect(shownImage.props.source.uri).toBe(services.files.getUri(renderedPath));
    expect(services.wallpaper.getDeviceState().lock.path).toBe(renderedPath);
    const shownBitmap = decodeBitmap(await services.files.readBytes(renderedPath));
    expect(getMeanDifference(shownBitmap, expectedBitmap)).toBeLessThan(3);
});
