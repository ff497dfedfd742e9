import { mixColors } from "../../drawing/color";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createPolyline } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { createArea } from "../../drawing/shapes";

const LEVEL_COUNT = 10;

/** A bare tree against the moon. Size: tree and moon size. Weight: branch width. */
export const drawTree = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const trunkLength = lerp(150, 270, size);
    const root = [width / 2, height * 0.86];
    const silhouette = palette.getTone(0);

    painter.fillColorField(
        (x, y) => palette.getTone(lerp(0.08, 0.62, (y / height) ** 1.6)),
        160
    );
    const moonY = root[1] - trunkLength * 2.7;
    const moonColor = mixColors(palette.getTone(0.85), palette.getTone(1), 0.6);
    painter.fillCircle(width / 2, moonY, trunkLength * 1.75, moonColor);

    let branches = [
        {
            start: root,
            angle: -TAU / 4 + random.getNumber(-0.1, 0.1),
            length: trunkLength * 1.2
        }
    ];
    for (let level = 0; level < LEVEL_COUNT; level++) {
        const ends = branches.map(({ start, angle, length }) =>
            getPolarPoint(...start, length, angle)
        );
        const path = branches.flatMap(({ start }, index) =>
            createPolyline([start, ends[index]])
        );
        const strokeWidth = trunkLength * lerp(0.1, 0.26, weight) * 0.7 ** level;
        painter.strokePath(path, silhouette, strokeWidth, { isSharp: level > 4 });

        branches = branches.flatMap(({ angle, length }, index) =>
            [-1, 1].map((side) => ({
                start: ends[index],
                angle: angle + side * random.getNumber(0.18, 0.6),
                length: length * (level === 0 ? 0.62 : random.getNumber(0.66, 0.88))
            }))
        );
    }

    const hill = sampleRange(12, (ratio) => [
        ratio * width,
        root[1] - 20 + 330 * (ratio - 0.5) ** 2 + 14 * getNoise(ratio * 2, 0)
    ]);
    painter.fillPath(createArea(hill, height), silhouette);
};
