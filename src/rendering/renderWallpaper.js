import { ImageFormat } from "@shopify/react-native-skia";

import { drawWallpaper } from "./drawWallpaper";
import { decodeImage, renderImage, runWithDisposal } from "./skiaResources";

const IMAGE_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };
const JPEG_QUALITY = 95;

/** Returns the wallpaper as an SkImage of `screenSize`. The caller disposes it. */
export const renderWallpaperImage = ({ pictureBytes, screenSize, crop, effects }) =>
    runWithDisposal((track) => {
        const image = track(decodeImage(pictureBytes));
        return renderImage(screenSize, (canvas) =>
            drawWallpaper(canvas, { image, screenSize, crop, effects })
        );
    });

/** Returns the wallpaper as "jpeg" or "png" bytes. Throws if `pictureBytes` do not decode. */
export const renderWallpaper = ({ format, ...options }) =>
    runWithDisposal((track) => {
        const image = track(renderWallpaperImage(options));
        const bytes = image.encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
        if (!bytes) {
            throw new Error(`encodeToBytes failed for format ${format}`);
        }
        return bytes;
    });
