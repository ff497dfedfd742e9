import { once } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { splitCurve } from "../../drawing/curve";
import { createLinearGradient } from "../../drawing/gradient";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "X",
        rules: { X: "+YA-XAX-AY+", Y: "-XA+YAY+AX-" },
        depth: 6,
        directionCount: 4
    })
);

/** Hilbert's curve as one rounded tube. Size: cell size. Weight: tube width. */
export const drawHilbert = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = lerp(48, 125, size);
    const rotation = (random.getInteger(0, 3) * TAU) / 4;
    const x = width / 2 + step * random.getInteger(-8, 8);
    const points = transformPoints(getPoints(), {
        x,
        y: height / 2,
        scale: step,
        rotation
    });
    const tilt = width * random.getNumber(-0.4, 0.4);
    const colors = sampleRange(9, (ratio) =>
        palette.getColor(lerp(0.14, 0.95, ratio ** 1.4))
    );
    const gradient = createLinearGradient(
        [width / 2 - tilt, 0],
        [width / 2 + tilt, height],
        colors
    );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.1));
    for (const { path } of splitCurve(scene, points)) {
        painter.strokePath(path, gradient, step * lerp(0.16, 0.72, weight));
    }
};
