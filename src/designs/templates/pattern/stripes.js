import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { withAlpha } from "../../drawing/color";
import { createLighting } from "../../drawing/lighting";
import { getRatios, lerp } from "../../drawing/math";
import { createArc, createPolyline, joinPaths } from "../../drawing/path";

const STRIPE_COUNT = 6;
const TAIL_LENGTH = 3000;
const SHADOW_WIDTH = 26;

/** A band of stripes that winds down in hairpins. Size: turn radius. Weight: band width. */
export const drawStripes = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const turnRadius = lerp(110, 240, size);
    const stripeWidth = (turnRadius * lerp(1.1, 1.86, weight)) / STRIPE_COUNT;
    const side = random.getSign();
    const rotation = -side * random.getNumber(0.3, 0.55);
    const applyLight = createLighting(palette);

    // The turns follow the screen's vertical axis, although the runs are rotated.
    const turnCount = Math.ceil((height * 0.7) / (turnRadius * 2));
    const turns = range(turnCount).map((index) => {
        const direction = index % 2 ? side : -side;
        const y = turnRadius * 2 * index;
        const reach = width * random.getNumber(0.42, 0.62) - turnRadius * 1.6;
        return { x: y * Math.tan(rotation) + direction * reach, y, direction };
    });
    const createStripe = (offset) => {
        const arcs = turns.map(({ x, y, direction }) =>
            createArc(
                x,
                y,
                turnRadius + offset * direction * side,
                -Math.PI / 2,
                (direction - 0.5) * Math.PI
            )
        );
        const lastTurn = turns[turnCount - 1];
        const exitY = lastTurn.y + turnRadius + offset * lastTurn.direction * side;
        return joinPaths(
            createPolyline([[side * TAIL_LENGTH, offset - turnRadius]]),
            ...arcs,
            createPolyline([[-lastTurn.direction * TAIL_LENGTH, exitY]])
        );
    };

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.14 * ratio));
    const top = height * 0.44 + turnRadius * 1.4;
    const shadowColor = withAlpha(applyLight(palette.background, -1), 0.3);
    painter.withTransform({ x: width / 2 + 12, y: top + 22, rotation }, () => {
        for (const sign of [-1, 1]) {
            const edge = createStripe(
                (sign * (stripeWidth * STRIPE_COUNT - SHADOW_WIDTH)) / 2
            );
            painter.strokePath(edge, shadowColor, SHADOW_WIDTH);
        }
    });
    painter.withTransform({ x: width / 2, y: top, rotation }, () =>
        getRatios(STRIPE_COUNT).forEach((ratio, index) => {
            const offset = stripeWidth * (index - (STRIPE_COUNT - 1) / 2);
            const color = palette.getAccent(ratio);
            painter.strokePath(
                createStripe(offset),
                applyLight(color, -0.25),
                stripeWidth + 1
            );
            painter.strokePath(createStripe(offset + 2), color, stripeWidth - 4);
        })
    );
};
