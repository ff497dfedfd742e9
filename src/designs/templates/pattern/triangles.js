import { createHexGrid } from "../../drawing/grid";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { isNearCanvas, lerpPoint } from "../../drawing/points";
import { insetPolygon } from "../../drawing/polygons";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createBandField } from "../../drawing/toneField";

/** Returns the four half-size triangles of a clockwise triangle. */
const subdivideTriangle = (corners) => {
    const midpoints = corners.map((corner, index) =>
        lerpPoint(corner, corners[(index + 1) % 3], 0.5)
    );
    const outerTriangles = corners.map((corner, index) => [
        corner,
        midpoints[index],
        midpoints[(index + 2) % 3]
    ]);
    return [midpoints, ...outerTriangles];
};

/** A mosaic that splinters along a band of light. Size: triangle size. Weight: gap width. */
export const drawTriangles = (scene) => {
    const { random, size, weight } = scene;
    const spacing = lerp(190, 460, size);
    const rowHeight = (spacing * Math.sqrt(3)) / 2;
    const getTone = createBandField(scene);

    const createTiles = (corners, level) => {
        const [x, y] = lerpPoint(
            corners[0],
            lerpPoint(corners[1], corners[2], 0.5),
            2 / 3
        );
        if (!isNearCanvas(scene, x, y, spacing * 0.6)) return [];
        const tone = getTone(x, y);
        if (level < 2 && random.getBoolean(tone * (level === 0 ? 1.6 : 0.55))) {
            return subdivideTriangle(corners).flatMap((part) =>
                createTiles(part, level + 1)
            );
        }
        const gap = spacing * lerp(0.004, 0.026, weight);
        return {
            path: createPolygon(insetPolygon(corners, gap)),
            tone: (0.08 + tone * 0.92) * random.getNumber(0.5, 1.08)
        };
    };

    const tiles = createHexGrid(scene, spacing).flatMap(({ x, y }) =>
        [1, -1].flatMap((sign) =>
            createTiles(
                [
                    [x, y],
                    [x + (sign * spacing) / 2, y + sign * rowHeight],
                    [x - (sign * spacing) / 2, y + sign * rowHeight]
                ],
                0
            )
        )
    );
    fillRaisedTiles(scene, tiles, spacing * 0.016);
};
