import { PathVerb } from "@shopify/react-native-skia";

import { TAU } from "./math";
import { getPolarPoint, lerpPoint } from "./points";

// A path is a plain array of Skia path commands, so it crosses into native code in one
// call and needs no disposal. Concatenate paths to combine them.

export const createPolyline = (points) =>
    points.map((point, index) => [
        index === 0 ? PathVerb.Move : PathVerb.Line,
        point[0],
        point[1]
    ]);

export const closePath = (path) => [...path, [PathVerb.Close]];

export const createPolygon = (points) => closePath(createPolyline(points));

/** Joins `paths` end to start into one contour. */
export const joinPaths = (...paths) =>
    paths.flatMap(([first, ...rest], index) => [
        index === 0 ? first : [PathVerb.Line, first[1], first[2]],
        ...rest
    ]);

/** Returns the one command of a quadratic curve to `end`. */
export const createQuad = (control, end) => [
    PathVerb.Quad,
    control[0],
    control[1],
    end[0],
    end[1]
];

/** Returns a curve from the first point to the last, with the others as control points. */
export const createSpline = (points) => {
    const path = [[PathVerb.Move, points[0][0], points[0][1]]];
    for (let index = 1; index < points.length - 1; index++) {
        path.push(
            createQuad(points[index], lerpPoint(points[index], points[index + 1], 0.5))
        );
    }
    path.push([PathVerb.Line, ...points[points.length - 1]]);
    return path;
};

/** Rounds each corner over `roundness` (0..1) of the adjacent half edges; 1 gives a blob. */
export const createRoundedPolygon = (points, roundness = 1) => {
    const path = [];
    points.forEach((point, index) => {
        const previous = points[(index + points.length - 1) % points.length];
        const next = points[(index + 1) % points.length];
        const [x, y] = lerpPoint(point, previous, roundness / 2);
        path.push(
            [index === 0 ? PathVerb.Move : PathVerb.Line, x, y],
            createQuad(point, lerpPoint(point, next, roundness / 2))
        );
    });
    return closePath(path);
};

/** Returns an open circular arc; angles are in radians, clockwise from +x. */
export const createArc = (x, y, radius, startAngle, endAngle) => {
    const segmentCount = Math.ceil(Math.abs(endAngle - startAngle) / (TAU / 4));
    const step = (endAngle - startAngle) / segmentCount;
    const conicWeight = Math.cos(step / 2);
    const path = [[PathVerb.Move, ...getPolarPoint(x, y, radius, startAngle)]];
    for (let index = 0; index < segmentCount; index++) {
        const angle = startAngle + step * index;
        path.push([
            PathVerb.Conic,
            ...getPolarPoint(x, y, radius / conicWeight, angle + step / 2),
            ...getPolarPoint(x, y, radius, angle + step),
            conicWeight
        ]);
    }
    return path;
};
