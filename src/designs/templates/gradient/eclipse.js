import { lerp, sampleRange } from "../../drawing/math";
import { fillPolarField } from "../../drawing/polarField";

/** A disc in front of a lopsided corona. Size: disc radius. Weight: reach of the corona. */
export const drawEclipse = ({
    painter,
    palette,
    random,
    width,
    height,
    size,
    weight
}) => {
    const x = width / 2;
    const y = height * 0.56;
    const discRadius = lerp(170, 400, size);
    const reach = lerp(110, 420, weight);
    const flareAngle = random.getNumber(0, Math.PI);
    const radii = sampleRange(26, (ratio) =>
        lerp(discRadius - 4, Math.hypot(x, y) + 60, ratio ** 2.4)
    );

    fillPolarField(painter, { x, y, radii }, (radius, angle) => {
        const flare = (0.5 + 0.5 * Math.cos(angle - flareAngle)) ** 2;
        const altitude = (radius - discRadius) / (reach * lerp(0.55, 1.2, flare));
        const corona = 0.68 * Math.exp(-altitude) + 0.32 * Math.exp(-altitude * 7);
        return palette.getColor(corona * lerp(0.62, 1.05, flare));
    });
    painter.fillCircle(x, y, discRadius, palette.background);
};
