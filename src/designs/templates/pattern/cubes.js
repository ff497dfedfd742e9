import { createLinearGradient } from "../../drawing/gradient";
import { createRotatedGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { clampUnit, lerp, smoothstep } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { isNearCanvas, offsetPoints } from "../../drawing/points";
import { createSlopeField } from "../../drawing/toneField";

// Below this tone the shading of a face is too faint to see.
const HAZE_TONE = 0.2;

/** Isometric columns that step down out of haze. Size: cube size. Weight: height variation. */
export const drawCubes = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const edge = lerp(80, 190, size);
    const halfWidth = (edge * Math.sqrt(3)) / 2;
    const getTone = createSlopeField(scene);
    const applyLight = createLighting(palette);
    const cells = createRotatedGrid(scene, {
        cellWidth: halfWidth * 2,
        cellHeight: edge * 1.4,
        rowOffset: 0.5,
        rotation: 0,
        margin: edge * 1.8
    }).filter(({ x }) => isNearCanvas(scene, x, 0, halfWidth));

    for (const cell of cells) {
        const lift = random.getNumber(-1, 1) * lerp(0.1, 0.8, weight);
        const { x } = cell;
        const y = cell.y - lift * edge;
        const tone = clampUnit((0.06 + getTone(x, y)) * (1 + lift * 0.25));
        const color = palette.getColor(tone * 0.92);
        const contrast = lerp(0.2, 1, Math.sqrt(tone));
        const front = [x, y + edge / 2];

        for (const [side, light] of [
            [-1, -0.18],
            [1, -0.5]
        ]) {
            const corner = [x + side * (halfWidth + 0.5), y];
            const createFace = (length) =>
                createPolygon([
                    corner,
                    front,
                    ...offsetPoints([front, corner], 0, length)
                ]);
            const colors = [light, light - 0.38 * smoothstep(HAZE_TONE, 0.4, tone)].map(
                (value) => applyLight(color, value * contrast)
            );
            // The gradient's axis is perpendicular to the face's upper edge.
            const end = [x + side * edge * 0.43, front[1] + edge * 0.75];
            painter.fillPath(createFace(edge * 3.4), colors[1]);
            if (tone > HAZE_TONE) {
                painter.fillPath(
                    createFace(edge),
                    createLinearGradient(front, end, colors)
                );
            }
        }
        const top = [[x, y - edge / 2], [x + halfWidth, y], front, [x - halfWidth, y]];
        painter.fillPath(
            createPolygon(offsetPoints(top, 0, 3)),
            applyLight(color, 0.4 * contrast ** 2)
        );
        painter.fillPath(createPolygon(top), color);
    }
};
