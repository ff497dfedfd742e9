import { shadeColor } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { TAU, getRatios, lerp, sampleRange } from "../../drawing/math";
import {
    closePath,
    createArc,
    createPolygon,
    createPolyline,
    joinPaths
} from "../../drawing/path";
import { getRectPoints } from "../../drawing/polygons";

// A round arch of half width 1 that stands on the origin.
const ARCH = closePath(
    joinPaths(
        createPolyline([
            [1, 0],
            [-1, 0]
        ]),
        createArc(0, -1.9, 1, Math.PI, TAU)
    )
);

/** Steps through a row of arches to the sun. Size: the last opening. Weight: wall thickness. */
export const drawArches = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const archCount = Math.round(lerp(9, 4, weight));
    const innerScale = lerp(95, 250, size);
    const outerScale = lerp(480, 640, size);
    const [innerX, innerY] = [
        width * random.getNumber(0.36, 0.64),
        height * random.getNumber(0.7, 0.75)
    ];
    const applyLight = createLighting(palette);

    const arches = sampleRange(archCount, (ratio) => {
        const scale = outerScale * (innerScale / outerScale) ** ratio;
        const nearness = (scale - innerScale) / (outerScale - innerScale);
        return {
            x: lerp(innerX, width / 2, nearness),
            y: lerp(innerY, height + 10, nearness),
            scale
        };
    });

    arches.slice(0, -1).forEach((arch, index) => {
        const tone = lerp(0.14, 0.78, index / (archCount - 2));
        const color = palette.getColor(tone);
        const next = arches[index + 1];
        painter.withTransform(arch, () => {
            // Narrowing copies soften the shadow under the previous wall.
            getRatios(8).forEach((ratio) =>
                painter.withTransform({ scale: 1 - ratio * 0.04 }, () =>
                    painter.fillPath(ARCH, applyLight(color, -0.32 * (1 - ratio) ** 1.5))
                )
            );
        });
        const nosingY = lerp(next.y, arch.y, 0.68);
        const tread = [
            [next.x - next.scale, next.y],
            [next.x + next.scale, next.y],
            [arch.x + arch.scale, nosingY],
            [arch.x - arch.scale, nosingY]
        ];
        const riser = getRectPoints(
            arch.x - arch.scale,
            nosingY - 1,
            arch.scale * 2,
            arch.y - nosingY + 1
        );
        painter.fillPath(createPolygon(riser), applyLight(color, -0.35));
        const treadColors = [applyLight(color, 0.4), applyLight(color, 0.1)];
        painter.fillPath(
            createPolygon(tread),
            createLinearGradient([0, next.y], [0, arch.y], treadColors)
        );
    });

    painter.withTransform(arches[archCount - 1], () => {
        const skyColors = [0.3, 0.55, 0.78, 0.95].map(palette.getTone);
        painter.fillPath(ARCH, createLinearGradient([0, -2.9], [0, 0], skyColors));
        painter.fillCircle(
            random.getNumber(-0.35, 0.35),
            -random.getNumber(0.8, 1.3),
            0.42,
            shadeColor(palette.getTone(1), 0.5)
        );
    });
};
