import { range } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createLinearGradient, createRadialGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { TAU, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";

/** An art deco sun with faceted rays. Size: sun size. Weight: ray width. */
export const drawSunburst = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const rayCount = Math.round(lerp(26, 12, weight)) * 2;
    const sunRadius = lerp(100, 270, size);
    const x = width * random.pickItem([0.2, 0.5, 0.5, 0.8]);
    const y = height * random.getNumber(0.66, 0.8);
    const step = TAU / rayCount;
    const applyLight = createLighting(palette);
    const getPoint = (radius, index) =>
        getPolarPoint(x, y, radius, index * step - Math.PI / 2);

    fillGlowBackdrop(scene, { x, y, radius: 1300, color: palette.getColor(0.3) });
    const beams = range(rayCount).flatMap((index) =>
        createPolygon([
            [x, y],
            getPoint(2400, index + 0.28),
            getPoint(2400, index + 0.72)
        ])
    );
    const beamColors = [0.6, 0.36, 0.15, 0.05, 0.01].map(palette.getColor);
    painter.fillPath(beams, createRadialGradient([x, y], 1800, beamColors));

    // Long rays lie behind short ones.
    const layers = [
        { offset: 0, length: 640, tone: 0.55 },
        { offset: 1, length: 420, tone: 0.72 },
        { offset: 0, length: 210, tone: 0.9 }
    ];
    for (const { offset, length, tone } of layers) {
        for (const side of [-1, 1]) {
            const facets = range(offset, rayCount, 2).flatMap((index) =>
                createPolygon([
                    getPoint(sunRadius * 0.9, index),
                    getPoint(sunRadius + length * 0.25, index + side * 0.9),
                    getPoint(sunRadius + length, index)
                ])
            );
            painter.fillPath(
                facets,
                applyLight(palette.getColor(tone), side < 0 ? -0.28 : 0.05)
            );
        }
    }

    const sunColors = [palette.getTone(1), palette.getTone(0.62)];
    const sun = createLinearGradient([x, y - sunRadius], [x, y + sunRadius], sunColors);
    painter.fillCircle(x, y, sunRadius + 26, palette.getColor(0.92));
    painter.fillCircle(x, y, sunRadius + 18, palette.getColor(0.14));
    painter.fillCircle(x, y, sunRadius, sun);
};
