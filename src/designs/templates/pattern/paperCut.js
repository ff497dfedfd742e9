import { shadeColor } from "../../drawing/color";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createPolygon, createRoundedPolygon } from "../../drawing/path";
import { lerpPoint } from "../../drawing/points";
import { fillEdgeShadow } from "../../drawing/shadow";

const POINT_COUNT = 56;

/** Sheets of paper with ever smaller openings. Size: step width. Weight: shadow depth. */
export const drawPaperCut = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const sheetCount = Math.round(lerp(10, 5, size));
    const center = [
        width * random.getNumber(0.4, 0.6),
        height * random.getNumber(0.6, 0.66)
    ];
    const shear = random.getSign() * random.getNumber(0.1, 0.22);
    const shadowLength = lerp(20, 80, weight);
    // Counterclockwise, so that a clockwise opening cuts a hole in it.
    const sheet = createPolygon([
        [-50, -50],
        [-50, height + 50],
        [width + 50, height + 50],
        [width + 50, -50]
    ]);

    const getOpeningPoints = (ratio) =>
        sampleRange(POINT_COUNT + 1, (turn) => {
            const cosine = Math.cos(turn * TAU);
            const sine = Math.sin(turn * TAU);
            const wobble = getNoise(
                cosine * lerp(0.3, 0.7, ratio) + ratio * 0.5,
                sine * lerp(0.3, 0.7, ratio) + ratio * 0.3
            );
            const radius = lerp(0.13, 0.95, ratio) * (1 + 0.25 * wobble);
            const offsetY = sine * radius * height * 0.52;
            return [
                center[0] + cosine * radius * width * 0.8 + shear * offsetY,
                center[1] + offsetY
            ];
        });

    painter.fillBackground(palette.getColor(1));
    sampleRange(sheetCount, getOpeningPoints).forEach((edgePoints, index) => {
        const endPoints = edgePoints.map((point) => {
            const distance = Math.hypot(point[0] - center[0], point[1] - center[1]);
            const exposure = 1 + (0.45 * (center[1] - point[1])) / distance;
            return lerpPoint(
                point,
                center,
                Math.min((shadowLength * exposure * 1.2) / distance, 0.9)
            );
        });
        const color = shadeColor(palette.getTone(0), -0.5);
        fillEdgeShadow(painter, {
            edgePoints,
            endPoints,
            color,
            opacity: palette.isDark ? 0.6 : 0.4
        });
        painter.fillPath(
            [...sheet, ...createRoundedPolygon(edgePoints.slice(1))],
            palette.getColor(lerp(1, 0.04, (index + 1) / sheetCount))
        );
    });
};
