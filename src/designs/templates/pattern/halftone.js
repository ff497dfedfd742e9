import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createHexGrid } from "../../drawing/grid";
import { clampUnit, lerp } from "../../drawing/math";

/** Dots that swell along a wavy diagonal. Size: dot spacing. Weight: dot radius. */
export const drawHalftone = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const spacing = lerp(32, 84, size);
    const maxRadius = spacing * lerp(0.36, 0.6, weight);
    const slope = random.getSign() * random.getNumber(0.2, 0.45);

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.14));
    for (const { x, y } of createHexGrid(scene, spacing)) {
        const tilt = slope * (x / width - 0.5);
        const swell = 0.26 * getNoise(x / 1100, y / 900);
        const intensity = clampUnit((y / height) * 1.15 - 0.18 + tilt + swell);
        const color = palette.getColor(lerp(0.16, 0.95, intensity));
        painter.fillCircle(x, y, maxRadius * lerp(0.1, 1, intensity), color);
    }
};
