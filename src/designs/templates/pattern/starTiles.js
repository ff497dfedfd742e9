import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { insetPolygon, isNearCanvas, transformPoints } from "../../drawing/geometry";
import { createGrid } from "../../drawing/grid";
import { offsetPoints } from "../../drawing/layers";
import { TAU, getPolarPoint, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { fillRaisedTiles, fillTiles } from "../../drawing/tiles";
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
        rotation: (index * TAU) / 4
    })
);

/** Zellige stars and crosses. Size: tile size. Weight: grout width. */
export const drawStarTiles = (scene) => {
    const { palette, random, size, weight } = scene;
    const radius = lerp(95, 220, size);
    const [star, cross] = [STAR, CROSS].map((points) =>
        insetPolygon(points, lerp(0.015, 0.09, weight))
    );
    const getTone = createSlopeField(scene);
    const slabs = [];
    const facets = [];

    for (const { x, y } of createGrid(scene, { cellWidth: radius * 2 })) {
        const crossCenter = { x: x + radius, y: y + radius, scale: radius };
        if (isNearCanvas(scene, crossCenter.x, crossCenter.y, radius)) {
            const tone = 0.04 + 0.34 * getTone(crossCenter.x, crossCenter.y);
            slabs.push({
                path: createPolygon(transformPoints(cross, crossCenter)),
                tone
            });
        }
        if (!isNearCanvas(scene, x, y, radius)) continue;

        const tone = lerp(0.15, 1.1, getTone(x, y)) * random.getNumber(0.88, 1.08);
        slabs.push({
            path: createPolygon(transformPoints(star, { x, y, scale: radius })),
            tone: tone * 0.58
        });
        const rosette = transformPoints(ROSETTE, {
            x,
            y,
            scale: radius * lerp(0.74, 0.6, weight)
        });
        const createFacets = (parity) =>
            range(parity, 16, 2).flatMap((index) =>
                createPolygon([[x, y], rosette[index], rosette[(index + 1) % 16]])
            );
        facets.push(
            { path: createFacets(0), tone },
            { path: createFacets(1), tone: tone * 0.76 }
        );
    }

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.1 * ratio));
    fillRaisedTiles(scene, slabs, radius * 0.04);
    fillTiles(scene, facets);
};
