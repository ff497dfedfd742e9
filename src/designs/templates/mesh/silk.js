import { shadeColor } from "../../drawing/color";
import { TAU, lerp, sampleRange } from "../../drawing/math";

const ROWS_PER_FOLD = 12;

/** Draped cloth with a sheen. Size: fold width. Weight: fold depth. */
export const drawSilk = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const slope = random.getSign() * random.getNumber(0.6, 1);
    const margin = (Math.abs(slope) * width) / 2 + 420;
    const foldCount = Math.round(lerp(12, 5, size));
    const depth = lerp(0.12, 0.4, weight);

    // The mesh rows follow the folds, so few vertices give a smooth highlight.
    painter.fillMesh(
        sampleRange(foldCount * ROWS_PER_FOLD, (rowRatio) =>
            sampleRange(22, (columnRatio) => {
                const x = columnRatio * width;
                const drape = 400 * getNoise(x / 1500, rowRatio * 1.25);
                const y =
                    lerp(-margin, height + margin, rowRatio) +
                    slope * (x - width / 2) +
                    drape;

                const phase = rowRatio * foldCount * TAU;
                const light = 0.5 + 0.5 * Math.sin(phase + 0.55 * Math.sin(phase));
                const relief = 0.7 + 0.55 * getNoise(x / 1400 + 7, rowRatio * 4);
                const tone = lerp(0.12, 0.66, y / height);
                const sheen = depth * relief * (light ** 1.8 * 1.7 - 0.7) * (0.5 + tone);
                const color = palette.getColor(tone + (palette.isDark ? sheen : -sheen));
                return { x, y, color: shadeColor(color, sheen * 0.2) };
            })
        )
    );
};
