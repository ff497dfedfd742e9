import { fillGlowBackdrop } from "../../drawing/backdrop";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { isNearCanvas, lerpPoint } from "../../drawing/points";
import { getPolygonPoints, insetPolygon } from "../../drawing/polygons";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createGlowField, pickFocus } from "../../drawing/toneField";

const PHI = (1 + Math.sqrt(5)) / 2;

// A Robinson triangle is half of a rhombus: `[isThin, apex, first, second]`.
const deflateTriangle = ([isThin, apex, first, second]) => {
    if (isThin) {
        const split = lerpPoint(apex, first, 1 / PHI);
        return [
            [true, second, split, first],
            [false, split, second, apex]
        ];
    }
    const sideSplit = lerpPoint(first, apex, 1 / PHI);
    const baseSplit = lerpPoint(first, second, 1 / PHI);
    return [
        [false, baseSplit, second, apex],
        [false, sideSplit, baseSplit, first],
        [true, baseSplit, sideSplit, apex]
    ];
};

const isClockwise = (a, b, c) =>
    (b[0] - a[0]) * (c[1] - a[1]) > (b[1] - a[1]) * (c[0] - a[0]);

/** A Penrose tiling cut like a gem. Size: tile size. Weight: gap width. */
export const drawPenrose = (scene) => {
    const { palette, random, size, weight } = scene;
    const edge = lerp(78, 180, size);
    const focus = pickFocus(scene, 0.2);
    const getGlow = createGlowField(focus, 620);
    const levelCount =
        Math.ceil(Math.log(2400 / edge) / Math.log(PHI)) + random.getInteger(0, 1);

    const rim = getPolygonPoints(...focus, edge * PHI ** levelCount, 10, Math.PI / 2);
    let triangles = rim.map((point, index) => {
        const base = [point, rim[(index + 1) % 10]];
        return [true, focus, ...(index % 2 ? base : base.reverse())];
    });
    for (let level = levelCount - 1; level >= 0; level--) {
        const margin = edge * PHI ** level + edge;
        triangles = triangles
            .flatMap(deflateTriangle)
            .filter(([, apex]) => isNearCanvas(scene, ...apex, margin));
    }

    // Of the two mirrored halves of a rhombus, the clockwise one draws it.
    const tiles = triangles
        .filter(([, apex, first, second]) => isClockwise(apex, first, second))
        .map(([isThin, apex, first, second]) => {
            const corners = [
                apex,
                first,
                lerpPoint(apex, lerpPoint(first, second, 0.5), 2),
                second
            ];
            const center = lerpPoint(first, second, 0.5);
            const diagonalAngle = Math.atan2(second[1] - first[1], second[0] - first[0]);
            // Facets that point at the focus are brightest, which brings out the five-fold star.
            const alignment = Math.cos(
                diagonalAngle - Math.atan2(center[1] - focus[1], center[0] - focus[0])
            );
            const glow = lerp(0.08, 1, getGlow(...center));
            return {
                path: createPolygon(
                    insetPolygon(corners, edge * lerp(0.015, 0.085, weight))
                ),
                tone: glow * ((isThin ? 0.42 : 0.68) + 0.3 * alignment ** 2)
            };
        });

    fillGlowBackdrop(scene, {
        x: focus[0],
        y: focus[1],
        radius: 1000,
        color: palette.getColor(0.14)
    });
    fillRaisedTiles(scene, tiles, edge * 0.04);
};
