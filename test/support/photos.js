import { Skia } from "@shopify/react-native-skia";
import { range } from "es-toolkit";

import { drawToBytes } from "./skiaCodec";

const EXTENSIONS = { jpeg: "jpg", png: "png", webp: "webp" };

let photoCount = 0;

// A comment segment makes JPEG files of nearly the same colour differ in content.
const insertJpegComment = (bytes, text) => {
    const textBytes = new TextEncoder().encode(text);
    const segment = [0xff, 0xfe, 0, textBytes.length + 2, ...textBytes];
    return new Uint8Array([...bytes.subarray(0, 2), ...segment, ...bytes.subarray(2)]);
};

/**
 * Returns a `{ name, bytes }` image file that differs from every earlier one. It is
 * filled with `color` (any CSS colour), and then passed to `draw(canvas)`.
 */
export const createPhoto = (options = {}) => {
    photoCount += 1;
    const { width = 54, height = 120, format = "jpeg", draw } = options;
    const colorNumber = (photoCount * 0x9e3779) % 0x1000000;
    const color = options.color ?? `#${colorNumber.toString(16).padStart(6, "0")}`;
    const name =
        options.name ??
        `IMG_${String(photoCount).padStart(5, "0")}.${EXTENSIONS[format]}`;

    const bytes = drawToBytes({ width, height, format }, (canvas) => {
        canvas.clear(Skia.Color(color));
        draw?.(canvas);
    });
    return {
        name,
        bytes: format === "jpeg" ? insertJpegComment(bytes, String(photoCount)) : bytes
    };
};

export const createPhotos = (count, options) =>
    range(count).map(() => createPhoto(options));

/** Returns a JPEG file whose last bytes are missing. */
export const createTruncatedPhoto = () => {
    const { name, bytes } = createPhoto();
    return { name, bytes: bytes.slice(0, -20) };
};
