import { ImageFormat } from "@shopify/react-native-skia";

const IMAGE_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };
const JPEG_QUALITY = 95;

/** Returns `image` as "jpeg" or "png" bytes. The caller still disposes it. */
export const encodeImage = (image, format) => {
    const bytes = image.encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
    if (!bytes) throw new Error(`encodeToBytes failed for format ${format}`);
    return bytes;
};
