import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { TAU, lerp, smoothstep } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createBandField } from "../../drawing/toneField";

/** Returns a plus sign with arms of length 1. */
const getCrossPoints = (halfThickness) =>
    range(4).flatMap((index) =>
        transformPoints(
            [
                [halfThickness, -halfThickness],
                [1, -halfThickness],
                [1, halfThickness]
            ],
            { rotation: (index * TAU) / 4 }
        )
    );

/** Plus signs that grow and turn along a band. Size: spacing. Weight: arm thickness. */
export const drawCrosses = (scene) => {
    const { palette, random, size, weight } = scene;
    const cellWidth = lerp(95, 220, size);
    const cross = getCrossPoints(lerp(0.12, 0.36, weight));
    const getTone = createBandField(scene);
    const maxRotation = (random.getSign() * Math.PI) / 4;

    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation: 0,
        margin: cellWidth * 0.6
    });
    const tiles = cells.map(({ x, y }) => {
        const tone = getTone(x, y);
        const points = transformPoints(cross, {
            x,
            y,
            rotation: maxRotation * smoothstep(0.1, 0.6, tone),
            scale: cellWidth * lerp(0.1, 0.5, tone ** 0.8)
        });
        return { path: createPolygon(points), tone: 0.16 + 0.82 * tone ** 1.3 };
    });

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.16 * ratio));
    fillRaisedTiles(scene, tiles, cellWidth * 0.055);
};
