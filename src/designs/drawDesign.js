import { ClipOp } from "@shopify/react-native-skia";

import { createPalette } from "./drawing/color";
import { createPainter } from "./drawing/painter";
import { createNoise, createRandom } from "./drawing/random";
import { TEMPLATES } from "./templates";

const SHORT_SIDE_UNITS = 1000;
const UNIT_STEP = 100;

/**
 * Returns the size in design units. It is rounded to `UNIT_STEP`, so that outputs of nearly
 * the same aspect ratio, such as a thumbnail and the screen, get the same composition.
 */
const getDesignBounds = ({ width, height }) => {
    const unitsPerPixel = SHORT_SIDE_UNITS / Math.min(width, height);
    const toUnits = (pixels) =>
        Math.round((pixels * unitsPerPixel) / UNIT_STEP) * UNIT_STEP;
    return { width: toUnits(width), height: toUnits(height) };
};

/**
 * Draws `design` over the rectangle from the origin to `outputSize` of any Skia canvas.
 *
 * A template is a function of one scene: `{ painter, palette, random, getNoise, width,
 * height, size, weight }`. It draws in design units over the palette's background.
 */
export const drawDesign = (canvas, design, outputSize) => {
    const drawTemplate = TEMPLATES[design.family]?.[design.template];
    if (!drawTemplate) {
        throw new RangeError(
            `Unknown template "${design.template}" in family "${design.family}"`
        );
    }

    const bounds = getDesignBounds(outputSize);
    const scale = Math.max(
        outputSize.width / bounds.width,
        outputSize.height / bounds.height
    );
    const palette = createPalette(design.colors);
    const random = createRandom(design.seed);
    const getNoise = createNoise(random);
    const painter = createPainter(canvas, bounds);
    const { size, weight } = design;

    const saveCount = canvas.save();
    try {
        canvas.clipRect({ x: 0, y: 0, ...outputSize }, ClipOp.Intersect, false);
        canvas.translate(
            (outputSize.width - bounds.width * scale) / 2,
            (outputSize.height - bounds.height * scale) / 2
        );
        canvas.scale(scale, scale);
        painter.fillBackground(palette.background);
        drawTemplate({ painter, palette, random, getNoise, ...bounds, size, weight });
    } finally {
        canvas.restoreToCount(saveCount);
        painter.dispose();
    }
};
