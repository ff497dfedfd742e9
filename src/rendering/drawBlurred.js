import { Skia, TileMode } from "@shopify/react-native-skia";

import { drawEnlarged, drawEnlargedWithRepeatedRows } from "./drawEnlarged";
import { renderImage, runWithDisposal } from "./skiaResources";

const REFERENCE_SHORT_EDGE = 1080;
// At this sigma in pixels, scaling the blurred image back up is not visible. Skia rounds
// sigma to a box width; 3.7 rounds closer to a full-resolution blur than 4 does.
const REDUCED_SIGMA = 3.7;
// A stronger blur has gentler slopes, so more rows can repeat with the same step between
// them.
const SIGMA_PER_REPEATED_ROW = 8;
const MAX_REPEAT_COUNT = 3;

/**
 * Fills `size` with blurred content, computed at reduced resolution. `blur` is the sigma
 * in pixels at a short edge of 1080, so it is equally strong at every size. Both callbacks
 * take `(canvas, size)`; `drawContent` must be opaque, and `drawOverlay` is not blurred.
 */
export const drawBlurred = (canvas, { size, blur, drawContent, drawOverlay }) =>
    runWithDisposal((track) => {
        const sigma = (blur * Math.min(size.width, size.height)) / REFERENCE_SHORT_EDGE;
        const scale = Math.min(1, REDUCED_SIGMA / sigma);
        const reducedSize = {
            width: Math.ceil(size.width * scale),
            height: Math.ceil(size.height * scale)
        };

        // Clamp repeats the border pixels; the default would darken the edges.
        const filter = Skia.ImageFilter.MakeBlur(
            sigma * scale,
            sigma * scale,
            TileMode.Clamp
        );
        const paint = track(Skia.Paint());
        paint.setImageFilter(track(filter));

        const sharpImage = track(
            renderImage(reducedSize, (target) => drawContent(target, reducedSize))
        );
        const blurredImage = track(
            renderImage(reducedSize, (target) => {
                target.drawImage(sharpImage, 0, 0, paint);
                drawOverlay(target, reducedSize);
            })
        );

        const repeatCount = Math.min(
            Math.floor(sigma / SIGMA_PER_REPEATED_ROW),
            MAX_REPEAT_COUNT
        );
        const draw = repeatCount > 1 ? drawEnlargedWithRepeatedRows : drawEnlarged;
        draw(canvas, { image: blurredImage, size, repeatCount });
    });
