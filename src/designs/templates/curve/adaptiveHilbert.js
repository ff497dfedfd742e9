import { splitCurve } from "../../drawing/curve";
import { createRadialGradient } from "../../drawing/gradient";
import { lerp, sampleRange } from "../../drawing/math";

const ROOT_SIZE = 1000;

/** A Hilbert curve that tightens towards a point. Size: smallest cell. Weight: line width. */
export const drawAdaptiveHilbert = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const focus = [
        width * random.getNumber(0.3, 0.7),
        height * random.getNumber(0.6, 0.7)
    ];
    const getDistance = (x, y) => Math.hypot(x - focus[0], y - focus[1]);
    const getCellSize = (x, y) =>
        lerp(22, 50, size) + getDistance(x, y) ** 2 / lerp(11000, 5000, size);

    // A square is its center and two axes: the curve runs along the first.
    const points = [];
    const visitSquare = (x, y, [ax, ay], [bx, by]) => {
        if (Math.abs(ax + ay) * 4 < Math.max(getCellSize(x, y), 32)) {
            points.push([x, y]);
            return;
        }
        const along = [ax / 2, ay / 2];
        const across = [bx / 2, by / 2];
        visitSquare(x - ax - bx, y - ay - by, across, along);
        visitSquare(x - ax + bx, y - ay + by, along, across);
        visitSquare(x + ax + bx, y + ay + by, along, across);
        visitSquare(x + ax - bx, y + ay - by, [-bx / 2, -by / 2], [-ax / 2, -ay / 2]);
    };
    for (let x = 0; x < width; x += ROOT_SIZE) {
        for (let y = -ROOT_SIZE / 2; y < height; y += ROOT_SIZE) {
            visitSquare(
                x + ROOT_SIZE / 2,
                y + ROOT_SIZE / 2,
                [0, ROOT_SIZE / 4],
                [ROOT_SIZE / 4, 0]
            );
        }
    }

    const colors = sampleRange(9, (ratio) =>
        palette.getColor(lerp(0.14, 1, (1 - ratio) ** 1.5))
    );
    const gradient = createRadialGradient(focus, 1400, colors);
    for (const { path } of splitCurve(scene, points)) {
        painter.strokePath(path, gradient, lerp(5, 18, weight));
    }
};
