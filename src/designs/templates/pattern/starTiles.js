import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { QUARTER_TURN, TAU, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import {
    getPolarPoint,
    isNearCanvas,
    offsetPoints,
    transformPoints
} from "../../drawing/points";
import { insetPolygon } from "../../drawing/polygons";
import { fillTiles } from "../../drawing/tiles";
import { createSlopeField } from "../../drawing/toneField";

// The ratio of the inner to the outer radius of a star made of two squares.
const INNER_RADIUS = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

const getStarPoints = (innerRadius) =>
    range(16).map((index) =>
        getPolarPoint(0, 0, index % 2 ? innerRadius : 1, (index * TAU) / 16)
    );

const STAR = getStarPoints(INNER_RADIUS);
const ROSETTE = getStarPoints(0.54);
// The cross between four stars follows a quarter of the outline of each.
const CROSS = range(4).flatMap((index) =>
    transformPoints(offsetPoints(STAR.slice(1, 5).reverse(), -1, -1), {
        rotation: index * QUARTER_TURN
    })
);

/** Zellige stars and crosses set in bright strapwork. Size: tile size. Weight: strap width. */
export const drawStarTiles = (scene) => {
    const { palette, random, size, weight } = scene;
    const radius = lerp(100, 230, size);
    const [star, cross] = [STAR, CROSS].map((points) =>
        insetPolygon(points, lerp(0.012, 0.075, weight))
    );
    const rotation = random.getNumber(0, QUARTER_TURN);
    const getTone = createSlopeField(scene);
    const cells = createRotatedGrid(scene, {
        cellWidth: radius * 2,
        rotation,
        margin: radius * 2.5
    });
    const createTile = (points, x, y, tone) => ({
        path: createPolygon(transformPoints(points, { x, y, rotation, scale: radius })),
        tone
    });

    const crosses = cells
        .map(({ x, y }) =>
            getPolarPoint(x, y, radius * Math.SQRT2, rotation + Math.PI / 4)
        )
        .filter(([x, y]) => isNearCanvas(scene, x, y, radius))
        .map(([x, y]) => createTile(cross, x, y, 0.16 * getTone(x, y)));
    const starCells = cells.filter(({ x, y }) => isNearCanvas(scene, x, y, radius));
    const stars = starCells.map(({ x, y }) =>
        createTile(star, x, y, 0.05 + 0.45 * getTone(x, y))
    );
    const facets = starCells.flatMap(({ x, y }) => {
        const rosette = transformPoints(ROSETTE, {
            x,
            y,
            rotation,
            scale: radius * 0.62
        });
        const tone = lerp(0.13, 1.2, getTone(x, y));
        return rosette.map((point, index) => ({
            path: createPolygon([[x, y], point, rosette[(index + 1) % 16]]),
            tone: index % 2 ? tone * 0.7 : tone
        }));
    });

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.12 + 0.95 * ratio ** 1.8));
    fillTiles(scene, [...crosses, ...stars]);
    fillTiles(scene, facets);
};
