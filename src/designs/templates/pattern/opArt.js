import { clamp, range } from "es-toolkit";

import { withAlpha } from "../../drawing/color";
import { createRadialGradient } from "../../drawing/gradient";
import { LIGHT_ANGLE, createLighting } from "../../drawing/lighting";
import { clampUnit, lerp, sampleRange } from "../../drawing/math";
import { getPolarPoint } from "../../drawing/points";
import { createBand, createCircle } from "../../drawing/shapes";
import { pickFocus } from "../../drawing/toneField";

const TILT = 0.45;
// The stripes reach past the limb, where a clip gives them a round end.
const OVERSCAN = 1.02;

/** Returns the visible part of a unit sphere's parallel at `latitude`, from limb to limb. */
const getParallelPoints = (latitude) => {
    const radius = Math.cos(latitude);
    const limbAngle = Math.acos(clamp(Math.tan(latitude) * Math.tan(TILT), -1, 1));
    return sampleRange(17, (ratio) => {
        const angle = lerp(-limbAngle, limbAngle, ratio);
        const y =
            Math.sin(latitude) * Math.cos(TILT) +
            radius * Math.cos(angle) * Math.sin(TILT);
        return [radius * Math.sin(angle) * OVERSCAN, y * OVERSCAN];
    });
};

const createSphereStripes = (stripeCount, coverage) =>
    range(stripeCount).flatMap((index) => {
        const getEdge = (offset) =>
            getParallelPoints(
                lerp(
                    -Math.PI / 2,
                    Math.PI / 2 - TILT,
                    (index + 0.5 + offset) / stripeCount
                )
            );
        return createBand(getEdge(-coverage / 2), getEdge(coverage / 2));
    });

/** A striped sphere over swelling waves. Size: stripe spacing. Weight: stripe width. */
export const drawOpArt = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const spacing = lerp(44, 100, size);
    const coverage = lerp(0.3, 0.72, weight);
    const [x, y] = pickFocus(scene, 0.12);
    const radius = random.getNumber(300, 370);
    const drift = random.getSign() * random.getNumber(0.004, 0.007);
    const applyLight = createLighting(palette);

    for (let lineY = -spacing; lineY < height + spacing * 2; lineY += spacing) {
        const depth = clampUnit(lineY / height);
        const getEdge = (sign) =>
            sampleRange(Math.ceil(width / 90), (ratio) => {
                const phase = (ratio * width) / 105 + lineY * drift;
                const thickness =
                    spacing * coverage * depth * (0.75 + 0.6 * Math.cos(phase));
                return [
                    ratio * width,
                    lineY + 55 * Math.sin(phase) + (sign * thickness) / 2
                ];
            });
        painter.fillPath(
            createBand(getEdge(-1), getEdge(1)),
            palette.getColor(0.08 + 0.55 * depth ** 1.6)
        );
    }

    const shadowColor = palette.isDark
        ? palette.background
        : applyLight(palette.background, -0.8);
    const shadowColors = [0.8, 0.8, 0.75, 0.3, 0].map((alpha) =>
        withAlpha(shadowColor, alpha * (palette.isDark ? 1 : 0.5))
    );
    const shadow = createRadialGradient([x + 30, y + 70], radius * 1.4, shadowColors);
    painter.fillCircle(x + 30, y + 70, radius * 1.4, shadow);

    const rotation = random.getNumber(-0.7, 0.7);
    painter.withTransform({ x, y, rotation, scale: radius }, () => {
        const colors = [1, 0.85, 0.55, 0.22].map(palette.getTone);
        const shading = createRadialGradient(
            getPolarPoint(0, 0, 0.55, LIGHT_ANGLE - rotation),
            1.6,
            colors
        );
        painter.fillCircle(0, 0, 1, palette.getTone(0.04));
        const stripes = createSphereStripes(Math.round((radius * 3) / spacing), coverage);
        painter.withClip(createCircle(0, 0, 1), () => painter.fillPath(stripes, shading));
    });
};
