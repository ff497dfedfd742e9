import { fillGlowBackdrop } from "../../drawing/backdrop";
import { shadeColor } from "../../drawing/color";
import { createGrid } from "../../drawing/grid";
import { QUARTER_TURN, lerp } from "../../drawing/math";
import { createPolygon, createRoundedPolygon } from "../../drawing/path";
import { isNearCanvas } from "../../drawing/points";
import { getPolygonPoints, getRectPoints, insetPolygon } from "../../drawing/polygons";
import { createCircle } from "../../drawing/shapes";
import { fillRaisedTiles } from "../../drawing/tiles";
import { pickFocus } from "../../drawing/toneField";

const SIGN_RADIUS = 300;

/** Returns the outline of a ring, a triangle or a diamond. */
const createSign = (random, x, y) => {
    const sideCount = random.pickItem([0, 3, 4]);
    if (sideCount === 0) return createCircle(x, y, SIGN_RADIUS);
    const corners = getPolygonPoints(x, y, SIGN_RADIUS * 1.3, sideCount, -QUARTER_TURN);
    return createRoundedPolygon(corners, 0.14);
};

/** A brick wall lit by a neon sign. Size: brick size. Weight: mortar and tube width. */
export const drawBricks = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(130, 300, size);
    const cellHeight = cellWidth * 0.4;
    const mortarWidth = cellHeight * lerp(0.08, 0.24, weight);
    const [signX, signY] = pickFocus(scene, 0.06);
    const sign = createSign(random, signX, signY);

    const tiles = createGrid(scene, { cellWidth, cellHeight, rowOffset: 0.5 })
        .filter(({ x, y }) => isNearCanvas(scene, x, y, cellWidth / 2))
        .map(({ x, y }) => {
            const distance = Math.abs(
                Math.hypot(x - signX, y - signY) - SIGN_RADIUS * 0.8
            );
            const glow = Math.exp(-distance / 380);
            const outline = getRectPoints(
                x - cellWidth / 2,
                y - cellHeight / 2,
                cellWidth,
                cellHeight
            );
            const corners = insetPolygon(outline, mortarWidth / 2).map((corner) =>
                corner.map(
                    (value) => value + cellHeight * random.getNumber(-0.025, 0.025)
                )
            );
            const tone = (0.05 + 0.42 * glow) * random.getNumber(0.75, 1.15);
            return { path: createPolygon(corners), tone };
        });

    fillGlowBackdrop(scene, {
        x: signX,
        y: signY,
        radius: 900,
        color: palette.getColor(0.16)
    });
    fillRaisedTiles(scene, tiles, cellHeight * 0.07);

    const tubeWidth = lerp(14, 30, weight);
    painter.strokePath(sign, palette.getColor(0.76), tubeWidth * 2.4, { blur: 30 });
    painter.strokePath(sign, palette.getColor(0.88), tubeWidth);
    painter.strokePath(sign, shadeColor(palette.getTone(1), 0.7), tubeWidth * 0.5);
};
