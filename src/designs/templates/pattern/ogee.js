import { createGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { getRatios, lerp } from "../../drawing/math";
import { closePath, createSpline, joinPaths } from "../../drawing/path";
import { isNearCanvas } from "../../drawing/points";
import { createSlopeField } from "../../drawing/toneField";

const LAYER_COUNT = 4;

/** Returns an ogee about the origin, with tips at y = ±`halfHeight`. */
const createOgee = (halfWidth, halfHeight) => {
    const createSide = (sign) =>
        createSpline(
            [
                [0, -1],
                [0, -0.76],
                [1, -0.24],
                [1, 0.24],
                [0, 0.76],
                [0, 1]
            ].map(([x, y]) => [x * halfWidth * sign, y * halfHeight * sign])
        );
    return closePath(joinPaths(createSide(1), createSide(-1)));
};

/** Nested drops like peacock feathers. Size: drop size. Weight: size of the inner drops. */
export const drawOgee = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(170, 420, size);
    const cellHeight = cellWidth * random.getNumber(0.8, 1);
    const ogee = createOgee(cellWidth / 2, cellHeight);
    const getTone = createSlopeField(scene);
    const applyLight = createLighting(palette);
    const shrinkRatio = lerp(0.55, 0.78, weight);

    const cells = createGrid(scene, { cellWidth, cellHeight, rowOffset: 0.5 });
    for (const { x, y, row } of cells) {
        if (!isNearCanvas(scene, x, 0, cellWidth / 2)) continue;
        const tone = lerp(0.12, 1.1, getTone(x, y)) * (row % 2 ? 0.8 : 1);
        getRatios(LAYER_COUNT).forEach((ratio, layer) => {
            const scale = 0.95 * shrinkRatio ** layer;
            const color = palette.getColor(tone * lerp(0.35, 1.15, ratio));
            const layerY = y + (0.95 - scale) * cellHeight * 0.3;
            painter.withTransform({ x: x + 3, y: layerY + 8, scale: scale + 0.025 }, () =>
                painter.fillPath(
                    ogee,
                    applyLight(palette.getColor(tone * 0.6 * ratio), -0.1 - 0.25 * tone)
                )
            );
            painter.withTransform({ x, y: layerY, scale }, () =>
                painter.fillPath(ogee, color)
            );
        });
    }
};
