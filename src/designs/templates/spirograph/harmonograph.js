import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createSpline } from "../../drawing/path";
import { lerpPoint } from "../../drawing/points";
import { withRosetteFrame } from "../../drawing/rosette";

const SWING_COUNT = 44;
const POINTS_PER_SWING = 28;
const FREQUENCY_RATIOS = [-2, 2, -3, 3];

/** The trace of two pendulums that run down. Size: radius. Weight: line width. */
export const drawHarmonograph = (scene) => {
    const { painter, palette, random } = scene;
    const frequency =
        random.pickItem(FREQUENCY_RATIOS) +
        random.getSign() * random.getNumber(0.005, 0.009);
    const phase = random.getNumber(0, TAU);
    const skew = random.getNumber(0.4, 1.1);

    const getPoint = (swing) => {
        const angle = swing * TAU;
        const amplitude = Math.exp((-1.5 * swing) / SWING_COUNT);
        return [
            amplitude *
                (0.66 * Math.cos(angle + skew) +
                    0.36 * Math.cos(frequency * angle + phase)),
            amplitude *
                (0.95 * Math.sin(angle) + 0.36 * Math.sin(frequency * angle + phase))
        ];
    };

    withRosetteFrame(scene, (strokeWidth) => {
        for (let swing = 0; swing < SWING_COUNT; swing++) {
            // The half steps at both ends make consecutive splines meet on the same tangent.
            const points = sampleRange(POINTS_PER_SWING + 2, (_, index) =>
                getPoint(swing + index / POINTS_PER_SWING)
            );
            const lastIndex = points.length - 1;
            points[0] = lerpPoint(points[0], points[1], 0.5);
            points[lastIndex] = lerpPoint(points[lastIndex], points[lastIndex - 1], 0.5);
            const color = palette.getColor(lerp(0.28, 1, swing / SWING_COUNT));
            painter.strokePath(createSpline(points), color, strokeWidth);
        }
    });
};
