import { traceContours } from "../../drawing/contours";
import { lerp, sampleRange } from "../../drawing/math";

const MAX_RADIUS = 900;

/** A plank sawn through a log's growth rings. Size: ring spacing. Weight: ring width. */
export const drawWoodGrain = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const ringCount = Math.round(lerp(26, 13, size));
    const pithX = width * random.getNumber(0.35, 0.65);
    const pithY = height * random.getNumber(1.02, 1.1);

    // The distance from the pith, which wanders in and out of the plank's face.
    const getRadius = (x, y) => {
        const across = (x - pithX + 120 * getNoise(3, y / 1700)) * (1000 / width);
        const along = (y - pithY) * 0.27 + 55 * getNoise(y / 800, 8);
        return Math.hypot(across, along) + 26 * getNoise(x / 260, y / 1100, 2);
    };

    // Each ring is a band of dense latewood followed by paler earlywood.
    const spacing = MAX_RADIUS / ringCount;
    const bands = sampleRange(ringCount, (ratio, index) => {
        const radius = (ringCount - index - random.getNumber(0.3, 0.7)) * spacing;
        const tone = lerp(0.04, 0.74, ratio ** 1.8) + random.getNumber(-0.025, 0.025);
        const ringWidth = spacing * lerp(0.08, 0.5, weight) * random.getNumber(0.6, 1.1);
        return [
            { radius, tone: tone + lerp(0.07, 0.28, ratio ** 1.5) },
            { radius: radius - ringWidth, tone }
        ];
    }).flat();

    traceContours(scene, {
        cellWidth: 46,
        cellHeight: 115,
        thresholds: bands.map(({ radius }) => -radius),
        getValue: (x, y) => -getRadius(x, y)
    }).forEach((path, index) =>
        painter.fillPath(path, palette.getColor(bands[index].tone))
    );
};
