import { getFalloff, lerp } from "../../drawing/math";
import { rotatePoint } from "../../drawing/points";

/** A ramp stirred by one vortex. Size: vortex radius. Weight: number of turns. */
export const drawSwirl = ({ painter, palette, random, width, height, size, weight }) => {
    const center = [
        width * random.getNumber(0.35, 0.65),
        height * random.getNumber(0.56, 0.66)
    ];
    const radius = lerp(480, 900, size);
    const twist = random.getSign() * lerp(2.2, 6.5, weight);

    painter.fillColorField((x, y) => {
        const falloff = getFalloff(Math.hypot(x - center[0], y - center[1]), radius);
        const [, sourceY] = rotatePoint([x, y], center, twist * falloff);
        const offset = (sourceY - center[1]) / height;
        return palette.getColor(0.52 + 0.32 * Math.tanh(offset * 6) + 0.34 * offset);
    }, 36);
};
