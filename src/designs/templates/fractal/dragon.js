import { once } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { splitCurve } from "../../drawing/curve";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, lerp } from "../../drawing/math";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "A",
        rules: { A: "A+B", B: "A-B" },
        depth: 10,
        directionCount: 4
    })
);

/** The Heighway dragon, colored from top to bottom. Size: cell size. Weight: line width. */
export const drawDragon = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = lerp(27, 56, size);
    const x = width / 2;
    const y = height * 0.61;
    const rotation = TAU * (random.pickItem([1 / 2, 0]) + random.getNumber(-0.04, 0.04));
    const points = transformPoints(getPoints(), { x, y, scale: step, rotation });

    const isHeadDown = points[0][1] < points[points.length - 1][1];

    fillGlowBackdrop(scene, { x, y, radius: 1300, color: palette.getColor(0.13) });
    for (const { path, progress } of splitCurve(scene, points)) {
        const color = palette.getColor(
            lerp(0.25, 1, isHeadDown ? progress : 1 - progress)
        );
        painter.strokePath(path, color, step * lerp(0.14, 0.5, weight));
    }
};
