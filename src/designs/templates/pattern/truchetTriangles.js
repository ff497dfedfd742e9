import { range } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createGlowField, pickFocus } from "../../drawing/toneField";

/** A quilt of half squares in diamonds around a focus. Size: tile size. Weight: triangle size. */
export const drawTruchetTriangles = (scene) => {
    const { palette, random, width, height, size, weight } = scene;
    const cellWidth = lerp(62, 150, size);
    const [focusX, focusY] = pickFocus(scene, 0);
    const columnCount = Math.ceil(width / 2 / cellWidth);
    const rowCount = Math.ceil((height * 0.7) / cellWidth);
    const getGlow = createGlowField([0, 0], 640);
    // The turns repeat in a small block, which is mirrored into all four quadrants.
    const blockSize = random.getInteger(3, 4);
    const turns = range(blockSize ** 2).map(() => random.pickItem([0, 0, 0, 2, 2, 1]));
    const scale = cellWidth * lerp(0.62, 0.95, weight);
    const triangle = [
        [-0.5, -0.5],
        [0.5, -0.5],
        [-0.5, 0.5]
    ];

    const tiles = range(columnCount * rowCount).flatMap((index) => {
        const column = index % columnCount;
        const row = Math.floor(index / columnCount);
        const minIndex = Math.min(column % blockSize, row % blockSize);
        const maxIndex = Math.max(column % blockSize, row % blockSize);
        const turn = turns[minIndex * blockSize + maxIndex] * (column < row ? 1 : -1);
        const x = (column + 0.5) * cellWidth;
        const y = (row + 0.5) * cellWidth;
        const points = transformPoints(triangle, {
            x,
            y,
            rotation: (turn * Math.PI) / 2,
            scale
        });
        const tone = 0.07 + getGlow(x, y) * ((column + row) % 2 ? 0.72 : 0.95);
        return [
            [1, 1],
            [-1, 1],
            [1, -1],
            [-1, -1]
        ]
            .filter(([, signY]) => focusY + signY * y < height + cellWidth)
            .map(([signX, signY]) => ({
                path: createPolygon(
                    points.map((point) => [
                        focusX + signX * point[0],
                        focusY + signY * point[1]
                    ])
                ),
                tone
            }));
    });

    fillGlowBackdrop(scene, {
        x: focusX,
        y: focusY,
        radius: 1000,
        color: palette.getColor(0.3)
    });
    fillRaisedTiles(scene, tiles, cellWidth * 0.06);
};
