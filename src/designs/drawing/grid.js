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

/** Returns a grid whose cells are each `spacing` from their six neighbors. */
export const createHexGrid = (bounds, spacing) =>
    createGrid(bounds, {
        cellWidth: spacing,
        cellHeight: (spacing * Math.sqrt(3)) / 2,
        rowOffset: 0.5
    });
