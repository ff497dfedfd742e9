import { TAU } from "./math";
import { getPolarPoint } from "./points";

/** Returns the corners of a rectangle, clockwise from the top left. */
export const getRectPoints = (left, top, width, height) => [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height]
];

/** Returns the corners of a regular polygon, the first at `rotation` radians. */
export const getPolygonPoints = (x, y, radius, sideCount, rotation = 0) =>
    Array.from({ length: sideCount }, (_, index) =>
        getPolarPoint(x, y, radius, rotation + (TAU * index) / sideCount)
    );

const getInwardNormal = (start, end) => {
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    return [(start[1] - end[1]) / length, (end[0] - start[0]) / length];
};

/** Moves each edge of the clockwise polygon `points` inwards by `distance`. */
export const insetPolygon = (points, distance) => {
    const normals = points.map((point, index) =>
        getInwardNormal(point, points[(index + 1) % points.length])
    );
    return points.map((point, index) => {
        const before = normals[(index + points.length - 1) % points.length];
        const after = normals[index];
        const miter = distance / (1 + before[0] * after[0] + before[1] * after[1]);
        return [
            point[0] + (before[0] + after[0]) * miter,
            point[1] + (before[1] + after[1]) * miter
        ];
    });
};
