import { createRotatedGrid } from "@/designs/drawing/grid";
import { QUARTER_TURN } from "@/designs/drawing/math";
import { transformPoints } from "@/designs/drawing/points";
import { getRectPoints, insetPolygon } from "@/designs/drawing/polygons";

test("transformPoints scales and rotates before it translates", () => {
    const transform = { x: 10, y: 20, rotation: QUARTER_TURN, scale: 3 };

    const points = transformPoints([[1, 0]], transform);

    expect(points).toEqual([[expect.closeTo(10), expect.closeTo(23)]]);
});

test("insetPolygon moves every edge inwards by distance", () => {
    const points = insetPolygon(getRectPoints(0, 0, 100, 40), 5);

    expect(points).toEqual(getRectPoints(5, 5, 90, 30));
});

test.each([0, 0.4, Math.PI / 4, 2])(
    "createRotatedGrid has a cell over each corner of the bounds at rotation %f",
    (rotation) => {
        const cellWidth = 100;
        const cells = createRotatedGrid(
            { width: 1000, height: 2200 },
            { cellWidth, rotation, margin: cellWidth }
        );

        const distances = getRectPoints(0, 0, 1000, 2200).map(([cornerX, cornerY]) =>
            Math.min(...cells.map(({ x, y }) => Math.hypot(x - cornerX, y - cornerY)))
        );

        expect(Math.max(...distances)).toBeLessThanOrEqual(cellWidth / Math.SQRT2);
    }
);
