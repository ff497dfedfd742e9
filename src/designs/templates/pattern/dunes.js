import { shadeColor } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { lerp, sampleRange } from "../../drawing/math";
import { getBottom, getTop, offsetPoints } from "../../drawing/points";
import { createArea, createBand } from "../../drawing/shapes";

/** Hills under a low sun. Size: hill and sun size. Weight: hill height. */
export const drawDunes = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const layerCount = Math.round(lerp(8, 4, size));
    const wavelength = lerp(750, 1300, size);
    const horizonY = height * 0.48;
    const sunX = width * (0.5 + random.getSign() * random.getNumber(0.12, 0.24));

    const ridges = sampleRange(layerCount, (depth, index) =>
        sampleRange(24, (ratio) => {
            const x = ratio * width;
            const amplitude = lerp(70, 210, weight) * lerp(0.7, 1.2, depth);
            const baseY = lerp(horizonY, height * 0.92, depth ** 1.2);
            return [x, baseY + amplitude * getNoise(x / wavelength, index * 3.7)];
        })
    );

    const skyColors = sampleRange(8, (ratio) => palette.getTone(lerp(0.42, 1, ratio)));
    const sky = createLinearGradient([0, 0], [0, horizonY], skyColors);
    painter.fillPath(createArea(offsetPoints(ridges[0], 0, 10), 0), sky);
    const sunColor = shadeColor(palette.getTone(1), 0.6);
    painter.fillCircle(
        sunX,
        horizonY - lerp(110, 190, size),
        lerp(90, 180, size),
        sunColor
    );

    ridges.forEach((ridge, index) => {
        const tone = lerp(0.7, 0.02, index / (layerCount - 1));
        const crestColor = palette.getTone(tone);
        const baseColor = palette.getTone(tone + 0.09);
        // A layer ends just under the next one, so that each pixel is shaded about once.
        const nextRidge = ridges[index + 1] ?? offsetPoints(ridge, 0, height);
        const lowerEdge = nextRidge.map(([x, y], pointIndex) => [
            x,
            Math.max(y, ridge[pointIndex][1]) + 20
        ]);
        const bottomY = Math.min(getBottom(lowerEdge), height);
        painter.fillPath(
            createBand(ridge, lowerEdge),
            createLinearGradient(
                [0, getTop(ridge)],
                [0, bottomY],
                [crestColor, baseColor]
            )
        );
    });
};
