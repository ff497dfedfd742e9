import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { withRosetteFrame } from "../../drawing/rosette";

const LAYER_COUNT = 24;
const POINTS_PER_PETAL = 9;

/** Three stacked wheels, redrawn as they shrink and turn. Size: radius. Weight: line width. */
export const drawEpicycles = (scene) => {
    const { painter, palette, random } = scene;
    const petalCount = random.getInteger(5, 8);
    const innerRadius = random.getNumber(0.02, 0.06);
    const outerRadius = random.getNumber(0.12, 0.17);
    const twist = random.getSign() * random.getNumber(0.9, 2);

    // Frequencies that are 1 modulo petalCount give the curve that rotational symmetry.
    const createLayer = (depth) =>
        sampleRange(petalCount * POINTS_PER_PETAL + 1, (ratio) => {
            const angle = ratio * TAU + twist * depth;
            const innerAngle = angle - petalCount * ratio * TAU;
            const outerAngle = angle + petalCount * ratio * TAU;
            const scale = lerp(1, 0.07, depth ** 0.85);
            const getCoordinate = (projectAngle) =>
                scale *
                (0.82 * projectAngle(angle) +
                    innerRadius * projectAngle(innerAngle) +
                    outerRadius * projectAngle(outerAngle));
            return [getCoordinate(Math.cos), getCoordinate(Math.sin)];
        }).slice(1);

    withRosetteFrame(scene, (strokeWidth) =>
        sampleRange(LAYER_COUNT, createLayer).forEach((points, index) => {
            const depth = index / (LAYER_COUNT - 1);
            const path = createRoundedPolygon(points);
            painter.fillPath(path, palette.getColor(lerp(0.1, 0.5, depth)));
            painter.strokePath(
                path,
                palette.getColor(lerp(0.4, 1.05, depth)),
                strokeWidth
            );
        })
    );
};
