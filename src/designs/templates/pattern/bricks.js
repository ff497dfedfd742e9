import { fillGlowBackdrop } from "../../drawing/backdrop";
import { shadeColor, withAlpha } from "../../drawing/color";
import { getRectPoints, insetPolygon, isNearCanvas } from "../../drawing/geometry";
import { createRadialGradient } from "../../drawing/gradient";
import { createGrid } from "../../drawing/grid";
import { clampUnit, lerp, sampleRange } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { fillRaisedTiles } from "../../drawing/tiles";
import { pickFocus } from "../../drawing/toneField";

const NEON_RADIUS = 270;

/** A brick wall lit by a neon ring. Size: brick size. Weight: mortar and tube width. */
export const drawBricks = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(130, 300, size);
    const cellHeight = cellWidth * 0.4;
    const mortarWidth = cellHeight * lerp(0.1, 0.26, weight);
    const [ringX, ringY] = pickFocus(scene, 0.08);

    const tiles = createGrid(scene, { cellWidth, cellHeight, rowOffset: 0.5 })
        .filter(({ x, y }) => isNearCanvas(scene, x, y, cellWidth / 2))
        .map(({ x, y }) => {
            const distance = Math.abs(Math.hypot(x - ringX, y - ringY) - NEON_RADIUS);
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
            const tone = (0.05 + 0.5 * glow) * random.getNumber(0.75, 1.15);
            return { path: createPolygon(corners), tone };
        });

    const mortarColor = palette.getColor(0.16);
    fillGlowBackdrop(scene, { x: ringX, y: ringY, radius: 900, color: mortarColor });
    fillRaisedTiles(scene, tiles, cellHeight * 0.07);

    const haloWidth = 170;
    const haloColors = sampleRange(24, (ratio) => {
        const distance = Math.abs(ratio * (NEON_RADIUS + haloWidth) - NEON_RADIUS);
        return withAlpha(
            palette.getColor(0.78),
            0.7 * clampUnit(1 - distance / haloWidth) ** 2.5
        );
    });
    const halo = createRadialGradient(
        [ringX, ringY],
        NEON_RADIUS + haloWidth,
        haloColors
    );
    const tubeWidth = lerp(12, 28, weight);
    painter.strokeCircle(ringX, ringY, NEON_RADIUS, halo, haloWidth * 2);
    painter.strokeCircle(ringX, ringY, NEON_RADIUS, palette.getColor(0.9), tubeWidth);
    const coreColor = shadeColor(palette.getTone(1), 0.7);
    painter.strokeCircle(ringX, ringY, NEON_RADIUS, coreColor, tubeWidth * 0.5);
};
