import { mixColors, withAlpha } from "../../drawing/color";
import { createRadialGradient } from "../../drawing/gradient";
import { createHexGrid } from "../../drawing/grid";
import { TAU, getFalloff, lerp } from "../../drawing/math";
import { createPolyline } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { drawStars } from "../../drawing/stars";

/** Returns a chain of stars that curls around (x, y), so that its lines rarely cross. */
const createFigure = (random, { x, y, radius }) => {
    const startAngle = random.getNumber(0, TAU);
    return Array.from({ length: random.getInteger(5, 7) }, (_, index) =>
        getPolarPoint(
            x,
            y,
            radius * random.getNumber(0.3, 1.05),
            startAngle + (index + random.getNumber(0, 0.5)) * 0.8
        )
    );
};

/** A star chart over the Milky Way. Size: figure size. Weight: line and star width. */
export const drawConstellations = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const spacing = lerp(360, 680, size);
    const slope = random.getSign() * random.getNumber(0.8, 1.3);
    const starColor = palette.getColor(1);

    const getSkyColor = (x, y) => {
        const band = getFalloff(
            y - height * 0.7 - slope * (x - width / 2),
            height * 0.26
        );
        return palette.getColor(
            (0.1 * y) / height + band * (0.27 + 0.13 * getNoise(x / 700, y / 700, 2))
        );
    };
    painter.fillColorField(getSkyColor, 70);
    drawStars(scene, { starCount: 200, bottomY: height });

    for (const { x, y } of createHexGrid(scene, spacing)) {
        if (y < height * 0.36) continue;

        const stars = createFigure(random, {
            x: x + spacing * 0.2,
            y,
            radius: spacing * 0.44
        });
        const line = createPolyline([...stars, stars[random.getInteger(1, 2)]]);
        painter.strokePath(
            line,
            mixColors(getSkyColor(x, y), starColor, 0.45),
            lerp(1.5, 5, weight)
        );
        for (const star of stars) {
            const radius = lerp(4, 10, weight) * random.getNumber(0.6, 1.3);
            const haloColors = [0.55, 0.12, 0].map((alpha) =>
                withAlpha(palette.getColor(0.8), alpha)
            );
            painter.fillCircle(
                ...star,
                radius * 5,
                createRadialGradient(star, radius * 5, haloColors)
            );
            painter.fillCircle(...star, radius, starColor);
        }
    }
};
