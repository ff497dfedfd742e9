import { once } from "es-toolkit";

import { splitCurve } from "../../drawing/curve";
import { createRadialGradient } from "../../drawing/gradient";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, getFalloff, lerp, sampleRange } from "../../drawing/math";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "X",
        rules: { X: "XAYAX+A+YAXAY-A-XAYAX", Y: "YAXAY-A-XAYAX+A+YAXAY" },
        depth: 4,
        directionCount: 4
    })
);

/** Peano's curve, on the diagonal, lit from below. Size: cell size. Weight: line width. */
export const drawPeano = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = lerp(42, 100, size);
    const rotation = (random.getSign() * TAU) / 8;
    const points = transformPoints(getPoints(), {
        x: width / 2,
        y: height / 2,
        scale: step,
        rotation
    });
    const light = [width * random.getNumber(0.1, 0.9), height * 0.82];
    const colors = sampleRange(9, (ratio) =>
        palette.getColor(lerp(0.11, 0.95, getFalloff(ratio, 0.52)))
    );
    const gradient = createRadialGradient(light, height * 0.8, colors);

    for (const { path } of splitCurve(scene, points)) {
        painter.strokePath(path, gradient, step * lerp(0.14, 0.6, weight));
    }
};
