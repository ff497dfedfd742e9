import { fillGlowBackdrop } from "../../drawing/backdrop";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { lerpPoint } from "../../drawing/points";

const LEVEL_COUNT = 4;

/** Sierpinski's tetrahedron, lit from one side. Size: height. Weight: size of the cells. */
export const drawPyramid = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const radius = lerp(450, 980, size);
    const turn = random.getSign() * random.getNumber(0.08, 0.2);
    const centerY = height * lerp(0.6, 0.68, size);
    const cellScale = lerp(0.72, 1.12, weight);

    // Vertices are in painting order: back left, back right, apex, front.
    const vertices = [
        [width / 2 - radius, centerY + radius * (0.42 + turn * 0.4)],
        [width / 2 + radius, centerY + radius * (0.42 - turn * 0.4)],
        [width / 2, centerY - radius * 1.02],
        [width / 2 + radius * turn * 1.6, centerY + radius * 0.72]
    ];

    const drawCell = (corners, level) => {
        if (level < LEVEL_COUNT) {
            for (const anchor of corners) {
                drawCell(
                    corners.map((corner) => lerpPoint(anchor, corner, 0.5)),
                    level + 1
                );
            }
            return;
        }
        const center = lerpPoint(corners[2], corners[3], 0.5);
        const [left, right, apex, front] = corners.map((corner) =>
            lerpPoint(center, corner, cellScale)
        );
        const tone = lerp(1, 0.5, (center[1] - vertices[2][1]) / (radius * 1.74));
        painter.fillPath(
            createPolygon([left, apex, right, front]),
            palette.getColor(tone * 0.42)
        );
        painter.fillPath(createPolygon([left, apex, front]), palette.getColor(tone));
    };

    fillGlowBackdrop(scene, {
        x: width / 2,
        y: centerY,
        radius: 1400,
        color: palette.getColor(0.14)
    });
    drawCell(vertices, 0);
};
