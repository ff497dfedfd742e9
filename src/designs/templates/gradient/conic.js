import { createRadialGradient } from "../../drawing/gradient";
import { TAU, applyBias, lerp, sampleRange } from "../../drawing/math";
import { createSpline } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";

/** A sweep that winds out of one point. Size: looseness of the coil. Weight: accent share. */
export const drawConic = ({ painter, palette, random, width, height, size, weight }) => {
    const center = [
        width * random.getNumber(0.38, 0.62),
        height * random.getNumber(0.56, 0.66)
    ];
    const direction = random.getSign();
    const seamAngle = random.getNumber(0, TAU);
    const maxRadius = Math.hypot(width, height) * 0.72;
    const twist = lerp(9, 1.2, size);

    const getPoint = (radiusRatio, sweep) => {
        const angle = seamAngle + direction * (sweep * TAU + twist * radiusRatio);
        return getPolarPoint(...center, maxRadius * radiusRatio ** 1.5, angle);
    };
    const getColor = (radiusRatio, sweep) =>
        palette.getColor(applyBias(sweep, weight) * (1 - 0.62 * radiusRatio ** 1.5));

    painter.fillMesh(
        sampleRange(21, (sweep) =>
            sampleRange(60, (radiusRatio) => {
                const [x, y] = getPoint(radiusRatio, sweep);
                return { x, y, color: getColor(radiusRatio, sweep) };
            })
        )
    );
    // The stroke hides the aliased seam between sweep 1 and sweep 0.
    const seamColors = sampleRange(8, (ratio) => getColor(ratio ** (1 / 1.5), 1));
    painter.strokePath(
        createSpline(sampleRange(60, (radiusRatio) => getPoint(radiusRatio, 1))),
        createRadialGradient(center, maxRadius, seamColors),
        8,
        { isSharp: true }
    );
};
