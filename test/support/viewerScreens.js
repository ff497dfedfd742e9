import { fireEvent, screen } from "@testing-library/react-native";

import { renderImage } from "@/rendering/skiaResources";
import { selectAlbumPictures } from "@/state/selectors/pictures";

import { createFakeServices } from "./fakeServices";
import { createPhoto } from "./photos";
import { decodeBitmap, drawColorGrid, readBitmap } from "./pixels";
import { addTestAlbum, createTestStore } from "./testStore";

export const SCREEN_SIZE = { width: 108, height: 240 };
const GRID_SIZE = { width: 480, height: 480 };

export const createGridPhoto = () =>
    createPhoto({ ...GRID_SIZE, draw: (canvas) => drawColorGrid(canvas, GRID_SIZE) });

/** Starts a store with one album that no screen uses; adds its `albumId` and `pictures`. */
export const createAlbumStore = async ({ screenSize = SCREEN_SIZE, ...albumOptions }) => {
    const testApp = await createTestStore({
        services: createFakeServices({ screenSize })
    });
    const albumId = await addTestAlbum(testApp, { name: "Travels", ...albumOptions });
    const pictures = selectAlbumPictures(testApp.store.getState(), albumId);
    return { ...testApp, albumId, pictures };
};

/** Jest lays nothing out, and the Framer draws only in a measured stage. */
export const layOutFramer = () =>
    fireEvent(screen.getByTestId("framer-stage"), "layout", {
        nativeEvent: { layout: { width: 400, height: 608 } }
    });

export const readSetBitmap = (services, screenName) =>
    decodeBitmap(services.wallpaper.getDeviceState()[screenName].bytes);

/** Returns the pixels that the on-screen preview draws, at SCREEN_SIZE. */
export const readPreviewBitmap = () => {
    const { picture, style } = screen.getByTestId("recorded-picture").props;
    const image = renderImage(SCREEN_SIZE, (canvas) => {
        canvas.scale(SCREEN_SIZE.width / style.width, SCREEN_SIZE.height / style.height);
        canvas.drawPicture(picture);
    });
    return readBitmap(image);
};
