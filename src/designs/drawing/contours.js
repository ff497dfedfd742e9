import { contours } from "d3-contour";

import { createRoundedPolygon } from "./path";

// The grid overflows the canvas, which hides the edges that close the contours.
const MARGIN_CELLS = 2;
const MIN_POINT_SPACING_CELLS = 0.75;

/** Drops points close to the one before, where the rounded outline would show a corner. */
const simplifyRing = (ring) => {
    const points = [ring[0]];
    const isFar = (a, b) =>
        Math.hypot(a[0] - b[0], a[1] - b[1]) > MIN_POINT_SPACING_CELLS;
    for (const point of ring) {
        if (isFar(point, points[points.length - 1]) && isFar(point, ring[0])) {
            points.push(point);
        }
    }
    return points;
};

/**
 * Returns, for each of the ascending `thresholds`, a smooth path around the area where
 * `getValue(x, y)` exceeds it. The field is sampled once per cell.
 */
export const traceContours = (
    { width, height },
    { cellWidth, cellHeight = cellWidth, thresholds, getValue }
) => {
    const columnCount = Math.ceil(width / cellWidth) + MARGIN_CELLS * 2;
    const rowCount = Math.ceil(height / cellHeight) + MARGIN_CELLS * 2;
    const toPoint = ([column, row]) => [
        (column - MARGIN_CELLS) * cellWidth,
        (row - MARGIN_CELLS) * cellHeight
    ];

    const values = Array.from({ length: columnCount * rowCount }, (_, index) =>
        getValue(
            ...toPoint([
                (index % columnCount) + 0.5,
                Math.floor(index / columnCount) + 0.5
            ])
        )
    );
    const generator = contours().size([columnCount, rowCount]);

    return thresholds.map((threshold) =>
        generator
            .contour(values, threshold)
            .coordinates.flat()
            .map(simplifyRing)
            .filter((ring) => ring.length > 2)
            .flatMap((ring) => createRoundedPolygon(ring.map(toPoint)))
    );
};
