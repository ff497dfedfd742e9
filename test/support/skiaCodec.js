import { ImageFormat, Skia } from "@shopify/react-native-skia";

const FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG, webp: ImageFormat.WEBP };
const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50];
const PNG_END = [0xae, 0x42, 0x60, 0x82];

const hasBytesAt = (bytes, index, expectedBytes) =>
    expectedBytes.every((byte, offset) => bytes.at(index + offset) === byte);

// Skia decodes what there is of a truncated file, and the phone's decoder refuses it.
const isTruncated = (bytes) =>
    (hasBytesAt(bytes, 0, JPEG_START) && !hasBytesAt(bytes, -2, JPEG_END)) ||
    (hasBytesAt(bytes, 0, PNG_START) && !hasBytesAt(bytes, -4, PNG_END));

/** Returns the encoded result of `draw(canvas)`; `format` is "jpeg", "png" or "webp". */
export const drawToBytes = ({ width, height, format }, draw) => {
    const surface = Skia.Surface.Make(width, height);
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(FORMATS[format], 95);
    image.dispose();
    surface.dispose();
    return bytes;
};

/** The decoder behind the images stand-in in Jest. */
export const decodeImage = (bytes) => {
    const image = isTruncated(bytes)
        ? null
        : Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    if (!image) {
        throw new Error(`Cannot decode image: byteLength=${bytes.length}`);
    }
    const width = image.width();
    const height = image.height();

    const encode = (format, size) =>
        drawToBytes({ ...size, format }, (canvas) => {
            canvas.scale(size.width / width, size.height / height);
            canvas.drawImage(image, 0, 0);
        });

    return { width, height, encode, release: () => image.dispose() };
};
