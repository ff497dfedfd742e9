import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createLinearGradient } from "../../drawing/gradient";
import { createGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { lerp } from "../../drawing/math";
import { createPolygon, createPolyline } from "../../drawing/path";
import {
    isNearCanvas,
    lerpPoint,
    offsetPoints,
    transformPoints
} from "../../drawing/points";
import { createSlopeField } from "../../drawing/toneField";

const STITCH_COUNT = 12;

/** Padded diamonds crossed by stitches. Size: diamond size. Weight: padding and stitches. */
export const drawArgyle = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const halfWidth = lerp(85, 220, size);
    const halfHeight = halfWidth * random.getNumber(1.4, 1.8);
    const getTone = createSlopeField(scene);
    const applyLight = createLighting(palette);
    const diamond = [
        [0, -halfHeight],
        [halfWidth, 0],
        [0, halfHeight],
        [-halfWidth, 0]
    ];
    const cells = createGrid(scene, {
        cellWidth: halfWidth * 2,
        cellHeight: halfHeight * 2
    }).filter(
        ({ x, y }) =>
            isNearCanvas(scene, x, 0, halfWidth) && isNearCanvas(scene, 0, y, halfHeight)
    );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.2 * ratio ** 1.5));
    for (const { x, y, column, row } of cells) {
        const fieldTone = lerp(0.12, 1, getTone(x, y));
        const strength = [0.62, 0.95][(column + row) % 2];
        const color = palette.getColor(fieldTone * strength);
        const corners = transformPoints(diamond, { x, y, scale: lerp(0.8, 1, weight) });
        const shading = createLinearGradient(
            [x - halfWidth * 0.4, y - halfHeight * 0.7],
            [x + halfWidth * 0.4, y + halfHeight * 0.7],
            [
                applyLight(color, 0.16 * fieldTone),
                color,
                applyLight(color, -0.42 * fieldTone)
            ]
        );
        const sideColor = applyLight(color, -0.65 * Math.sqrt(fieldTone));
        painter.fillPath(createPolygon(offsetPoints(corners, 3, 12)), sideColor);
        painter.fillPath(createPolygon(corners), shading);
    }

    for (const { x, y } of cells) {
        const stitches = [-halfWidth, halfWidth].flatMap((offsetX) => {
            const start = [x - offsetX, y - halfHeight];
            const end = [x + offsetX, y + halfHeight];
            return range(STITCH_COUNT).flatMap((index) =>
                createPolyline(
                    [0.2, 0.8].map((part) =>
                        lerpPoint(start, end, (index + part) / STITCH_COUNT)
                    )
                )
            );
        });
        const color = palette.getColor(0.2 + getTone(x, y) * 1.3);
        painter.strokePath(stitches, color, halfWidth * lerp(0.015, 0.085, weight), {
            isSharp: true
        });
    }
};
