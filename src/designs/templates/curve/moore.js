import { once } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createLinearGradient } from "../../drawing/gradient";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";

const getPoints = once(() =>
    traceLSystem({
        axiom: "XAX+A+XAX",
        rules: { X: "-YA+XAX+AY-", Y: "+XA-YAY-AX+" },
        depth: 4,
        directionCount: 4
    })
);

/** The inside of Moore's closed curve, raised. Size: cell size. Weight: relief. */
export const drawMoore = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const step = Math.max(width, height) / lerp(30, 15, size);
    const rotation = (random.getInteger(0, 3) * TAU) / 4;
    const y = height / 2;
    const path = createRoundedPolygon(
        transformPoints(getPoints(), { x: width / 2, y, scale: step, rotation })
    );
    const createFill = (startTone, endTone) =>
        createLinearGradient(
            [0, 0],
            [0, height],
            sampleRange(8, (ratio) =>
                palette.getColor(lerp(startTone, endTone, ratio ** 1.4))
            )
        );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.1));
    painter.withTransform({ y: step * lerp(0.1, 0.5, weight) }, () =>
        painter.fillPath(path, createFill(0.06, 0.5))
    );
    painter.fillPath(path, createFill(0.15, 0.95));
};
