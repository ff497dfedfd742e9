import { range } from "es-toolkit";

import { createLighting } from "../../drawing/lighting";
import { clampUnit, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";

/** Pleated zigzag layers. Size: pleat width. Weight: layer thickness. */
export const drawChevrons = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const pleatWidth = lerp(110, 380, size);
    const amplitude = pleatWidth * random.getNumber(0.65, 0.95);
    const startX = -pleatWidth * random.getNumber(0, 2);
    const pleatCount = Math.ceil((width - startX) / pleatWidth);
    const applyLight = createLighting(palette);

    const getCorner = (index, y) => [
        startX + index * pleatWidth,
        y + (index % 2) * amplitude
    ];
    const createPleat = (index, top, bottom) =>
        createPolygon([
            getCorner(index, top),
            getCorner(index + 1, top),
            getCorner(index + 1, bottom),
            getCorner(index, bottom)
        ]);

    let y = -amplitude;
    while (y < height) {
        const thickness = lerp(70, 210, weight) * random.pickItem([0.45, 1, 1, 1.4]);
        const ratio = clampUnit((y + amplitude / 2) / height) ** 1.7;
        const color = palette.getColor(0.04 + ratio * random.getNumber(0.85, 1.15));
        const contrast = lerp(0.3, 1, ratio);
        for (const [parity, light] of [-0.26, 0.06].entries()) {
            const indexes = range(parity, pleatCount, 2);
            const fillStrip = (top, bottom, stripLight) =>
                painter.fillPath(
                    indexes.flatMap((index) => createPleat(index, y + top, y + bottom)),
                    applyLight(color, (light + stripLight) * contrast)
                );
            fillStrip(0, thickness + 4, 0);
            fillStrip(0, 26, -0.12);
            fillStrip(0, 13, -0.3);
            fillStrip(thickness - 5, thickness + 4, 0.3);
        }
        y += thickness;
    }
};
