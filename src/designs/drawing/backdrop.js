import { mixColors } from "./color";
import { sampleRange } from "./math";

// Opaque solid fills cost about 1% of a shader per pixel on a CPU surface. These backdrops
// are steps of solid color, fine enough for a subtle ramp behind a pattern.
const STEP_COUNT = 64;

/** Fills the canvas with `getColor(ratio)`, from ratio 0 at the top to 1 at the bottom. */
export const fillVerticalBackdrop = ({ painter, width, height }, getColor) => {
    const stepHeight = height / STEP_COUNT;
    painter.fillBackground(getColor(0));
    sampleRange(STEP_COUNT, getColor).forEach((color, index) =>
        painter.fillRect(0, index * stepHeight, width, stepHeight * 2, color)
    );
};

/** Fills the canvas with the background, which blends into `color` towards (x, y). */
export const fillGlowBackdrop = ({ painter, palette }, { x, y, radius, color }) => {
    painter.fillBackground(palette.background);
    for (let step = 1; step < STEP_COUNT / 2; step++) {
        const ratio = step / (STEP_COUNT / 2);
        const stepColor = mixColors(palette.background, color, ratio);
        painter.fillCircle(x, y, radius * (1 - ratio ** 0.7), stepColor);
    }
};
