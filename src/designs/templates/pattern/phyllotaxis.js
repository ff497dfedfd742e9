import { fillGlowBackdrop } from "../../drawing/backdrop";
import { shadeColor } from "../../drawing/color";
import { TAU, lerp } from "../../drawing/math";
import { closePath, createSpline, joinPaths } from "../../drawing/path";
import { getPolarPoint, isNearCanvas } from "../../drawing/points";

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PETAL_COUNT = 150;

/** A dahlia whose petals follow the golden angle. Size: flower radius. Weight: petal width. */
export const drawPhyllotaxis = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const flowerRadius = lerp(480, 1150, size);
    const x = width * (0.5 + random.getNumber(-0.3, 0.3) * size);
    const y = height * lerp(0.58, 0.76, size);
    const rotation = random.getNumber(0, TAU);

    // Petals point along +x with the tip at the origin; `side` picks one half.
    const createEdge = (side, scale = 1) => {
        const halfWidth = side * lerp(0.24, 0.46, weight) * scale;
        return [
            [-1.25, 0],
            [-0.95, halfWidth],
            [-0.36, halfWidth],
            [scale - 1, 0]
        ];
    };
    const createPetal = (scale) =>
        closePath(
            joinPaths(
                createSpline(createEdge(1, scale)),
                createSpline(createEdge(-1, scale).reverse())
            )
        );
    const outline = createPetal(1.07);
    const petal = createPetal(1);
    const halfPetal = closePath(createSpline(createEdge(1)));

    fillGlowBackdrop(scene, {
        x,
        y,
        radius: flowerRadius * 1.9,
        color: palette.getColor(0.16)
    });
    for (let index = PETAL_COUNT; index > 0; index--) {
        const ratio = index / PETAL_COUNT;
        const angle = rotation + index * GOLDEN_ANGLE;
        const [tipX, tipY] = getPolarPoint(x, y, flowerRadius * ratio ** 0.85, angle);
        const scale = flowerRadius * lerp(0.025, 0.37, ratio ** 0.65);
        if (!isNearCanvas(scene, tipX, tipY, scale * 0.8)) continue;

        const tone = lerp(1, 0.17, ratio ** 0.75);
        const color = palette.getColor(tone);
        painter.withTransform({ x: tipX, y: tipY, rotation: angle, scale }, () => {
            painter.fillPath(outline, palette.getColor(tone * 0.42));
            painter.fillPath(petal, color);
            painter.fillPath(halfPetal, shadeColor(color, palette.isDark ? -0.13 : 0.16));
        });
    }
};
