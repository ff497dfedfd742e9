import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { withAlpha } from "../../drawing/color";
import { createBand } from "../../drawing/layers";
import { createLighting } from "../../drawing/lighting";
import { getFalloff, lerp, sampleRange } from "../../drawing/math";

// The vertical position and the scale of each drop, from far to near.
const DROPS = [
    [0.36, 0.3],
    [0.47, 0.5],
    [0.88, 0.7],
    [0.66, 1.15]
];

/** Returns a crescent on an ellipse about the origin; a negative `radiusY` flips it up. */
const createCrescent = (radiusX, radiusY, thickness) => {
    const getEdge = (edgeRadiusY) =>
        sampleRange(15, (ratio) => [
            Math.cos(ratio * Math.PI) * radiusX,
            Math.sin(ratio * Math.PI) * edgeRadiusY
        ]);
    return createBand(getEdge(radiusY), getEdge(radiusY + thickness));
};

/** Raindrops on still water. Size: wavelength. Weight: wave height. */
export const drawRipples = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const ringCount = Math.round(lerp(11, 5, size));
    const side = random.getSign();
    const applyLight = createLighting(palette);
    const getWaterColor = (ratio) =>
        palette.getColor(0.62 * getFalloff(ratio - 0.72, 0.38));

    fillVerticalBackdrop(scene, getWaterColor);
    DROPS.forEach(([depth, scale], index) => {
        const offset = (index % 2 ? side : -side) * random.getNumber(0.25, 0.4);
        const x = width * (0.5 + offset * (1.4 - scale));
        const y = height * (depth + random.getNumber(-0.02, 0.02));
        const flattening = lerp(0.12, 0.58, depth);
        const crestColor = palette.isDark ? palette.getColor(1) : palette.background;
        const troughColor = applyLight(getWaterColor(depth), -0.75);

        painter.withTransform({ x, y, scale }, () => {
            for (let ring = 1; ring <= ringCount; ring++) {
                const ratio = ring / (ringCount + 0.6);
                const radius = 760 * ratio ** 1.35;
                const thickness = (lerp(70, 210, weight) / ringCount) * (0.5 + ratio);
                const alpha = (1 - ratio) * Math.min(scale + 0.15, 1);
                for (const radiusY of [radius * flattening, -radius * flattening]) {
                    const trough = createCrescent(radius, radiusY, thickness * 1.3);
                    painter.fillPath(trough, withAlpha(troughColor, alpha * 0.7));
                    const crest = createCrescent(radius, radiusY, -thickness * 0.7);
                    painter.fillPath(crest, withAlpha(crestColor, alpha));
                }
            }
        });
    });
};
