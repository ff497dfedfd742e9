import { TAU, sampleRange } from "./math";
import { getPolarPoint } from "./points";

const SPOKE_COUNT = 61;

/** Draws `getColor(radius, angle)` around (x, y), sampled on circles of the given `radii`. */
export const fillPolarField = (painter, { x, y, radii }, getColor) =>
    painter.fillMesh(
        radii.map((radius) =>
            sampleRange(SPOKE_COUNT, (ratio) => {
                const point = getPolarPoint(x, y, radius, ratio * TAU);
                return { x: point[0], y: point[1], color: getColor(radius, ratio * TAU) };
            })
        )
    );
