import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { clampUnit, lerp, sampleRange, smoothstep } from "../../drawing/math";
import { createPolyline } from "../../drawing/path";
import { isNearCanvas, transformPoints } from "../../drawing/points";

/** Capsules that streak up a diagonal. Size: lane width. Weight: capsule width. */
export const drawCapsules = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const laneWidth = Math.round(lerp(70, 200, size));
    const strokeWidth = laneWidth * lerp(0.4, 0.92, weight);
    const rotation = random.getSign() * random.getNumber(0.45, 0.75);
    const extent = Math.hypot(width, height) / 2;
    const applyLight = createLighting(palette);
    const toCanvas = (points) =>
        transformPoints(points, { x: width / 2, y: height / 2, rotation });
    const getBackdropTone = (y) => 0.16 * clampUnit(y / height);

    fillVerticalBackdrop(scene, (ratio) =>
        palette.getColor(getBackdropTone(ratio * height))
    );
    for (const laneX of range(-extent, extent, laneWidth)) {
        let laneY = -extent - random.getNumber(0, 500);
        while (laneY < extent) {
            const length = laneWidth * random.pickItem([0.01, 1.5, 2.5, 3.5, 5]);
            const [head, tail] = toCanvas([
                [laneX, laneY],
                [laneX, laneY + length]
            ]);
            laneY += length + laneWidth;
            const presence = smoothstep(0.15, 0.62, head[1] / height);
            const isVisible = [head, tail].some((point) =>
                isNearCanvas(scene, ...point, laneWidth)
            );
            if (!isVisible || !random.getBoolean(lerp(0.3, 0.95, presence))) continue;

            const tone = lerp(0.13, random.getNumber(0.45, 1.05), presence);
            const tailTone = Math.max(tone - 0.6, getBackdropTone(tail[1]) + 0.03);
            const colors = sampleRange(5, (ratio) =>
                palette.getColor(lerp(tone, tailTone, ratio))
            );
            const fill =
                length < laneWidth ? colors[0] : createLinearGradient(head, tail, colors);
            painter.strokePath(createPolyline([head, tail]), fill, strokeWidth);
            if (length > laneWidth && tone > 0.6 && random.getBoolean(0.4)) {
                painter.fillCircle(
                    ...head,
                    strokeWidth * 0.3,
                    applyLight(colors[0], 0.55)
                );
            }
        }
    }
};
