import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRotatedGrid } from "../../drawing/grid";
import { createLighting } from "../../drawing/lighting";
import { lerp } from "../../drawing/math";
import { createArc } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { createSlopeGradients } from "../../drawing/toneField";

/** Glossy tubes that wind through a grid. Size: tile size. Weight: tube width. */
export const drawTruchetArcs = (scene) => {
    const { painter, palette, random, size, weight } = scene;
    const cellWidth = lerp(120, 270, size);
    const tubeWidth = cellWidth * lerp(0.13, 0.34, weight);
    const rotation = random.pickItem([0, Math.PI / 4]);
    const applyLight = createLighting(palette);

    const cells = createRotatedGrid(scene, {
        cellWidth,
        rotation,
        margin: cellWidth * 0.6
    });
    const path = cells.flatMap(({ x, y }) => {
        const cornerAngle = rotation + random.pickItem([1, 3]) * (Math.PI / 4);
        return [cornerAngle, cornerAngle + Math.PI].flatMap((angle) => {
            const [centerX, centerY] = getPolarPoint(
                x,
                y,
                -cellWidth / Math.SQRT2,
                angle
            );

            return createArc(
                centerX,
                centerY,
                cellWidth / 2,
                angle - Math.PI / 4,
                angle + Math.PI / 4
            );
        });
    });

    const createFill = createSlopeGradients(scene);
    const strokeTubes = (offset, widthRatio, light) => {
        const fill = createFill((ratio) =>
            applyLight(
                palette.getColor(lerp(0.13, 0.95, ratio)),
                light * lerp(0.15, 1, ratio)
            )
        );
        painter.withTransform(
            { x: offset * tubeWidth * 0.6, y: offset * tubeWidth },
            () =>
                painter.strokePath(path, fill, tubeWidth * widthRatio, { isSharp: true })
        );
    };

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.16 * ratio));
    strokeTubes(0, 1, -0.42);
    strokeTubes(-0.11, 0.72, 0);
    strokeTubes(-0.22, 0.14, 0.6);
};
