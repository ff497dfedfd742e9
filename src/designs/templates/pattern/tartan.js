import { range } from "es-toolkit";

import { withAlpha } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { lerp, sampleRange, smoothstep } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { getRectPoints } from "../../drawing/polygons";

const TWILL_PERIOD = 13;

/** Returns the stripes `{ offset, stripeWidth, tone }` of a mirrored sett, out to `extent`. */
const createStripes = ({ random, size, weight }, extent) => {
    const scale = lerp(0.6, 1.7, size);
    const accentWidth = lerp(5, 26, weight);
    const halfSett = [
        [random.getNumber(50, 90), 0.55],
        [accentWidth, 0.05],
        [random.getNumber(25, 60), 0.32],
        [accentWidth, 1],
        [random.getNumber(50, 100), 0.03],
        [accentWidth * 1.4, 0.76],
        [random.getNumber(25, 60), 0.2]
    ];
    const sett = [...halfSett, ...[...halfSett].reverse()];
    const stripes = [];
    let offset = -extent - random.getNumber(0, 300);
    while (offset < extent) {
        const [stripeWidth, tone] = sett[stripes.length % sett.length];
        stripes.push({ offset, stripeWidth: stripeWidth * scale, tone });
        offset += stripeWidth * scale;
    }
    return stripes;
};

/** Twill plaid cut on the bias. Size: sett size. Weight: width of the accent lines. */
export const drawTartan = (scene) => {
    const { painter, palette, random, width, height } = scene;
    const extent = Math.hypot(width, height) / 2;
    const stripes = createStripes(scene, extent);
    const rotation = Math.PI / 4 + random.getNumber(-0.2, 0.2);

    const fillThreads = (angle) =>
        painter.withTransform({ x: width / 2, y: height / 2, rotation: angle }, () => {
            for (const { offset, stripeWidth, tone } of stripes) {
                const color = palette.getColor(tone);
                painter.fillRect(offset, -extent, stripeWidth + 3, extent * 2, color);
            }
        });

    // The weft shows through every other twill line.
    const twill = range(0, height, TWILL_PERIOD).flatMap((y) =>
        createPolygon(getRectPoints(0, y, width, TWILL_PERIOD / 2))
    );
    fillThreads(rotation);
    painter.withClip(twill, () => fillThreads(rotation + Math.PI / 2));

    const fadeHeight = height * 0.6;
    const fadeColors = sampleRange(8, (ratio) =>
        withAlpha(palette.background, 0.88 * smoothstep(1, 0.2, ratio))
    );
    const fade = createLinearGradient([0, 0], [0, fadeHeight], fadeColors);
    painter.fillRect(0, 0, width, fadeHeight, fade);
};
