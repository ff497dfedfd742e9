import { MAX_CROP_SCALE } from "@/utils/limits";

export const MIN_CROP_SCALE = 1;
export const CENTERED_CROP = { fit: "fill", scale: 1, offsetX: 0, offsetY: 0 };

// These functions are worklets, which cannot call es-toolkit's clamp.
const clampNumber = (value, minimum, maximum) => {
    "worklet";
    return Math.min(Math.max(value, minimum), maximum);
};

/**
 * Returns the visible part of the picture, in picture pixels. `crop.scale` 1 just covers
 * the screen; an offset of -1 shows the left or top edge, and 1 the opposite edge.
 */
export const getCropRect = ({ pictureSize, screenSize, crop }) => {
    "worklet";
    if (crop.fit === "blurFit") {
        return { x: 0, y: 0, width: pictureSize.width, height: pictureSize.height };
    }

    const scale = clampNumber(crop.scale, MIN_CROP_SCALE, MAX_CROP_SCALE);
    const aspectRatio = screenSize.width / screenSize.height;
    const width = Math.min(pictureSize.width, pictureSize.height * aspectRatio) / scale;
    const height = Math.min(pictureSize.height, pictureSize.width / aspectRatio) / scale;

    return {
        x: ((pictureSize.width - width) * (clampNumber(crop.offsetX, -1, 1) + 1)) / 2,
        y: ((pictureSize.height - height) * (clampNumber(crop.offsetY, -1, 1) + 1)) / 2,
        width,
        height
    };
};

/** Returns where the whole picture lies, in screen units. It may overflow the screen. */
export const getPictureRect = ({ pictureSize, screenSize, crop }) => {
    "worklet";
    const cropRect = getCropRect({ pictureSize, screenSize, crop });
    const scale = Math.min(
        screenSize.width / cropRect.width,
        screenSize.height / cropRect.height
    );

    return {
        x: screenSize.width / 2 - (cropRect.x + cropRect.width / 2) * scale,
        y: screenSize.height / 2 - (cropRect.y + cropRect.height / 2) * scale,
        width: pictureSize.width * scale,
        height: pictureSize.height * scale
    };
};

const getOffset = (pictureStart, overflow) => {
    "worklet";
    // An axis without overflow cannot move; the tolerance absorbs rounding errors.
    return overflow < 1e-6 ? 0 : clampNumber((-2 * pictureStart) / overflow - 1, -1, 1);
};

/**
 * Returns a "fill" crop after zooming by `scaleFactor` around `focalPoint` and moving the
 * picture by `translation`, both in screen units. The result never leaves a gap.
 */
export const transformCrop = ({
    pictureSize,
    screenSize,
    crop,
    scaleFactor = 1,
    focalPoint = { x: screenSize.width / 2, y: screenSize.height / 2 },
    translation = { x: 0, y: 0 }
}) => {
    "worklet";
    const rect = getPictureRect({ pictureSize, screenSize, crop });
    const scale = clampNumber(crop.scale * scaleFactor, MIN_CROP_SCALE, MAX_CROP_SCALE);
    const ratio = scale / crop.scale;
    const x = focalPoint.x + (rect.x - focalPoint.x) * ratio + translation.x;
    const y = focalPoint.y + (rect.y - focalPoint.y) * ratio + translation.y;

    return {
        fit: crop.fit,
        scale,
        offsetX: getOffset(x, rect.width * ratio - screenSize.width),
        offsetY: getOffset(y, rect.height * ratio - screenSize.height)
    };
};
