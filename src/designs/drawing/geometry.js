import { PathVerb } from "@shopify/react-native-skia";

import { createGrid } from "./grid";
import { TAU, lerpPoint } from "./math";
import { closePath, createArc, createPolyline } from "./path";

export const QUARTER_TURN = Math.PI / 2;

/** Returns `points` scaled, rotated by `rotation` radians and then moved to (x, y). */
export const transformPoints = (points, { x = 0, y = 0, rotation = 0, scale = 1 }) => {
    const cosine = Math.cos(rotation) * scale;
    const sine = Math.sin(rotation) * scale;
    return points.map((point) => [
        x + point[0] * cosine - point[1] * sine,
        y + point[0] * sine + point[1] * cosine
    ]);
};

/** Returns the corners of a rectangle, clockwise from the top left. */
export const getRectPoints = (left, top, width, height) => [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height]
];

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

export const createCircle = (x, y, radius) => closePath(createArc(x, y, radius, 0, TAU));

/** Returns the polygon `points` with its edges bent into curves by `warpPoint(point)`. */
export const createWarpedPolygon = (points, warpPoint) => {
    const corners = points.map(warpPoint);
    const path = createPolyline([corners[0]]);
    points.forEach((point, index) => {
        const nextIndex = (index + 1) % points.length;
        const [start, end] = [corners[index], corners[nextIndex]];
        const middle = warpPoint(lerpPoint(point, points[nextIndex], 0.5));
        // With this control point the curve passes through `middle`.
        const control = lerpPoint(lerpPoint(start, end, 0.5), middle, 2);
        path.push([PathVerb.Quad, control[0], control[1], end[0], end[1]]);
    });
    return closePath(path);
};

/** Returns whether (x, y) is within `margin` units of the canvas. */
export const isNearCanvas = ({ width, height }, x, y, margin) =>
    x > -margin && x < width + margin && y > -margin && y < height + margin;

/**
 * Returns the cells of `createGrid`, rotated by `rotation` radians about the center of
 * `bounds`, whose centers are within `margin` units of the canvas.
 */
export const createRotatedGrid = (bounds, { rotation, margin, ...gridOptions }) => {
    const side = Math.hypot(bounds.width, bounds.height) + margin * 2;
    const cells = createGrid({ width: side, height: side }, gridOptions);
    const centers = transformPoints(
        cells.map(({ x, y }) => [x - side / 2, y - side / 2]),
        { x: bounds.width / 2, y: bounds.height / 2, rotation }
    );
    return cells
        .map(({ column, row }, index) => {
            const center = centers[index];
            return { x: center[0], y: center[1], column, row };
        })
        .filter(({ x, y }) => isNearCanvas(bounds, x, y, margin));
};
