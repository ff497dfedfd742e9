import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createLinearGradient } from "../../drawing/gradient";
import { createRotatedGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { lerp, sampleRange, smoothstep } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { createGlowField, pickFocus } from "../../drawing/toneField";

/** Satin strands woven over and under. Size: block size. Weight: strand width. */
export const drawBasketWeave = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(125, 300, size);
    const rotation = random.getSign() * random.getNumber(0.3, 0.8);
    const strandCount = random.getInteger(2, 4);
    const getTone = createGlowField(pickFocus(scene, 0.35), 800);
    const applyLight = createLighting(palette);

    const strandWidth = lerp(0.55, 0.94, weight) / strandCount;
    const strands = range(strandCount).flatMap((index) => {
        const top = (index + 0.5) / strandCount - 0.5 - strandWidth / 2;
        return createPolygon(getRectPoints(-0.5, top, 1, strandWidth));
    });

    // The gaps show the shade behind the strands.
    fillVerticalBackdrop(scene, (ratio) =>
        applyLight(palette.background, -0.7 * smoothstep(0.1, 0.6, ratio))
    );
    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation,
        margin: cellWidth * 0.7
    });
    for (const { x, y, column, row } of cells) {
        const isWarp = (column + row) % 2 === 0;
        const strandAngle = rotation + (isWarp ? Math.PI / 2 : 0);
        const colors = sampleRange(7, (ratio) => {
            const glow = getTone(
                ...getPolarPoint(x, y, (ratio - 0.5) * cellWidth, strandAngle)
            );
            const color = palette.getColor(0.09 + glow * (isWarp ? 0.85 : 0.55));
            const arch = Math.sin(ratio * Math.PI) ** 0.8;
            return applyLight(color, lerp(-0.7, 0.12, arch) * lerp(0.25, 1, glow));
        });
        painter.withTransform({ x, y, rotation: strandAngle, scale: cellWidth }, () =>
            painter.fillPath(strands, createLinearGradient([-0.5, 0], [0.5, 0], colors))
        );
    }
};
