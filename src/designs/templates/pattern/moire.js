import { fillGlowBackdrop } from "../../drawing/backdrop";
import { getFalloff, lerp, smoothstep } from "../../drawing/math";
import { getPolarPoint } from "../../drawing/points";
import { pickFocus } from "../../drawing/toneField";

const MAX_RADIUS = 1000;

/** Two sets of rings that interfere. Size: ring spacing. Weight: line width. */
export const drawMoire = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const spacing = lerp(20, 46, size);
    const [x, y] = pickFocus(scene, 0.08);
    const angle = random.getNumber(0.7, Math.PI - 0.7);
    const separation = spacing * random.getNumber(2.5, 4.5);
    const getBackdropTone = (radius) => 0.16 * getFalloff(radius, 600);

    fillGlowBackdrop(scene, { x, y, radius: MAX_RADIUS, color: palette.getColor(0.16) });
    for (
        let radius = spacing * Math.floor(MAX_RADIUS / spacing);
        radius > spacing / 2;
        radius -= spacing
    ) {
        const glow = getFalloff(radius, 620);
        const strokeWidth = spacing * lerp(0.2, 0.5, weight) * lerp(0.4, 1, glow);
        const fade = smoothstep(MAX_RADIUS, MAX_RADIUS * 0.6, radius);
        for (const [sign, peakTone] of [
            [1, 0.72],
            [-1, 1]
        ]) {
            const center = getPolarPoint(x, y, sign * separation, angle);
            const tone = lerp(getBackdropTone(radius), lerp(0.25, peakTone, glow), fade);
            painter.strokeCircle(...center, radius, palette.getColor(tone), strokeWidth);
        }
    }
};
