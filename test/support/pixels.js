import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { range } from "es-toolkit";

import { decodeImage, getImageSize } from "@/rendering/skiaResources";

/** Returns `{ width, height, data }` with RGBA bytes, and disposes `image`. */
export const readBitmap = (image) => {
    const size = getImageSize(image);
    const data = image.readPixels(0, 0, {
        ...size,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul
    });
    image.dispose();
    return { ...size, data };
};

export const decodeBitmap = (bytes) => readBitmap(decodeImage(bytes));

/** Returns `[red, green, blue, alpha]`. */
export const getPixel = ({ width, data }, x, y) => {
    const index = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(index, index + 4)];
};

/** Returns the pixels inside `rect`, which defaults to the whole bitmap. */
export const getPixels = (bitmap, rect = { x: 0, y: 0, ...bitmap }) =>
    range(Math.floor(rect.height)).flatMap((row) =>
        range(Math.floor(rect.width)).map((column) =>
            getPixel(bitmap, rect.x + column, rect.y + row)
        )
    );

/** Returns the distinct colours inside `rect`, as "red,green,blue,alpha". */
export const getColors = (bitmap, rect) => [
    ...new Set(getPixels(bitmap, rect).map(String))
];

/** Returns the mean absolute difference of the colour channels, from 0 to 255. */
export const getMeanDifference = (bitmap, otherBitmap) => {
    if (bitmap.data.length !== otherBitmap.data.length) {
        throw new RangeError(
            `bitmap lengths differ: ${bitmap.data.length} and ${otherBitmap.data.length}`
        );
    }
    const total = bitmap.data.reduce(
        (sum, channel, index) => sum + Math.abs(channel - otherBitmap.data[index]),
        0
    );
    return total / (bitmap.width * bitmap.height * 3);
};

export const fillRect = (canvas, color, rect) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    canvas.drawRect(rect, paint);
    paint.dispose();
};

/** Fills `size` with a grid of 6 by 6 cells, each of a different colour. */
export const drawColorGrid = (canvas, size) => {
    const width = size.width / 6;
    const height = size.height / 6;
    range(36).forEach((index) => {
        const column = index % 6;
        const row = Math.floor(index / 6);
        const color = `rgb(${column * 51}, ${row * 51}, ${((column + row) % 2) * 255})`;
        fillRect(canvas, color, { x: column * width, y: row * height, width, height });
    });
};
