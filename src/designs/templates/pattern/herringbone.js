import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { lerpPoint, transformPoints } from "../../drawing/points";
import { getRectPoints, insetPolygon } from "../../drawing/polygons";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createBandField } from "../../drawing/toneField";

/** Glazed planks under a band of light. Size: plank width. Weight: plank length. */
export const drawHerringbone = (scene) => {
    const { palette, random, size, weight } = scene;
    const plankWidth = lerp(52, 125, size);
    const length = plankWidth * lerp(2.5, 5.5, weight);
    const getTone = createBandField(scene);
    const planks = [
        getRectPoints(-plankWidth, -plankWidth, length, plankWidth),
        getRectPoints(-plankWidth, 0, plankWidth, length)
    ].map((points) => insetPolygon(points, plankWidth * 0.06));

    const cells = createRotatedGrid(scene, {
        cellWidth: length * Math.SQRT2,
        cellHeight: plankWidth * Math.SQRT2,
        rotation: 0,
        margin: length
    });
    const tiles = cells.flatMap(({ x, y }) =>
        planks.map((plank, side) => {
            const points = transformPoints(plank, { x, y, rotation: Math.PI / 4 });
            const tone = getTone(...lerpPoint(points[0], points[2], 0.5));
            return {
                path: createPolygon(points),
                tone: 0.07 + tone * random.getNumber(0.62, 0.95) * (side ? 1 : 0.8)
            };
        })
    );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.08));
    fillRaisedTiles(scene, tiles, plankWidth * 0.08);
};
