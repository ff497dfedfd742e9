import { applyBias, lerp } from "../../drawing/math";

/** A tilted, slightly bowed ramp. Size: length of the ramp. Weight: share of the accents. */
export const drawLinear = ({ painter, palette, random, width, height, size, weight }) => {
    const slope = random.getNumber(-0.3, 0.3);
    const bow = random.getNumber(0.04, 0.2);
    const length = lerp(0.65, 1.3, size);

    painter.fillColorField((x, y) => {
        const offsetX = x / width - 0.5;
        const position = y / height - 0.52 + slope * offsetX - bow * offsetX ** 2;
        return palette.getColor(applyBias(0.52 + position / length, weight));
    }, 80);
};
