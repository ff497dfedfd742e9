import { shadeColor } from "../../drawing/color";
import { getFalloff, lerp, sampleRange, smoothstep } from "../../drawing/math";
import { createPolyline } from "../../drawing/path";
import { createArea } from "../../drawing/shapes";
import { drawStars } from "../../drawing/stars";

// Distances above the curtain's hem, in heights. Rows are dense where the light changes fast.
const ROW_OFFSETS = [
    1.2, 0.7, 0.55, 0.44, 0.35, 0.28, 0.22, 0.17, 0.13, 0.09, 0.06, 0.035, 0.015, 0,
    -0.02, -0.04, -0.06, -0.085, -0.12, -0.16, -0.22, -0.32, -0.7
];

/** A curtain of northern lights. Size: width of the rays. Weight: curtain height. */
export const drawAurora = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const slope = random.getSign() * random.getNumber(0.1, 0.22);
    const rayWidth = lerp(70, 260, size);
    const curtainHeight = lerp(0.1, 0.27, weight);

    const columns = sampleRange(64, (ratio) => {
        const x = lerp(-0.1, 1.1, ratio) * width;
        const hemRatio = 0.56 + slope * (ratio - 0.5) + 0.055 * getNoise(x / 850, 0);
        return {
            x,
            hemRatio,
            ray: getNoise(x / rayWidth, 5, 2),
            glow: getNoise(x / 600, 9)
        };
    });

    painter.fillMesh(
        ROW_OFFSETS.map((offset) =>
            columns.map(({ x, hemRatio, ray, glow }) => {
                const decay = Math.exp(
                    -Math.max(offset, 0) / (curtainHeight * (1 + 0.3 * ray))
                );
                const curtain =
                    decay *
                    getFalloff(Math.min(offset - 0.02, 0), 0.075) *
                    (0.74 + 0.16 * glow + 0.06 * ray);
                const haze = 0.5 * smoothstep(0, 1.5, hemRatio - offset) ** 1.4;
                return {
                    x: x + (width / 2 - x) * offset * 0.13,
                    y: (hemRatio - offset) * height,
                    color: palette.getColor(curtain + haze)
                };
            })
        )
    );

    drawStars(scene, { starCount: 90, bottomY: height * 0.5 });
    [0.09, 0].forEach((tone, index) => {
        const ridge = sampleRange(70, (ratio) => [
            ratio * width,
            height * (0.76 + index * 0.1) +
                260 * Math.abs(getNoise((ratio * width) / 1000, 20 + index * 5, 5))
        ]);
        const color = shadeColor(palette.getTone(tone), -0.2);
        painter.fillPath(createArea(ridge, height, createPolyline), color);
    });
};
