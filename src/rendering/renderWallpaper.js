import { drawWallpaper } from "./drawWallpaper";
import { encodeImage } from "./encodeImage";
import { decodeImage, renderImage, runWithDisposal } from "./skiaResources";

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
    runWithDisposal((track) => encodeImage(track(renderWallpaperImage(options)), format));
