import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { withAlpha } from "../../drawing/color";
import { createLighting } from "../../drawing/lighting";
import { QUARTER_TURN, getRatios, lerp, sampleRange } from "../../drawing/math";
import { closePath, createSpline } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { fillTiles } from "../../drawing/tiles";

const LEAFLET_COUNT = 19;
// Far to near: the tone, and the height from which down the fronds are rooted.
const LAYERS = [
    { tone: 0.15, top: 0.6, frondCount: 4 },
    { tone: 0.42, top: 0.78, frondCount: 3 },
    { tone: 0.8, top: 0.9, frondCount: 2 }
];

/** Returns the stem of a frond along +x, and its leaflets as tiles of two halves each. */
const createFrond = ({ length, curl, leafletWidth, tone }) => {
    const getStemPoint = (ratio) => [ratio * length, curl * length * ratio ** 2];
    const tiles = range(LEAFLET_COUNT).flatMap((index) => {
        const ratio = lerp(0.12, 1, index / (LEAFLET_COUNT - 1));
        const [x, y] = getStemPoint(ratio);
        const spread =
            index === LEAFLET_COUNT - 1
                ? 0
                : (index % 2 ? 1 : -1) * lerp(1.1, 0.55, ratio);
        const rotation = Math.atan(2 * curl * ratio) + spread;
        const scale = length * 0.32 * Math.sin(lerp(0.7, 2.55, ratio));
        return [
            [1, 0.78],
            [-1, 1]
        ].map(([side, gain]) => {
            const outline = [
                [0, 0],
                [0.2, side * leafletWidth],
                [0.62, side * leafletWidth],
                [1, 0]
            ];
            const points = transformPoints(outline, { x, y, rotation, scale });
            return {
                path: closePath(createSpline(points)),
                tone: tone * gain * lerp(0.7, 1.2, ratio)
            };
        });
    });
    return { stem: createSpline(sampleRange(8, getStemPoint)), tiles };
};

/** Fronds that recede into haze. Size: frond length. Weight: leaflet width. */
export const drawLeaves = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const applyLight = createLighting(palette);
    const shadowColor = withAlpha(
        applyLight(palette.background, -1),
        palette.isDark ? 0.5 : 0.18
    );
    let side = random.getSign();

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.08 * ratio));
    for (const layer of LAYERS) {
        getRatios(layer.frondCount).forEach((ratio) => {
            side = -side;
            const length = lerp(620, 1050, size) * random.getNumber(0.9, 1.1);
            const { stem, tiles } = createFrond({
                length,
                curl: -side * random.getNumber(0.1, 0.3),
                leafletWidth: lerp(0.07, 0.2, weight),
                tone: layer.tone * random.getNumber(0.9, 1.15)
            });
            const x = width * (0.5 + side * lerp(0.56, 0.4, ratio));
            const y =
                height * lerp(layer.top + random.getNumber(-0.08, 0.04), 1.08, ratio);
            const rotation = -QUARTER_TURN - side * random.getNumber(0.15, 0.8);

            if (layer === LAYERS[LAYERS.length - 1]) {
                const silhouette = tiles.flatMap(({ path }) => path);
                painter.withTransform({ x: x + 12, y: y + 20, rotation }, () =>
                    painter.fillPath(silhouette, shadowColor)
                );
            }
            painter.withTransform({ x, y, rotation }, () => {
                fillTiles(scene, tiles);
                painter.strokePath(
                    stem,
                    palette.getColor(layer.tone * 0.85),
                    length * 0.008
                );
            });
        });
    }
};
