import { lerp, sampleRange, smoothstep } from "../../drawing/math";
import { lerpPoint } from "../../drawing/points";
import { createArea } from "../../drawing/shapes";

// From just above a sheet's edge, where the clip antialiases it, to under the next sheet.
const ROW_POSITIONS = [-0.05, 0.1, 0.3, 0.6, 1.06];

/** Sheets that fan out in an S curve. Size: sheet width. Weight: depth of the shading. */
export const drawFolds = ({ painter, palette, random, width, height, size, weight }) => {
    const sheetCount = Math.round(lerp(9, 4, size));
    const isMirrored = random.getBoolean();
    const bendPosition = random.getNumber(0.35, 0.65);
    const contrast = lerp(0.15, 0.5, weight);

    const edges = sampleRange(sheetCount + 1, (depth) =>
        sampleRange(30, (ratio) => {
            const run = isMirrored ? 1 - ratio : ratio;
            const bend = bendPosition + 0.45 * (depth - 0.5);
            const rise = smoothstep(bend - 0.8, bend + 0.8, run);
            const y = lerp(lerp(0.62, 1.12, depth), lerp(-0.02, 1.02, depth), rise);
            return [ratio * width, y * height];
        })
    );

    edges.slice(0, -1).forEach((edge, index) => {
        const tone = lerp(0.36, 1, index / (sheetCount - 1));
        const rows = ROW_POSITIONS.map((position) =>
            edge.map((point, pointIndex) => {
                const [x, y] = lerpPoint(point, edges[index + 1][pointIndex], position);
                const shade =
                    contrast * (1 - (1 - position) ** 2) + 0.22 * (0.8 - y / height);
                return { x, y, color: palette.getColor(tone - shade) };
            })
        );
        painter.withClip(createArea(edge, height * 1.2), () => painter.fillMesh(rows));
    });
};
