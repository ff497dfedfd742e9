import { createLinearGradient } from "../../drawing/gradient";
import { createRotatedGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { TAU, lerp, sampleRange, smoothstep } from "../../drawing/math";
import { getPolarPoint, transformPoints } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { createWarpedPolygon } from "../../drawing/shapes";

const GRADIENT_STOP_COUNT = 96;

/** Checked cloth that hangs in folds. Size: check size. Weight: fold depth. */
export const drawGingham = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const cellWidth = lerp(78, 165, size);
    const foldAngle = Math.PI / 2 + random.getSign() * random.getNumber(0.35, 0.6);
    const rotation = random.getNumber(-0.25, 0.25);
    const phaseOffset = random.getNumber(0, TAU);
    const foldDepth = lerp(0.3, 1, weight);
    const applyLight = createLighting(palette);

    // The folds depend on one coordinate only, so that a linear gradient can shade them.
    const [axisX, axisY] = getPolarPoint(0, 0, 1, foldAngle);
    const extent = (Math.abs(axisX) * width + axisY * height) / 2;
    const getPhase = (distance) =>
        distance / 85 + 1.3 * Math.sin(distance / 210 + phaseOffset) + phaseOffset;
    const warpPoint = ([x, y]) => {
        const phase = getPhase((x - width / 2) * axisX + (y - height / 2) * axisY);
        const lift = 42 * foldDepth * Math.sin(phase);
        return [x - axisY * lift, y + axisX * lift];
    };
    const getClothColor = (ratio, threadCount) =>
        palette.getColor(
            lerp(0.1, 1, smoothstep(0.15, 0.95, ratio)) * (0.1 + 0.42 * threadCount)
        );
    const createFill = (threadCount) =>
        createLinearGradient(
            getPolarPoint(width / 2, height / 2, -extent, foldAngle),
            getPolarPoint(width / 2, height / 2, extent, foldAngle),
            sampleRange(GRADIENT_STOP_COUNT, (ratio) => {
                const slope = Math.cos(getPhase(lerp(-extent, extent, ratio)));
                const light = (slope * 0.28 - 0.16) * foldDepth * lerp(0.25, 1.2, ratio);
                return applyLight(getClothColor(ratio, threadCount), light);
            })
        );

    // The checks overlap slightly, which hides the seams between them.
    const outline = getRectPoints(-0.505, -0.505, 1.01, 1.01);
    const pathsByThreadCount = [[], [], []];
    const margin = cellWidth * 0.75 + 42;
    for (const { x, y, column, row } of createRotatedGrid(scene, {
        cellWidth,
        rotation,
        margin
    })) {
        const points = transformPoints(outline, { x, y, rotation, scale: cellWidth });
        pathsByThreadCount[(column % 2) + (row % 2)].push(
            ...createWarpedPolygon(points, warpPoint)
        );
    }
    pathsByThreadCount.forEach((path, threadCount) =>
        painter.fillPath(path, createFill(threadCount))
    );
};
