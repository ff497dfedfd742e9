import { mixColors } from "../../drawing/color";
import { traceContours } from "../../drawing/contours";
import { lerp, sampleRange } from "../../drawing/math";

const LEVEL_COUNT = 24;
const INDEX_CONTOUR_INTERVAL = 4;

/** A shaded contour map. Size: scale of the terrain. Weight: contour width. */
export const drawTopography = (scene) => {
    const { painter, palette, getNoise, height, size, weight } = scene;
    const scale = lerp(800, 1700, size);
    const thresholds = sampleRange(LEVEL_COUNT, (ratio) => ratio);
    const getValue = (x, y) =>
        lerp(0.1, 0.7, y / height) +
        lerp(0.16, 0.42, y / height) * getNoise(x / scale, y / scale, 2);

    traceContours(scene, { cellWidth: 56, thresholds, getValue }).forEach(
        (path, index) => {
            const elevation = thresholds[index];
            const isIndexContour = index % INDEX_CONTOUR_INTERVAL === 0;
            const color = palette.getColor(0.72 * elevation ** 1.5);
            const lineColor = mixColors(
                color,
                palette.getColor(0.25 + 1.2 * elevation),
                isIndexContour ? 0.8 : 0.42
            );
            painter.fillPath(path, color);
            painter.strokePath(
                path,
                lineColor,
                lerp(2, 8, weight) * (isIndexContour ? 1.5 : 1)
            );
        }
    );
};
