import { createRadialGradient } from "../../drawing/gradient";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";
import { drawStars } from "../../drawing/stars";

const RIM_WIDTH = 300;

/** Dawn over the rim of a planet. Size: planet radius. Weight: depth of the atmosphere. */
export const drawHorizon = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const radius = width * lerp(0.75, 2.6, size);
    const tilt = random.getSign() * random.getNumber(0.1, 0.36);
    const sunX = width * (0.5 + tilt * 0.5);
    const centerX = sunX - Math.sin(tilt) * radius;
    const centerY = height * random.getNumber(0.64, 0.72) + Math.cos(tilt) * radius;
    const depth = height * lerp(0.1, 0.36, weight);

    // The rows follow the rim and are densest next to it, where the light changes fastest.
    painter.fillMesh(
        sampleRange(26, (rowRatio) =>
            sampleRange(22, (columnRatio) => {
                const x = columnRatio * width;
                const rimY = centerY - Math.sqrt(radius ** 2 - (x - centerX) ** 2);
                const y = lerp(rimY + 8, 0, rowRatio ** 1.7);
                const altitude = Math.hypot(x - centerX, y - centerY) - radius;
                const sunlight = lerp(0.62, 1, getFalloff(x - sunX, width * 0.55));
                return {
                    x,
                    y,
                    color: palette.getColor(sunlight * Math.exp(-altitude / depth))
                };
            })
        )
    );
    drawStars(scene, { starCount: 70, bottomY: height * 0.45 });

    const rimColors = sampleRange(8, (ratio) => palette.getColor(0.17 * ratio ** 2.5));
    const positions = sampleRange(8, (ratio) => lerp(1 - RIM_WIDTH / radius, 1, ratio));
    const rim = createRadialGradient([centerX, centerY], radius, rimColors, positions);
    painter.strokeCircle(centerX, centerY, radius - RIM_WIDTH / 2, rim, RIM_WIDTH);
};
