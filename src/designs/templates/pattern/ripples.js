import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { shadeColor, withAlpha } from "../../drawing/color";
import { createRadialGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { TAU, getFalloff, lerp, sampleRange } from "../../drawing/math";
import { getPolarPoint } from "../../drawing/points";
import { createBand } from "../../drawing/shapes";

// The vertical position and the radius of each drop's ripples, from far to near.
const DROPS = [
    [0.45, 380],
    [0.91, 520],
    [0.66, 860]
];
const STOPS_PER_WAVE = 12;
// Above 1, the waves lengthen as they spread.
const DISPERSION = 1.35;

/** Returns a crescent along the far side of a circle about the origin. */
const createGlint = (radius, thickness) => {
    const getEdge = (swell) =>
        sampleRange(13, (ratio) => {
            const offset = swell * Math.sin(ratio * Math.PI) ** 2;
            return getPolarPoint(0, 0, radius + offset, lerp(-2.9, -0.25, ratio));
        });
    return createBand(getEdge(thickness / 2), getEdge(-thickness / 2));
};

/** Raindrops on still water. Size: wavelength. Weight: wave height. */
export const drawRipples = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const waveCount = Math.round(lerp(10, 4, size));
    const strength = lerp(0.25, 1, weight);
    const side = random.getSign();
    const applyLight = createLighting(palette);
    const getWaterColor = (ratio) =>
        palette.getColor(0.52 * getFalloff(ratio - 0.72, 0.4));
    const crestColor = palette.isDark ? palette.getColor(0.88) : palette.background;
    const glintColor = shadeColor(palette.getTone(1), 0.3);

    fillVerticalBackdrop(scene, getWaterColor);
    DROPS.forEach(([depth, radius], index) => {
        const offset = (index % 2 ? side : -side) * random.getNumber(0.2, 0.4);
        const x = width * (0.5 + offset * (1.2 - radius / 1000));
        const y = height * (depth + random.getNumber(-0.02, 0.02));
        const troughColor = applyLight(getWaterColor(depth), -0.8);
        const waveColors = sampleRange(waveCount * STOPS_PER_WAVE, (ratio) => {
            const elevation = Math.cos(ratio ** (1 / DISPERSION) * waveCount * TAU);
            const alpha = Math.abs(elevation) * strength * (1 - ratio) ** 1.2;
            return withAlpha(elevation > 0 ? crestColor : troughColor, alpha);
        });

        const scaleY = radius * lerp(0.12, 0.58, depth);
        painter.withTransform({ x, y, scale: radius, scaleY }, () => {
            painter.fillCircle(0, 0, 1, createRadialGradient([0, 0], 1, waveColors));
            for (let wave = 1; wave < waveCount - 1; wave++) {
                const ratio = (wave / waveCount) ** DISPERSION;
                const glint = createGlint(ratio, (strength * 0.2) / waveCount);
                painter.fillPath(glint, withAlpha(glintColor, (1 - ratio) ** 2));
            }
        });
    });
};
