import { renderDesign } from "@/designs/renderDesign";

import { readBitmap } from "../support/pixels";

const CHANNEL_COUNT = 4;
const VISIBLE_LEVEL_COUNT = 10;

export const SMALL_SIZE = { width: 45, height: 100 };

/** Returns the RGBA bytes of `design` at `outputSize`. */
export const renderPixels = (design, outputSize = SMALL_SIZE) =>
    readBitmap(renderDesign(design, outputSize)).data;

export const isOpaque = (pixels) =>
    pixels.every((value, index) => index % CHANNEL_COUNT !== 3 || value === 255);

/** Returns the share of pixels in which a channel differs by over `tolerance` levels. */
export const getChangedRatio = (first, second, tolerance = VISIBLE_LEVEL_COUNT) => {
    let changedCount = 0;
    for (let offset = 0; offset < first.length; offset += CHANNEL_COUNT) {
        for (let index = offset; index < offset + 3; index++) {
            const difference = first[index] - second[index];
            if (difference > tolerance || difference < -tolerance) {
                changedCount++;
                break;
            }
        }
    }
    return changedCount / (first.length / CHANNEL_COUNT);
};

/** Returns the share of pixels that differ visibly from the first, which is 0 if blank. */
export const getContentRatio = (pixels) =>
    getChangedRatio(
        pixels,
        pixels.map((_, index) => pixels[index % CHANNEL_COUNT])
    );

/** Returns the RGBA values of `pixels` averaged over squares of `blockSize` pixels. */
export const downsamplePixels = (pixels, width, blockSize) => {
    const { floor } = Math;
    const columnCount = width / blockSize;
    const rowCount = floor(pixels.length / CHANNEL_COUNT / width / blockSize);
    const means = new Float32Array(columnCount * rowCount * CHANNEL_COUNT);
    for (let y = 0; y < rowCount * blockSize; y++) {
        for (let x = 0; x < width; x++) {
            const source = (y * width + x) * CHANNEL_COUNT;
            const target =
                (floor(y / blockSize) * columnCount + floor(x / blockSize)) *
                CHANNEL_COUNT;
            for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
                means[target + channel] += pixels[source + channel] / blockSize ** 2;
            }
        }
    }
    return means;
};
