import { range } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting, getShadingAxis } from "../../drawing/lighting";
import { TAU, getFalloff, lerp } from "../../drawing/math";
import { closePath, createArc, joinPaths } from "../../drawing/path";
import { pickFocus } from "../../drawing/toneField";

// One key as runs of [level, start, end] on a 5 by 5 grid; joining the runs adds the risers.
const KEY_RUNS = [
    [0, 0, 4],
    [3, 4, 2],
    [2, 2, 3],
    [1, 3, 1],
    [4, 1, 5]
];
const BAND_LEVEL_COUNT = 7.5;
const CORE_RADIUS = 120;
const MAX_RADIUS = 1050;

/** Meander bands around a medallion. Size: key size. Weight: line width. */
export const drawGreekKey = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const keyCount = Math.round(lerp(26, 13, size));
    const step = TAU / keyCount / 5;
    const [x, y] = pickFocus(scene, 0.25);
    const applyLight = createLighting(palette);

    // The radius grows exponentially, so that every band is a scaled copy of the first.
    const getRadius = (level) => CORE_RADIUS * Math.exp(level * step);
    const runs = range(keyCount).flatMap((index) =>
        KEY_RUNS.map(([level, start, end]) =>
            createArc(
                0,
                0,
                getRadius(level),
                (index * 5 + start) * step,
                (index * 5 + end) * step
            )
        )
    );
    const band = closePath(joinPaths(...runs));
    const lineWidth = getRadius(1) * step * lerp(0.22, 0.66, weight);
    const bandRatio = getRadius(BAND_LEVEL_COUNT) / CORE_RADIUS;

    fillGlowBackdrop(scene, { x, y, radius: 1200, color: palette.getColor(0.26) });
    for (let scale = 1; scale * CORE_RADIUS < MAX_RADIUS; scale *= bandRatio) {
        const tone = lerp(0.1, 1, getFalloff(getRadius(2) * scale, 620));
        const rotation = random.getNumber(0, TAU);
        const colors = [0.55, 1.05, 0.7, 1, 0.5].map((ratio) =>
            palette.getColor(tone * ratio)
        );
        const axis = getShadingAxis(getRadius(5), rotation);
        const metal = createLinearGradient(...axis, colors);
        const shadowColor = applyLight(palette.getColor(tone * 0.2), -0.4 * tone);
        const depth = lineWidth * scale * 0.35;

        painter.withTransform({ x: x + depth * 0.6, y: y + depth, rotation, scale }, () =>
            painter.strokePath(band, shadowColor, lineWidth, { isSharp: true })
        );
        painter.withTransform({ x, y, rotation, scale }, () => {
            painter.strokePath(band, metal, lineWidth, { isSharp: true });
            painter.strokeCircle(0, 0, getRadius(-1.7), metal, lineWidth * 0.7);
        });
    }
    const coreColors = [palette.getColor(1), palette.getColor(0.55)];
    painter.fillCircle(
        x,
        y,
        getRadius(-3.5),
        createLinearGradient([x - 50, y - 70], [x + 50, y + 90], coreColors)
    );
};
