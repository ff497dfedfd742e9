import { fillGlowBackdrop } from "../../drawing/backdrop";
import { TAU, getFalloff, lerp } from "../../drawing/math";
import { createArc } from "../../drawing/path";
import { pickFocus } from "../../drawing/toneField";

const MAX_RADIUS = 1500;

/** Broken orbits around a bright core. Size: ring spacing. Weight: line width. */
export const drawRings = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const spacing = lerp(34, 92, size);
    const strokeWidth = spacing * lerp(0.2, 0.82, weight);
    const [x, y] = pickFocus(scene, 0.3);
    const getGlow = (radius) => getFalloff(radius, 640);

    fillGlowBackdrop(scene, { x, y, radius: 1100, color: palette.getColor(0.24) });
    painter.fillCircle(x, y, spacing + strokeWidth / 2, palette.getColor(1));
    for (let radius = spacing * 2; radius < MAX_RADIUS; radius += spacing) {
        const gapAngle = (strokeWidth + spacing * 0.3) / radius;
        let angle = random.getNumber(0, TAU);
        const lastAngle = angle + TAU - gapAngle;
        while (angle < lastAngle) {
            const sweep = (random.getNumber() ** 2 * 900 + 20) / Math.min(radius, 500);
            const endAngle = Math.min(angle + sweep, lastAngle);
            const tone = 0.07 + getGlow(radius) * random.getNumber(0.55, 1.1);
            const arc = createArc(x, y, radius, angle, endAngle);
            const taper = lerp(0.35, 1, getGlow(radius * 0.7));
            painter.strokePath(arc, palette.getColor(tone), strokeWidth * taper);
            angle = endAngle + gapAngle;
        }
    }
};
