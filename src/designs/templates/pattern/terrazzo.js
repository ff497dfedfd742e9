import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { mixColors } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { TAU, lerp, smoothstep } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { createSlopeField } from "../../drawing/toneField";

// Large to small: the chip radius relative to the largest, and the placement attempts.
const GRADES = [
    { scale: 1, attemptCount: 70 },
    { scale: 0.5, attemptCount: 170 },
    { scale: 0.2, attemptCount: 330 }
];
const SPECK_COUNT = 160;

const getChipPoints = (random, { x, y, radius }) => {
    const cornerCount = random.getInteger(4, 6);
    const stretch = random.getNumber(0.7, 1);
    const points = range(cornerCount).map((index) => {
        const angle = (TAU * (index + random.getNumber(-0.25, 0.25))) / cornerCount;
        return [Math.cos(angle), Math.sin(angle) * stretch];
    });
    return transformPoints(points, {
        x,
        y,
        rotation: random.getNumber(0, TAU),
        scale: radius
    });
};

/** Polished stone chips that settle at the bottom. Size: chip size. Weight: chip density. */
export const drawTerrazzo = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const maxRadius = lerp(95, 230, size);
    const clearance = lerp(1.2, 0.84, weight);
    const getTone = createSlopeField(scene);
    const applyLight = createLighting(palette);
    const pickColor = (tone) =>
        mixColors(
            palette.background,
            random.pickItem(palette.accents),
            lerp(0.15, 1, smoothstep(0.03, 0.3, tone))
        );

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.09 * ratio));
    for (let index = 0; index < SPECK_COUNT; index++) {
        const [x, y] = [random.getNumber(0, width), random.getNumber(0, height)];
        painter.fillCircle(x, y, random.getNumber(2, 6), pickColor(getTone(x, y)));
    }

    const chips = [];
    const isOccupied = (x, y, radius) =>
        chips.some(
            (chip) =>
                (chip.x - x) ** 2 + (chip.y - y) ** 2 <
                ((chip.radius + radius) * clearance) ** 2
        );
    for (const { scale, attemptCount } of GRADES) {
        for (let attempt = 0; attempt < attemptCount; attempt++) {
            const [x, y] = [
                random.getNumber(0, width),
                height * random.getNumber() ** 0.7
            ];
            const tone = getTone(x, y);
            const radius =
                maxRadius * scale * random.getNumber(0.6, 1) * lerp(0.55, 1.1, tone);
            if (
                tone < scale * random.getNumber(0, 0.3) + scale ** 2 * 0.15 ||
                isOccupied(x, y, radius)
            ) {
                continue;
            }

            chips.push({ x, y, radius });
            const color = pickColor(tone);
            const colors = [0.22, -0.18].map((light) => applyLight(color, light));
            const polish = createLinearGradient(
                [x - radius / 2, y - radius],
                [x + radius / 2, y + radius],
                colors
            );
            const outline = createRoundedPolygon(
                getChipPoints(random, { x, y, radius }),
                0.25
            );
            painter.fillPath(outline, radius > 50 ? polish : color);
        }
    }
};
