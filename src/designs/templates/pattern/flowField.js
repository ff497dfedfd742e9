import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { TAU, lerp } from "../../drawing/math";
import { createSpline } from "../../drawing/path";
import { getPolarPoint, isNearCanvas } from "../../drawing/points";

const ATTEMPT_COUNT = 700;

/** Strokes that follow a current and never touch. Size: spacing. Weight: stroke width. */
export const drawFlowField = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const spacing = lerp(24, 52, size);
    const baseAngle = random.getSign() * random.getNumber(0.1, 0.2) * TAU;
    const getAngle = (x, y) => baseAngle + 1.25 * getNoise(x / 1400, y / 1400);

    // Points of finished strokes, in cells of `spacing`, so that a test reads nine cells.
    const pointsByCell = new Map();
    const getCellKey = (x, y) => Math.floor(y / spacing) * 1000 + Math.floor(x / spacing);
    const neighborOffsets = [0, -1, 1, -1000, 1000, -1001, -999, 999, 1001];
    const isFree = ([x, y]) => {
        const key = getCellKey(x, y);
        const isNear = (point) => Math.hypot(point[0] - x, point[1] - y) < spacing;
        return !neighborOffsets.some((offset) =>
            pointsByCell.get(key + offset)?.some(isNear)
        );
    };
    const isInside = ([x, y]) => isNearCanvas(scene, x, y, 60);

    const tracePoints = (start, direction, maxPointCount) => {
        const points = [];
        let point = start;
        while (points.length < maxPointCount && isInside(point) && isFree(point)) {
            points.push(point);
            point = getPolarPoint(
                ...point,
                direction * spacing * 0.8,
                getAngle(...point)
            );
        }
        return points;
    };

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.1));
    for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
        const start = [random.getNumber(0, width), random.getNumber(0, height)];
        const maxPointCount = random.getNumber(120, 520) / spacing;
        const points = [
            ...tracePoints(start, -1, maxPointCount).slice(1).reverse(),
            ...tracePoints(start, 1, maxPointCount)
        ];
        if (points.length < 3) continue;

        for (const point of points) {
            const key = getCellKey(...point);
            pointsByCell.set(key, [...(pointsByCell.get(key) ?? []), point]);
        }
        const depth = (start[1] / height) ** 1.3;
        const tone = lerp(0.13, 0.78, depth) + random.getNumber(-0.3, 0.3) * depth;
        const controlPoints = points.filter(
            (_, index) => index % 2 === 0 || index === points.length - 1
        );
        painter.strokePath(
            createSpline(controlPoints),
            palette.getColor(tone),
            spacing * lerp(0.2, 0.85, weight)
        );
    }
};
