import { mixColors } from "../../drawing/color";
import { getFalloff, lerp } from "../../drawing/math";

// In painting order. `depth` is the height ratio, and `side` is -1 or 1 for the two edges.
const LIGHTS = [
    { depth: 0.34, side: -0.75, scale: 1.25, accent: 0.04 },
    { depth: 0.02, side: 1.1, scale: 0.6, accent: 0.3 },
    { depth: 0.66, side: 1, scale: 1, accent: 0.5 },
    { depth: 1.02, side: -0.55, scale: 0.95, accent: 1 }
];

/** Colored lights behind frosted glass. Size: light radius. Weight: brightness. */
export const drawLights = ({ painter, palette, random, width, height, size, weight }) => {
    const direction = random.getSign();
    const brightness = lerp(0.7, 1.25, weight);
    const lights = LIGHTS.map(({ depth, side, scale, accent }) => ({
        x: width * (0.5 + (direction * side) / 2 + random.getNumber(-0.1, 0.1)),
        y: height * (depth + random.getNumber(-0.06, 0.06)),
        radius: lerp(380, 780, size) * scale * random.getNumber(0.9, 1.1),
        accent
    }));

    painter.fillColorField(
        (x, y) =>
            lights.reduce((color, light) => {
                const falloff = getFalloff(
                    Math.hypot(x - light.x, y - light.y),
                    light.radius
                );
                // The fringe steps back along the ramp, which keeps overlaps from turning gray.
                const lightColor = palette.getAccent(light.accent * falloff ** 0.35);
                return mixColors(
                    color,
                    lightColor,
                    Math.tanh(falloff * brightness * 1.5)
                );
            }, palette.background),
        70
    );
};
