import { applyBias, getFalloff, lerp } from "../../drawing/math";

/** Light that spreads from a lower edge. Size: radius. Weight: share of the accents. */
export const drawGlow = ({ painter, palette, random, width, height, size, weight }) => {
    const centerX = width * random.getNumber(0, 1);
    const centerY = height * random.getNumber(0.9, 1.02);
    const radius = Math.max(width, height) * lerp(0.32, 0.75, size);

    painter.fillColorField((x, y) => {
        const distance = Math.hypot((x - centerX) * 1.25, y - centerY);
        const halo = getFalloff(distance, radius * 1.15);
        const core = getFalloff(distance, radius * 0.5);
        return palette.getColor(applyBias(0.7 * halo + 0.3 * core, weight));
    }, 70);
};
