import { uniqBy } from "es-toolkit";

import { DESIGN_CATALOG } from "@/designs/catalog";

import {
    downsamplePixels,
    getChangedRatio,
    getContentRatio,
    isOpaque,
    renderPixels
} from "./pixels";

const TEMPLATE_DESIGNS = uniqBy(DESIGN_CATALOG, ({ template }) => template);
const MIN_CHANGED_RATIO = 0.02;
// Skia only approximates the coverage of lines thinner than a pixel.
const HAIRLINE_TOLERANCE = 24;
const FIVE_COLORS = ["#101020", "#403080", "#c04060", "#f0a040", "#fff0d0"];

describe.each(TEMPLATE_DESIGNS)("$template", (design) => {
    const renderVariant = (changes) => renderPixels({ ...design, ...changes });

    test.each(["size", "weight"])("changes visibly with %s", (slider) => {
        const changedRatio = getChangedRatio(
            renderVariant({ [slider]: 0 }),
            renderVariant({ [slider]: 1 })
        );

        expect(changedRatio).toBeGreaterThan(MIN_CHANGED_RATIO);
    });

    test.each([0, 3])("changes visibly with colors[%i]", (colorIndex) => {
        const changedRatio = getChangedRatio(
            renderVariant({ colors: FIVE_COLORS }),
            renderVariant({ colors: FIVE_COLORS.with(colorIndex, "#00ff80") })
        );

        expect(changedRatio).toBeGreaterThan(MIN_CHANGED_RATIO);
    });

    test("fills a landscape output from two colors", () => {
        const colors = ["#ffffff", "#102040"];

        const pixels = renderPixels({ ...design, colors }, { width: 80, height: 50 });

        expect(isOpaque(pixels)).toBe(true);
        expect(getContentRatio(pixels)).toBeGreaterThan(0.1);
    });

    test("keeps its composition at another resolution and a nearly equal aspect ratio", () => {
        const smallPixels = renderPixels(design, { width: 72, height: 160 });
        const largePixels = renderPixels(design, { width: 144, height: 321 });

        const changedRatio = getChangedRatio(
            downsamplePixels(smallPixels, 72, 8),
            downsamplePixels(largePixels, 144, 16),
            HAIRLINE_TOLERANCE
        );

        expect(changedRatio).toBeLessThan(0.05);
    });
});

describe.each(
    TEMPLATE_DESIGNS.filter(({ family }) => ["gradient", "mesh"].includes(family))
)("$family $template", (design) => {
    test("dithers a shallow ramp", () => {
        const outputSize = { width: 126, height: 280 };

        const pixels = renderPixels(
            { ...design, colors: ["#303030", "#404040"] },
            outputSize
        );

        // Without dithering, few pixels are brighter than those above and below.
        const reds = pixels.filter((_, index) => index % 4 === 0);
        const peaks = reds.filter(
            (red, index) =>
                red > reds[index - outputSize.width] &&
                red > reds[index + outputSize.width]
        );

        expect(peaks.length / reds.length).toBeGreaterThan(0.025);
    });
});
