const MAX_PIXEL_COUNT = 24_000_000;

const scaleSize = ({ width, height }, scale, round) => ({
    width: Math.max(1, round(width * scale)),
    height: Math.max(1, round(height * scale))
});

/**
 * Returns the size at which a picture is stored: twice the screen's long edge, or the
 * size that covers the screen if that is larger. Never enlarged, at most 24 megapixels.
 */
export const getImportSize = ({ pictureSize, screenSize }) => {
    const { width, height } = pictureSize;
    const longEdgeScale =
        (2 * Math.max(screenSize.width, screenSize.height)) / Math.max(width, height);
    const coverScale = Math.max(screenSize.width / width, screenSize.height / height);
    const scale = Math.min(1, Math.max(longEdgeScale, coverScale));
    const size = scaleSize(pictureSize, scale, Math.round);

    if (size.width * size.height <= MAX_PIXEL_COUNT) {
        return size;
    }
    const limitScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
    return scaleSize(pictureSize, limitScale, Math.floor);
};
