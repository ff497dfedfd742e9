import { shadeColor } from "../../drawing/color";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";

/** A wash of light behind reeded glass. Size: flute width. Weight: refraction. */
export const drawFluted = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const fluteCount = Math.round(width / lerp(55, 170, size));
    const fluteWidth = width / fluteCount;
    const refraction = lerp(120, 620, weight);
    const slope = random.getSign() * random.getNumber(0.55, 0.9);

    const getIntensity = (x, y) => {
        const beamY = height * 0.72 + slope * (x - width / 2);
        const distance = y - beamY + 200 * getNoise(x / 1500, y / 1500);
        return 0.78 * getFalloff(distance, height * 0.25) + (0.22 * y) / height;
    };

    for (let index = 0; index < fluteCount; index++) {
        painter.fillMesh(
            sampleRange(4, (ratio) =>
                sampleRange(30, (rowRatio) => {
                    const x = (index + ratio) * fluteWidth;
                    const y = rowRatio * height;
                    const intensity = getIntensity(x + (ratio - 0.5) * refraction, y);
                    const color = palette.getColor(intensity + 0.05 * (1 - ratio));
                    return { x, y, color: shadeColor(color, -0.09 * ratio ** 2) };
                })
            )
        );
    }
};
