import { fillGlowBackdrop } from "../../drawing/backdrop";
import { withAlpha } from "../../drawing/color";
import { createRadialGradient } from "../../drawing/gradient";
import { lerp } from "../../drawing/math";

// From far out of focus to nearly sharp. `focus` is where the disc's edge starts to fade.
const LAYERS = [
    { discCount: 4, radiusScale: 1.7, focus: 0.6, opacity: 0.6, tone: 0.45 },
    { discCount: 18, radiusScale: 1, focus: 0.92, opacity: 0.65, tone: 0.62 },
    { discCount: 24, radiusScale: 0.52, focus: 0.93, opacity: 0.9, tone: 0.8 },
    { discCount: 26, radiusScale: 0.13, focus: 0.3, opacity: 1, tone: 0.95 }
];

/** Lights seen through an unfocused lens. Size: disc radius. Weight: opacity. */
export const drawBokeh = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const baseRadius = lerp(75, 135, size);
    const slope = random.getSign() * random.getNumber(0.4, 0.8);
    const centerY = height * 0.7;

    fillGlowBackdrop(scene, {
        x: width / 2,
        y: centerY,
        radius: 1600,
        color: palette.getColor(0.24)
    });
    for (const { discCount, radiusScale, focus, opacity, tone } of LAYERS) {
        for (let index = 0; index < discCount; index++) {
            const x = (width * (index + random.getNumber())) / discCount;
            const spread = random.getNumber() - random.getNumber();
            const y = centerY + slope * (x - width / 2) + spread * height * 0.42;
            const radius = baseRadius * radiusScale * random.getNumber(0.65, 1.25);
            const color = palette.getColor(tone + random.getNumber(-0.18, 0.18));
            const alpha =
                opacity *
                lerp(0.4, 1.15, weight) *
                (1 - spread ** 2) *
                random.getNumber(0.6, 1);
            const colors = [alpha * 0.88, alpha, 0].map((stopAlpha) =>
                withAlpha(color, stopAlpha)
            );
            painter.fillCircle(
                x,
                y,
                radius,
                createRadialGradient([x, y], radius, colors, [0, focus, 1])
            );
        }
    }
};
