import { shadeColor } from "../../drawing/color";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";

/** A wash of light behind reeded glass. Size: flute width. Weight: refraction. */
export const drawFluted = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const fluteCount = Math.round(width / lerp(55, 170, size));
    const fluteWidth = width / fluteCount;
    const refraction = lerp(120, 620, weight);
    const slope = random.getSign() * random.getNumber(0.55, 0.9);

    const getBeamY = (x) =>
        height * 0.72 + slope * (x - width / 2) + 150 * getNoise(x / 1600, 0);

    // The rows follow the refracted beam, so few vertices give a smooth highlight.
    const createColumn = (x, ratio) => {
        const beamY = getBeamY(x + (ratio - 0.5) * refraction);
        return sampleRange(34, (rowRatio) => {
            const offset =
                height * 1.6 * (rowRatio * 2 - 1) * (0.3 + 0.7 * (rowRatio * 2 - 1) ** 2);
            const y = beamY + offset;
            const beam = 0.78 * getFalloff(offset, height * 0.25);
            const color = palette.getColor(
                beam + (0.2 * y) / height + 0.05 * (1 - ratio)
            );
            return { x, y, color: shadeColor(color, -0.09 * ratio ** 2) };
        });
    };

    for (let index = 0; index < fluteCount; index++) {
        painter.fillMesh(
            sampleRange(3, (ratio) => createColumn((index + ratio) * fluteWidth, ratio))
        );
    }
};
