import { range } from "es-toolkit";

import { splitCurve } from "../../drawing/curve";
import { createRadialGradient } from "../../drawing/gradient";
import { lerp, sampleRange } from "../../drawing/math";

const ROOT_SIZE = 1000;
const MIN_CELL_SIZE = 32;

/**
 * Returns the curve's points in the square around (x, y), which is divided until it is
 * under `getCellSize(x, y)`. Both axes are a quarter side; the curve runs along the first.
 */
const traceSquare = (getCellSize, x, y, [ax, ay], [bx, by]) => {
    if (Math.abs(ax + ay) * 4 < Math.max(getCellSize(x, y), MIN_CELL_SIZE)) {
        return [[x, y]];
    }

    const along = [ax / 2, ay / 2];
    const across = [bx / 2, by / 2];
    const negateAxis = (axis) => [-axis[0], -axis[1]];
    return [
        ...traceSquare(getCellSize, x - ax - bx, y - ay - by, across, along),
        ...traceSquare(getCellSize, x - ax + bx, y - ay + by, along, across),
        ...traceSquare(getCellSize, x + ax + bx, y + ay + by, along, across),
        ...traceSquare(
            getCellSize,
            x + ax - bx,
            y + ay - by,
            negateAxis(across),
            negateAxis(along)
        )
    ];
};

/** A Hilbert curve that tightens towards a point. Size: cell size. Weight: line width. */
export const drawAdaptiveHilbert = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const focus = [
        width * random.getNumber(0.3, 0.7),
        height * random.getNumber(0.6, 0.7)
    ];
    const getCellSize = (x, y) =>
        lerp(22, 50, size) +
        Math.hypot(x - focus[0], y - focus[1]) ** 2 / lerp(11000, 5000, size);
    const colors = sampleRange(9, (ratio) =>
        palette.getColor(lerp(0.14, 1, (1 - ratio) ** 1.5))
    );
    const gradient = createRadialGradient(focus, 1400, colors);

    // Each column of root squares is one curve from top to bottom.
    for (const left of range(0, width, ROOT_SIZE)) {
        const points = range(0, height + ROOT_SIZE / 2, ROOT_SIZE).flatMap((y) =>
            traceSquare(
                getCellSize,
                left + ROOT_SIZE / 2,
                y,
                [0, ROOT_SIZE / 4],
                [ROOT_SIZE / 4, 0]
            )
        );
        for (const { path } of splitCurve(scene, points)) {
            painter.strokePath(path, gradient, lerp(5, 18, weight));
        }
    }
};
