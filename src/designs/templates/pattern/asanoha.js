import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid, getHexGridOptions } from "../../drawing/grid";
import { getFaceLight } from "../../drawing/lighting";
import { TAU, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { isNearCanvas, offsetPoints, transformPoints } from "../../drawing/points";
import { insetPolygon } from "../../drawing/polygons";
import { fillTiles } from "../../drawing/tiles";
import { createSlopeField } from "../../drawing/toneField";

/** Hemp leaves folded from paper. Size: leaf size. Weight: lattice width. */
export const drawAsanoha = (scene) => {
    const { palette, random, size, weight } = scene;
    const spacing = lerp(180, 440, size);
    const gap = spacing * lerp(0.003, 0.024, weight);
    const gridRotation = random.getNumber(0, TAU);
    const getTone = createSlopeField(scene);

    // Each lattice edge carries two facets, whose apexes are the adjacent triangles' centers.
    const apexOffset = 1 / Math.sqrt(12);
    const facets = [0, 1, 2].flatMap((index) =>
        [1, -1].map((side) => {
            const rotation = gridRotation + (index * TAU) / 3;
            const corners = [
                [0.5 - side / 2, 0],
                [0.5 + side / 2, 0],
                [0.5, side * apexOffset]
            ];
            return {
                points: insetPolygon(
                    transformPoints(corners, { rotation, scale: spacing }),
                    gap
                ),
                light: getFaceLight(rotation - (side * Math.PI) / 2)
            };
        })
    );
    const cells = createRotatedGrid(scene, {
        ...getHexGridOptions(spacing),
        rotation: gridRotation,
        margin: spacing
    });
    const tiles = cells.flatMap(({ x, y }) =>
        facets.flatMap(({ points, light }) => {
            const corners = offsetPoints(points, x, y);
            if (!isNearCanvas(scene, ...corners[2], spacing / 2)) return [];
            const tone = lerp(0.1, 1, getTone(...corners[2]));
            const slope = palette.isDark ? light : -light;
            return { path: createPolygon(corners), tone: tone * (0.5 + 0.32 * slope) };
        })
    );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.13 + 1.05 * ratio ** 2));
    fillTiles(scene, tiles);
};
