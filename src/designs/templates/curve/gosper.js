import { once } from "es-toolkit";

import { splitCurve } from "../../drawing/curve";
import { createRadialGradient } from "../../drawing/gradient";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, getFalloff, lerp, sampleRange } from "../../drawing/math";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "A",
        rules: { A: "A-B--B+A++AA+B-", B: "+A-BB--B-A++A+B" },
        depth: 4,
        directionCount: 6
    })
);

/** Gosper's hexagonal curve, lit from one side. Size: cell size. Weight: line width. */
export const drawGosper = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = lerp(58, 125, size);
    const rotation = (random.getInteger(0, 5) * TAU) / 6 + TAU / 12;
    const points = transformPoints(getPoints(), {
        x: width / 2,
        y: height / 2,
        scale: step,
        rotation
    });
    const light = [width * random.pickItem([0, 1]), height * random.getNumber(0.7, 0.9)];
    const colors = sampleRange(9, (ratio) =>
        palette.getColor(lerp(0.11, 1, getFalloff(ratio, 0.52)))
    );
    const gradient = createRadialGradient(light, Math.max(width, height) * 0.85, colors);

    for (const { path } of splitCurve(scene, points, { isRounded: false })) {
        painter.strokePath(path, gradient, step * lerp(0.14, 0.62, weight));
    }
};
