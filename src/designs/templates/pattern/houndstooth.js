import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { lerp, smoothstep } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createSlopeField } from "../../drawing/toneField";

// One tooth, centered on its solid square. It tiles with a period of 2.
const TOOTH = [
    [0, 0],
    [0.5, 0],
    [0, -0.5],
    [0, -1],
    [1, 0],
    [1, 0.5],
    [1.5, 1],
    [1, 1],
    [1, 1.5],
    [0.5, 1],
    [0, 1],
    [-1, 0],
    [-0.5, 0],
    [0, 0.5]
].map(([x, y]) => [x - 0.5, y - 0.5]);

/** Houndstooth that scatters upwards. Size: tooth size. Weight: intact area. */
export const drawHoundstooth = (scene) => {
    const { palette, random, size, weight } = scene;
    const cellWidth = lerp(105, 250, size);
    const rotation = random.pickItem([0, Math.PI / 2]) + random.getNumber(-0.2, 0.2);
    const getTone = createSlopeField(scene);

    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation,
        margin: cellWidth * 0.8
    });
    const tiles = cells.map(({ x, y }) => {
        const tone = getTone(x, y);
        const scatter = smoothstep(lerp(0.8, 0.22, weight), -0.05, tone);
        const points = transformPoints(TOOTH, {
            x: x + scatter * cellWidth * random.getNumber(-0.2, 0.2),
            y: y + scatter * cellWidth * random.getNumber(-0.2, 0.2),
            rotation: rotation + scatter * random.getNumber(-0.8, 0.8),
            scale: (cellWidth / 2) * lerp(1, 0.25, scatter)
        });
        return { path: createPolygon(points), tone: lerp(0.14, 1, tone) };
    });

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.2 * ratio ** 2));
    fillRaisedTiles(scene, tiles, cellWidth * 0.035);
};
