import { memoize } from "es-toolkit";

import { shadeColor } from "../../drawing/color";
import { traceLSystem } from "../../drawing/lSystem";
import { TAU, lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";

const MIN_RADIUS = 50;

/** Returns the snowflake with its tips at radius 1. */
const getSnowflake = memoize((depth) => {
    const points = traceLSystem({
        axiom: "A++A++A",
        rules: { A: "A-A++A-A" },
        depth,
        directionCount: 6
    });
    const radius = 3 ** depth / Math.sqrt(3);
    return createPolygon(points.slice(1).map(([x, y]) => [x / radius, y / radius]));
});

/** Koch snowflakes stacked like cut paper. Size: radius. Weight: width of the steps. */
export const drawKoch = ({ painter, palette, random, width, height, size, weight }) => {
    const x = width / 2;
    const y = height * random.getNumber(0.58, 0.64);
    const growth = lerp(1.22, 1.55, weight);
    const turn = random.pickItem([0, TAU / 12, TAU / 12]);

    const maxRadius = lerp(700, 1500, size);
    const layerCount = Math.ceil(Math.log(maxRadius / MIN_RADIUS) / Math.log(growth));

    for (let index = 0; index < layerCount; index++) {
        const scale = maxRadius / growth ** index;
        const rotation = index * turn;
        // Edges stay at least about 10 units long.
        const path = getSnowflake(
            Math.min(Math.floor(Math.log(scale / 6) / Math.log(3)), 4)
        );
        const tone = lerp(0.08, 1, (index / (layerCount - 1)) ** 0.9);
        const shadowColor = shadeColor(
            palette.getColor(tone - 0.13),
            palette.isDark ? -0.3 : -0.12
        );
        painter.withTransform({ x, y: y + 4 + scale * 0.012, rotation, scale }, () =>
            painter.fillPath(path, shadowColor)
        );
        painter.withTransform({ x, y, rotation, scale }, () =>
            painter.fillPath(path, palette.getColor(tone))
        );
    }
};
