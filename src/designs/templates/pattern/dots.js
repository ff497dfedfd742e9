import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createRadialGradient } from "../../drawing/gradient";
import { createRotatedGrid, getHexGridOptions } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { TAU, lerp } from "../../drawing/math";
import { createGlowField, pickFocus } from "../../drawing/toneField";

/** Pearls that swell around a focus. Size: spacing. Weight: pearl radius. */
export const drawDots = (scene) => {
    const { painter, palette, random, getNoise, size, weight } = scene;
    const spacing = lerp(95, 230, size);
    const focus = pickFocus(scene, 0.3);
    const getGlow = createGlowField(focus, 660);
    const applyLight = createLighting(palette);

    const cells = createRotatedGrid(scene, {
        ...getHexGridOptions(spacing),
        rotation: random.getNumber(0, TAU),
        margin: spacing / 2
    });

    const glowColor = palette.getColor(0.22);
    fillGlowBackdrop(scene, { x: focus[0], y: focus[1], radius: 1300, color: glowColor });
    for (const { x, y } of cells) {
        const glow = getGlow(x, y);
        const radius = spacing * lerp(0.26, 0.48, weight) * lerp(0.12, 1, glow ** 0.7);

        const tone = lerp(0.2, 0.85, glow) + 0.12 * glow * getNoise(x / 400, y / 400);
        const color = palette.getColor(tone);
        if (glow < 0.08) {
            painter.fillCircle(x, y, radius, color);
            continue;
        }
        const shadowColor = applyLight(palette.getColor(0.2 * glow), -0.3 * glow);
        painter.fillCircle(x + radius * 0.14, y + radius * 0.24, radius, shadowColor);
        const shading = createRadialGradient(
            [x - radius * 0.3, y - radius * 0.42],
            radius * 1.5,
            [0.85, 0.25, -0.05, -0.4, -0.25].map((light) =>
                applyLight(color, light * Math.sqrt(glow))
            )
        );
        painter.fillCircle(x, y, radius, shading);
    }
};
