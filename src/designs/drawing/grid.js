import { isNearCanvas, transformPoints } from "./points";

/**
 * Returns the cells `{ x, y, column, row }` of a grid that is centered on `bounds` and
 * overflows it on every side, in rows from the top. (x, y) is the cell's center, and
 * `column` and `row` count from 0. `rowOffset` shifts odd rows by that part of a cell.
 */
export const createGrid = (
    { width, height },
    { cellWidth, cellHeight = cellWidth, rowOffset = 0 }
) => {
    const centerColumn = Math.ceil(width / 2 / cellWidth + rowOffset);
    const centerRow = Math.ceil(height / 2 / cellHeight);
    const cells = [];
    for (let row = 0; row <= centerRow * 2; row++) {
        for (let column = 0; column <= centerColumn * 2; column++) {
            cells.push({
                x:
                    width / 2 +
                    (column - centerColumn + (row % 2) * rowOffset) * cellWidth,
                y: height / 2 + (row - centerRow) * cellHeight,
                column,
                row
            });
        }
    }
    return cells;
};

/** Returns the grid options that put each cell `spacing` from its six neighbors. */
export const getHexGridOptions = (spacing) => ({
    cellWidth: spacing,
    cellHeight: (spacing * Math.sqrt(3)) / 2,
    rowOffset: 0.5
});

export const createHexGrid = (bounds, spacing) =>
    createGrid(bounds, getHexGridOptions(spacing));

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
