import { Skia } from "@shopify/react-native-skia";

import { CENTERED_CROP } from "./cropGeometry";
import { drawWallpaper } from "./drawWallpaper";
import { getImageSize, runWithDisposal } from "./skiaResources";

// Blur runs on the CPU for each slider step, and its result needs no finer detail.
const MAX_BLURRED_WIDTH = 540;

/** Returns `size` in whole pixels, reduced to `maxWidth` if it is wider. */
export const limitWidth = (size, maxWidth) => {
    const scale = Math.min(1, maxWidth / size.width);
    return {
        width: Math.round(size.width * scale),
        height: Math.round(size.height * scale)
    };
};

/**
 * Returns an SkPicture of `viewSize` that shows the already cropped `image` with
 * `effects`. The caller disposes it.
 */
export const recordPreview = ({ image, effects, viewSize }) =>
    runWithDisposal((track) => {
        const maxWidth = effects.blur > 0 ? MAX_BLURRED_WIDTH : Infinity;
        const screenSize = limitWidth(getImageSize(image), maxWidth);
        const recorder = track(Skia.PictureRecorder());
        const canvas = recorder.beginRecording({ x: 0, y: 0, ...viewSize });

        canvas.scale(
            viewSize.width / screenSize.width,
            viewSize.height / screenSize.height
        );
        drawWallpaper(canvas, { image, screenSize, crop: CENTERED_CROP, effects });
        return recorder.finishRecordingAsPicture();
    });
