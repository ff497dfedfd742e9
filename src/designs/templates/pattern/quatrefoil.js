import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRadialGradient } from "../../drawing/gradient";
import { createGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { QUARTER_TURN, lerp } from "../../drawing/math";
import { closePath, createArc, createPolygon, joinPaths } from "../../drawing/path";
import { getPolarPoint, isNearCanvas } from "../../drawing/points";
import { getPolygonPoints } from "../../drawing/polygons";
import { createBandField } from "../../drawing/toneField";

const createQuatrefoil = (x, y, radius) =>
    closePath(
        joinPaths(
            ...range(4).map((index) => {
                const angle = index * QUARTER_TURN;
                const [lobeX, lobeY] = getPolarPoint(x, y, radius / 2, angle);
                return createArc(
                    lobeX,
                    lobeY,
                    radius / 2,
                    angle - QUARTER_TURN,
                    angle + QUARTER_TURN
                );
            })
        )
    );

/** A pierced screen with light behind it. Size: opening size. Weight: frame width. */
export const drawQuatrefoil = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(190, 440, size);
    const radius = cellWidth / 2;
    const shift = random.getNumber(-radius, 0);
    const frameWidth = cellWidth * lerp(0.015, 0.07, weight);
    const getTone = createBandField(scene);
    const applyLight = createLighting(palette);

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.12 * ratio));
    for (const cell of createGrid(scene, { cellWidth })) {
        const [x, y] = [cell.x + shift, cell.y + shift];
        const studTone = 0.1 + 0.9 * getTone(x + radius, y + radius);
        const stud = getPolygonPoints(x + radius, y + radius, radius * 0.24, 4);
        painter.fillPath(createPolygon(stud), palette.getColor(studTone * 0.6));
        painter.fillPath(createPolygon(stud.slice(1)), palette.getColor(studTone));
        if (!isNearCanvas(scene, x, y, radius)) continue;

        const tone = getTone(x, y);
        const color = palette.getColor(0.05 + 0.5 * tone);
        const frameColor = palette.getColor(0.13 + 0.87 * tone);
        const innerRadius = radius - frameWidth * 1.2;
        painter.fillPath(createQuatrefoil(x, y, radius), frameColor);
        painter.fillPath(
            createQuatrefoil(x, y, innerRadius),
            applyLight(color, -0.15 - 0.4 * tone)
        );
        const glass = createRadialGradient([x, y + radius * 0.15], radius, [
            palette.getColor(0.08 + 0.8 * tone),
            color,
            applyLight(color, -0.3 * tone)
        ]);
        painter.fillPath(createQuatrefoil(x, y, innerRadius * 0.88), glass);
    }
};
