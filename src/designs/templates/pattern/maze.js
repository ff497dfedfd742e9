import { minBy } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { getFalloff, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { fillRaisedTiles } from "../../drawing/tiles";
import { createGlowField, pickFocus } from "../../drawing/toneField";

const DIRECTIONS = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1]
];

// Four-way junctions and adjacent three-way junctions draw the eye as symbols.
const getMaxBranchCount = (distance) => (distance % 2 === 0 ? 2 : 1);

const getCellKey = (column, row) => column * 1000 + row;

/** Returns a tree over `cells` as `{ cell, parent, distance }`, rooted at `start`. */
const carvePassages = (random, cells, start) => {
    const unvisitedCells = new Map(
        cells.map((cell) => [getCellKey(cell.column, cell.row), cell])
    );
    const passages = [];
    const activeNodes = [{ cell: start, distance: 0, branchCount: 0 }];
    unvisitedCells.delete(getCellKey(start.column, start.row));

    while (activeNodes.length > 0) {
        // The newest cell extends a corridor and the oldest starts a branch.
        const index = random.getBoolean(0.8) ? activeNodes.length - 1 : 0;
        const { cell: parent, distance, branchCount } = activeNodes[index];
        const keys = DIRECTIONS.map((step) =>
            getCellKey(parent.column + step[0], parent.row + step[1])
        ).filter((key) => unvisitedCells.has(key));
        if (keys.length === 0 || branchCount === getMaxBranchCount(distance)) {
            activeNodes.splice(index, 1);
            continue;
        }
        const key = random.pickItem(keys);
        const passage = { cell: unvisitedCells.get(key), parent, distance: distance + 1 };
        unvisitedCells.delete(key);
        passages.push(passage);
        activeNodes[index].branchCount++;
        activeNodes.push({ ...passage, branchCount: 0 });
    }
    return passages;
};

/** A maze that fills with light from one cell. Size: cell size. Weight: corridor width. */
export const drawMaze = (scene) => {
    const { palette, size, weight } = scene;
    const cellWidth = lerp(68, 160, size);
    const corridorWidth = cellWidth * lerp(0.25, 0.68, weight);
    const [focusX, focusY] = pickFocus(scene);
    const getGlow = createGlowField([focusX, focusY], 800);
    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation: Math.PI / 4,
        margin: cellWidth
    });
    const start = minBy(cells, ({ x, y }) => Math.hypot(x - focusX, y - focusY));
    const halfWidth = corridorWidth / 2;
    const corridor = getRectPoints(
        -halfWidth,
        -halfWidth,
        cellWidth + corridorWidth,
        corridorWidth
    );

    const tiles = carvePassages(scene.random, cells, start).map(
        ({ cell, parent, distance }) => {
            const rotation = Math.atan2(cell.y - parent.y, cell.x - parent.x);
            const reach = getFalloff(distance * cellWidth, 1700);
            return {
                path: createPolygon(
                    transformPoints(corridor, { x: parent.x, y: parent.y, rotation })
                ),
                tone: 0.08 + 0.92 * getGlow(cell.x, cell.y) * lerp(0.4, 1, reach)
            };
        }
    );

    fillGlowBackdrop(scene, {
        x: focusX,
        y: focusY,
        radius: 1000,
        color: palette.getColor(0.18)
    });
    fillRaisedTiles(scene, tiles, corridorWidth * 0.22);
};
