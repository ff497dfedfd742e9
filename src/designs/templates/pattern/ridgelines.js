import { getFalloff, lerp, sampleRange } from "../../drawing/math";
import { createSpline } from "../../drawing/path";
import { createArea } from "../../drawing/shapes";

/** A mountain range drawn as stacked profiles. Size: line spacing. Weight: line width. */
export const drawRidgelines = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const lineCount = Math.round(lerp(54, 22, size));
    const meander = random.getNumber(0.1, 0.24);

    for (let index = 0; index < lineCount; index++) {
        const depth = index / (lineCount - 1);
        const baseY = height * lerp(0.36, 1.1, depth);
        const spineX = width * (0.5 + meander * getNoise(depth * 1.6, 30));
        const points = sampleRange(30, (ratio) => {
            const x = ratio * width;
            const elevation = 0.5 + 0.5 * getNoise(x / 400, baseY / 480, 2);
            const envelope = 0.05 + getFalloff(x - spineX, width * 0.3);
            return [x, baseY - 430 * envelope * elevation ** 2];
        });

        painter.fillPath(
            createArea(points, height),
            palette.getColor(lerp(0.02, 0.14, depth))
        );
        painter.strokePath(
            createSpline(points),
            palette.getColor(lerp(0.32, 1, depth)),
            lerp(3, 11, weight)
        );
    }
};
