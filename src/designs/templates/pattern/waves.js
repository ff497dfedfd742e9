import { shadeColor } from "../../drawing/color";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { getBottom, offsetPoints } from "../../drawing/points";
import { createArea } from "../../drawing/shapes";

/** Swells that roll down the screen in bands. Size: band width. Weight: wave height. */
export const drawWaves = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const bandCount = Math.round(lerp(36, 11, size));
    const amplitude = lerp(35, 150, weight);
    const wavelength = random.getNumber(850, 1200);
    const phase = random.getNumber(0, TAU);
    const drift = random.getSign() * random.getNumber(6, 10);

    const crests = sampleRange(bandCount, (depth) =>
        sampleRange(20, (ratio) => {
            const x = lerp(-30, width + 30, ratio);
            const swell = Math.sin((x / wavelength) * TAU + phase + depth * drift);
            const offset = swell + 0.6 * getNoise(x / 900, depth * 2.2);
            return [x, height * lerp(0.06, 1, depth ** 0.8) + amplitude * offset];
        })
    );

    crests.forEach((crest, index) => {
        const color = palette.getColor(0.02 + 0.94 * ((index + 1) / bandCount) ** 1.5);
        const bottomY =
            index < bandCount - 1 ? getBottom(crests[index + 1]) + 20 : height * 1.2;
        const rimColor = shadeColor(color, lerp(0.07, 0.42, index / bandCount));
        painter.fillPath(createArea(crest, bottomY), rimColor);
        painter.fillPath(createArea(offsetPoints(crest, 0, 5), bottomY + 5), color);
    });
};
