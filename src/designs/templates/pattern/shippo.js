import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { getFaceLight } from "../../drawing/lighting";
import { lerp } from "../../drawing/math";
import { closePath, createSpline } from "../../drawing/path";
import { getPolarPoint, isNearCanvas, transformPoints } from "../../drawing/points";
import { fillTiles } from "../../drawing/tiles";
import { createGlowField, pickFocus } from "../../drawing/toneField";

/** Interlocking circles with folded petals. Size: circle size. Weight: petal width. */
export const drawShippo = (scene) => {
    const { painter, palette, size, weight } = scene;
    const cellWidth = lerp(115, 280, size);
    const bulge = lerp(0.2, 0.48, weight);
    const focus = pickFocus(scene, 0.4);
    const getGlow = createGlowField(focus, 740);
    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation: Math.PI / 4,
        margin: cellWidth
    });

    const tiles = cells.flatMap(({ x, y }) =>
        [Math.PI / 4, (Math.PI * 3) / 4].flatMap((rotation) => {
            const center = getPolarPoint(x, y, cellWidth / 2, rotation);
            if (!isNearCanvas(scene, ...center, cellWidth * 0.4)) return [];
            const glow = lerp(0.1, 1, getGlow(...center));
            return [1, -1].map((side) => {
                const outline = [
                    [0.03, 0],
                    [0.26, side * bulge * 0.5],
                    [0.74, side * bulge * 0.5],
                    [0.97, 0]
                ];
                const points = transformPoints(outline, {
                    x,
                    y,
                    rotation,
                    scale: cellWidth
                });
                const light = getFaceLight(rotation + (side * Math.PI) / 2);
                const isStrong = palette.isDark ? light > 0 : light <= 0;
                return {
                    path: closePath(createSpline(points)),
                    tone: glow * (isStrong ? 0.92 : 0.62)
                };
            });
        })
    );

    fillGlowBackdrop(scene, {
        x: focus[0],
        y: focus[1],
        radius: 1100,
        color: palette.getColor(0.24)
    });
    fillTiles(scene, tiles);
    for (const { x, y } of cells) {
        const centerY = y + cellWidth / Math.SQRT2;
        const glow = getGlow(x, centerY);
        painter.fillCircle(
            x,
            centerY,
            cellWidth * 0.07 * Math.sqrt(glow),
            palette.getColor(0.15 + glow)
        );
    }
};
