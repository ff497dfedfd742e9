import { closePath, createPolyline, createSpline, joinPaths } from "./path";

export const getTop = (points) => Math.min(...points.map((point) => point[1]));

export const getBottom = (points) => Math.max(...points.map((point) => point[1]));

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

export const offsetPoints = (points, offsetX, offsetY) =>
    points.map(([x, y]) => [x + offsetX, y + offsetY]);
