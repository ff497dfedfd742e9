import { once } from "es-toolkit";

import { createRadialGradient } from "../../drawing/gradient";
import { traceLSystem } from "../../drawing/lSystem";
import { lerp, sampleRange } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "A--XA--A--XA",
        rules: { X: "XA+B+XA--A--XA+B+X" },
        depth: 4,
        directionCount: 8
    })
);

/** Sierpinski's closed curve as a lit screen. Size: cell size. Weight: outline width. */
export const drawSierpinski = ({
    painter,
    palette,
    random,
    width,
    height,
    size,
    weight
}) => {
    const step = lerp(30, 66, size);
    const center = [width / 2, height * 0.6];

    const path = createPolygon(
        transformPoints(getPoints(), { x: center[0], y: center[1], scale: step })
    );
    const light = [width * random.getNumber(0.3, 0.7), height * 0.72];
    const createFill = (minTone, maxTone) =>
        createRadialGradient(
            light,
            Math.max(width, height) * 0.66,
            sampleRange(8, (ratio) =>
                palette.getColor(lerp(minTone, maxTone, (1 - ratio) ** 1.4))
            )
        );

    painter.fillPath(path, createFill(0, 0.55));
    painter.strokePath(path, createFill(0.06, 1.05), step * lerp(0.07, 0.4, weight), {
        isSharp: true
    });
};
