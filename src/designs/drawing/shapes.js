import { TAU } from "./math";
import {
    closePath,
    createArc,
    createPolyline,
    createQuad,
    createSpline,
    joinPaths
} from "./path";
import { lerpPoint } from "./points";

export const createCircle = (x, y, radius) => closePath(createArc(x, y, radius, 0, TAU));

/** Returns a leaf from `base` to `tip` whose two edges bow towards the control points. */
export const createLeaf = (base, leftControl, tip, rightControl) => [
    ...createPolyline([base]),
    createQuad(leftControl, tip),
    createQuad(rightControl, base)
];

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
        path.push(createQuad(control, end));
    });
    return closePath(path);
};

/** Returns the area between the curve through `points`, left to right, and y = `edgeY`. */
export const createArea = (points, edgeY, createCurve = createSpline) =>
    closePath(
        joinPaths(
            createCurve(points),
            createPolyline([
                [points[points.length - 1][0], edgeY],
                [points[0][0], edgeY]
            ])
        )
    );

/** Returns the area between two curves whose points run in the same direction. */
export const createBand = (firstPoints, secondPoints) =>
    closePath(
        joinPaths(createSpline(firstPoints), createSpline([...secondPoints].reverse()))
    );
