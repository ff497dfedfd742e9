import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";
import { isNearCanvas } from "../../drawing/points";

const RING_COUNT = 3;

/** A seigaiha sea under a low sun. Size: scallop radius. Weight: line width. */
export const drawScallops = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const horizonY = height * random.getNumber(0.44, 0.5);
    const sunX = width * random.getNumber(0.25, 0.75);
    const applyLight = createLighting(palette);

    const skyColors = sampleRange(6, (ratio) => palette.getColor(0.42 * ratio ** 2));
    const sky = createLinearGradient([0, 0], [0, horizonY], skyColors);
    painter.fillRect(0, 0, width, horizonY, sky);
    const sunColors = (palette.isDark ? [1, 0.65] : [0.85, 0.5]).map(palette.getColor);
    const sun = createLinearGradient([0, horizonY - 300], [0, horizonY], sunColors);
    painter.fillCircle(sunX, horizonY - 130, 200, sun);

    let radius = 0;
    for (let y = horizonY, row = 0; y < height + radius; y += radius * 0.56, row++) {
        const depth = (y - horizonY) / (height - horizonY);
        radius = lerp(85, 200, size) * lerp(0.8, 1.25, depth);
        const lineWidth = radius * lerp(0.03, 0.15, weight);
        const columnCount = Math.ceil(width / radius / 4);
        for (let column = -columnCount; column <= columnCount; column++) {
            const x = width / 2 + (column * 2 + (row % 2)) * radius;
            if (!isNearCanvas(scene, x, y, radius)) continue;
            const reflection = getFalloff(x - sunX, 380) * (1 - depth * 0.75);
            const tone = 0.14 + 0.5 * reflection + 0.1 * getNoise(x / 200, y / 130);
            const lineColor = palette.getColor(tone + 0.3);
            for (let ring = 0; ring < RING_COUNT; ring++) {
                const ringRadius = radius * (1 - ring * 0.25);
                const color = applyLight(palette.getColor(tone), -0.14 * ring);
                painter.fillCircle(x, y, ringRadius, applyLight(lineColor, -0.1 * ring));
                painter.fillCircle(x, y, ringRadius - lineWidth, color);
            }
        }
    }
};
