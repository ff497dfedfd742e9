import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createRadialGradient } from "../../drawing/gradient";
import { createRotatedGrid } from "../../drawing/grid";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";
import { getPolarPoint } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { createWarpedPolygon } from "../../drawing/shapes";
import { pickFocus } from "../../drawing/toneField";

/** A checkerboard stirred into a vortex. Size: square size. Weight: amount of twist. */
export const drawCheckerboard = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(88, 210, size);
    const [focusX, focusY] = pickFocus(scene, 0.15);
    const twist = random.getSign() * lerp(0.6, 2.6, weight);

    const warpPoint = ([x, y]) => {
        const distance = Math.hypot(x - focusX, y - focusY);
        const angle =
            Math.atan2(y - focusY, x - focusX) + twist * getFalloff(distance, 620);
        const pinch = 1 - 0.55 * getFalloff(distance, 420);
        return getPolarPoint(focusX, focusY, distance * pinch, angle);
    };

    const createSquare = ({ x, y }) => {
        const halfWidth = cellWidth / 2;
        const corners = getRectPoints(x - halfWidth, y - halfWidth, cellWidth, cellWidth);
        return createWarpedPolygon(corners, warpPoint);
    };

    const squares = createRotatedGrid(scene, { cellWidth, rotation: 0, margin: 300 })
        .filter(({ column, row }) => (column + row) % 2 === 0)
        .flatMap(createSquare);
    const colors = sampleRange(12, (ratio) =>
        palette.getColor(lerp(0.07, 1, (1 - ratio) ** 1.7))
    );

    const glowColor = palette.getColor(0.22);
    fillGlowBackdrop(scene, { x: focusX, y: focusY, radius: 900, color: glowColor });
    painter.fillPath(squares, createRadialGradient([focusX, focusY], 1250, colors));
};
