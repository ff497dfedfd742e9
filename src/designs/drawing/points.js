import { sumBy } from "es-toolkit";

import { lerp } from "./math";

// A point is [x, y] in design units.

/** Returns the point at `radius` from (x, y); `angle` is in radians, clockwise from +x. */
export const getPolarPoint = (x, y, radius, angle) => [
    x + Math.cos(angle) * radius,
    y + Math.sin(angle) * radius
];

export const lerpPoint = (start, end, ratio) => [
    lerp(start[0], end[0], ratio),
    lerp(start[1], end[1], ratio)
];

/** Rotates `point` around `center` by `angle` radians. */
export const rotatePoint = ([x, y], [centerX, centerY], angle) => {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    return [
        centerX + (x - centerX) * cosine - (y - centerY) * sine,
        centerY + (x - centerX) * sine + (y - centerY) * cosine
    ];
};

export const offsetPoints = (points, offsetX, offsetY) =>
    points.map(([x, y]) => [x + offsetX, y + offsetY]);

/** Returns `points` scaled, rotated by `rotation` radians and then moved to (x, y). */
export const transformPoints = (points, { x = 0, y = 0, rotation = 0, scale = 1 }) => {
    const cosine = Math.cos(rotation) * scale;
    const sine = Math.sin(rotation) * scale;
    return points.map((point) => [
        x + point[0] * cosine - point[1] * sine,
        y + point[0] * sine + point[1] * cosine
    ]);
};

/** Returns the arithmetic mean of `points`. */
export const getMeanPoint = (points) =>
    [0, 1].map((axis) => sumBy(points, (point) => point[axis]) / points.length);

export const getTop = (points) => Math.min(...points.map((point) => point[1]));

export const getBottom = (points) => Math.max(...points.map((point) => point[1]));

/** Returns whether (x, y) is within `margin` units of the canvas. */
export const isNearCanvas = ({ width, height }, x, y, margin) =>
    x > -margin && x < width + margin && y > -margin && y < height + margin;
