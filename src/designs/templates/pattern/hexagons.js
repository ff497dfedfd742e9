import { createHexGrid } from "../../drawing/grid";
import { getRatios, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { isNearCanvas } from "../../drawing/points";
import { getPolygonPoints } from "../../drawing/polygons";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createGlowField, pickFocus } from "../../drawing/toneField";

/** Plates that part over a light. Size: plate size. Weight: gap width. */
export const drawHexagons = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const spacing = lerp(90, 240, size);
    const [focusX, focusY] = pickFocus(scene, 0.3);
    const getGlow = createGlowField([focusX, focusY], 560);

    const tiles = createHexGrid(scene, spacing)
        .filter(({ x, y }) => isNearCanvas(scene, x, y, spacing * 0.6))
        .map(({ x, y }) => {
            const glow = getGlow(x, y);
            const gap =
                0.035 + lerp(0.05, 0.3, weight) * glow * random.getNumber(0.5, 1.2);
            const radius = (spacing / Math.sqrt(3)) * (1 - gap);
            const isLit = random.getBoolean(0.22 * glow);
            return {
                path: createPolygon(getPolygonPoints(x, y, radius, 6, Math.PI / 6)),
                tone: (0.07 + glow * (isLit ? 0.6 : 0.2)) * random.getNumber(0.6, 1.2)
            };
        });

    // Only the gaps show the light, so solid steps suffice.
    getRatios(100).forEach((ratio) =>
        painter.fillCircle(
            focusX,
            focusY,
            lerp(1150, 120, ratio),
            palette.getColor(ratio ** 1.4),
            { isAliased: true }
        )
    );
    fillRaisedTiles(scene, tiles, spacing * 0.04);
};
