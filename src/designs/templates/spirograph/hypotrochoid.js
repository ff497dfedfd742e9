import { createRadialGradient } from "../../drawing/gradient";
import { TAU, sampleRange } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { withRosetteFrame } from "../../drawing/rosette";

// Tooth counts of the ring and the wheel; they are coprime, so there is a loop per ring tooth.
const GEARS = [
    [61, 24],
    [67, 29],
    [59, 36],
    [71, 41],
    [64, 23]
];
const POINTS_PER_LOOP = 16;

/** The classic toy: a wheel that rolls inside a ring. Size: radius. Weight: line width. */
export const drawHypotrochoid = (scene) => {
    const { painter, palette, random } = scene;
    const [ringTeeth, wheelTeeth] = random.pickItem(GEARS);
    const penRadius = random.getNumber(0.38, 0.44);

    const points = sampleRange(ringTeeth * POINTS_PER_LOOP + 1, (ratio) => {
        const orbit = ratio * TAU * wheelTeeth;
        const spin = ratio * TAU * (wheelTeeth - ringTeeth);
        return [
            (1 - penRadius) * Math.cos(orbit) + penRadius * Math.cos(spin),
            (1 - penRadius) * Math.sin(orbit) + penRadius * Math.sin(spin)
        ];
    });
    const colors = sampleRange(8, (ratio) => palette.getColor(1.1 - 0.75 * ratio));

    withRosetteFrame(scene, (strokeWidth) =>
        painter.strokePath(
            createRoundedPolygon(points.slice(1)),
            createRadialGradient([0, 0], 1, colors),
            strokeWidth
        )
    );
};
