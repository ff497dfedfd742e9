import { createRadialGradient } from "../../drawing/gradient";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";
import { drawStars } from "../../drawing/stars";

/** Dawn over the rim of a planet. Size: planet radius. Weight: depth of the atmosphere. */
export const drawHorizon = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const radius = width * lerp(0.75, 2.6, size);
    const tilt = random.getSign() * random.getNumber(0.1, 0.36);
    const sun = [width * (0.5 + tilt * 0.5), height * random.getNumber(0.64, 0.72)];
    const center = [sun[0] - Math.sin(tilt) * radius, sun[1] + Math.cos(tilt) * radius];
    const depth = height * lerp(0.1, 0.36, weight);

    const getSkyColor = (x, y) => {
        const altitude = Math.hypot(x - center[0], y - center[1]) - radius;
        const sunlight = lerp(0.62, 1, getFalloff(x - sun[0], width * 0.55));
        return palette.getColor(sunlight * Math.exp(-altitude / depth));
    };
    painter.fillColorField(getSkyColor, 56);
    drawStars(scene, { starCount: 70, bottomY: height * 0.45, getSkyColor });

    const groundColors = sampleRange(8, (ratio) => palette.getColor(0.17 * ratio ** 3));
    const positions = sampleRange(8, (ratio) => lerp(1 - 420 / radius, 1, ratio));
    painter.fillCircle(
        ...center,
        radius,
        createRadialGradient(center, radius, groundColors, positions)
    );
};
