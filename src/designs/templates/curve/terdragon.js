import { once } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { splitCurve } from "../../drawing/curve";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, lerp } from "../../drawing/math";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({ axiom: "A", rules: { A: "A+A-A" }, depth: 7, directionCount: 3 })
);

/** The terdragon, a curve that tiles the plane. Size: cell size. Weight: line width. */
export const drawTerdragon = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = lerp(42, 90, size);
    const x = width / 2;
    const y = height * 0.6;
    const rotation =
        TAU * (random.pickItem([1 / 6, 2 / 3]) + random.getNumber(-0.03, 0.03));
    const points = transformPoints(getPoints(), { x, y, scale: step, rotation });

    fillGlowBackdrop(scene, { x, y, radius: 1300, color: palette.getColor(0.12) });
    for (const { path, progress } of splitCurve(scene, points)) {
        const color = palette.getColor(
            lerp(0.25, 0.95, Math.sin(progress * Math.PI) ** 3)
        );
        painter.strokePath(path, color, step * lerp(0.08, 0.3, weight));
    }
};
