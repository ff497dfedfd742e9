import { once } from "es-toolkit";

import { splitCurve } from "../../drawing/curve";
import { traceLSystem, transformPoints } from "../../drawing/lSystem";
import { TAU, lerp, smoothstep } from "../../drawing/math";

const getPoints = once(() =>
    traceLSystem({
        axiom: "A",
        rules: { A: "A-B--B+A++AA+B-", B: "+A-BB--B-A++A+B" },
        depth: 4,
        directionCount: 6
    })
);

/** Gosper's curve, colored along its length. Size: cell size. Weight: line width. */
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
    const phase = random.getNumber(0, TAU);

    for (const { path, y, progress } of splitCurve(scene, points, { isRounded: false })) {
        const tone = 0.66 + 0.26 * Math.sin(progress * 42 + phase);
        const color = palette.getColor(lerp(0.12, tone, smoothstep(0, 0.9, y / height)));
        painter.strokePath(path, color, step * lerp(0.14, 0.62, weight));
    }
};
