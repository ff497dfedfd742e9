import { clamp } from "es-toolkit";

import { mixColors } from "./color";
import { sampleRange } from "./math";

// Opaque solid fills cost about 1% of a shader per pixel on a CPU surface. These backdrops
// are steps of solid color, one 8-bit level apart, for a subtle ramp behind a pattern.
const MAX_ROW_COUNT = 200;
const MAX_RING_COUNT = 48;
// The edge between two steps is invisible, so it needs no antialiasing.
const STEP_OPTIONS = { isAliased: true };

/** Returns the number of 8-bit levels between two colors in the channel that differs most. */
const getLevelCount = (start, end) =>
    Math.ceil(
        255 * Math.max(...[0, 1, 2].map((index) => Math.abs(start[index] - end[index])))
    );

/** Fills the canvas with `getColor(ratio)`, from ratio 0 at the top to 1 at the bottom. */
export const fillVerticalBackdrop = ({ painter, width, height }, getColor) => {
    const [top, middle, bottom] = sampleRange(3, getColor);
    const levelCount = getLevelCount(top, middle) + getLevelCount(middle, bottom);
    const rowCount = clamp(levelCount, 2, MAX_ROW_COUNT);
    const rowHeight = height / rowCount;

    painter.fillBackground(top);
    sampleRange(rowCount, getColor).forEach((color, index) =>
        // The overlap keeps rounding from opening a gap between rows.
        painter.fillRect(0, index * rowHeight, width, rowHeight + 20, color, STEP_OPTIONS)
    );
};

/** Fills the canvas with the background, which blends into `color` towards (x, y). */
export const fillGlowBackdrop = ({ painter, palette }, { x, y, radius, color }) => {
    const ringCount = Math.min(getLevelCount(palette.background, color), MAX_RING_COUNT);

    painter.fillBackground(palette.background);
    for (let ring = 1; ring < ringCount; ring++) {
        const ratio = ring / ringCount;
        const ringColor = mixColors(palette.background, color, ratio);
        painter.fillCircle(x, y, radius * (1 - ratio ** 0.7), ringColor, STEP_OPTIONS);
    }
};
