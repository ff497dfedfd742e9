import { createRadialGradient } from "../../drawing/gradient";
import { applyBias, getFalloff, lerp, sampleRange } from "../../drawing/math";

/** A sphere that dissolves into the air behind it. Size: radius. Weight: lit share. */
export const drawOrb = ({ painter, palette, random, width, height, size, weight }) => {
    const radius = lerp(260, 560, size);
    const side = random.getSign();
    const centerX = width / 2 + side * Math.max(0, radius - 400);
    const centerY = height * random.getNumber(0.56, 0.62);
    const lightX = -side * random.getNumber(0.15, 0.4);

    painter.fillColorField((x, y) => {
        const distance = Math.hypot(
            (x - centerX + lightX * 900) * 0.7,
            y - height * 1.02
        );
        return palette.getColor(0.62 * getFalloff(distance, height * 0.42));
    });

    const shadowCenter = [centerX - lightX * radius, centerY + radius * 0.6];
    const colors = sampleRange(12, (ratio) =>
        palette.getColor(0.06 + applyBias(ratio, weight) ** 1.7)
    );
    painter.fillCircle(
        centerX,
        centerY,
        radius,
        createRadialGradient(shadowCenter, radius * 1.7, colors)
    );
};
