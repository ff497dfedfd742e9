import { mixColors } from "./color";

/** Scatters faint stars above y = `bottomY`, over a sky of `getSkyColor(x, y)`. */
export const drawStars = (scene, { starCount, bottomY, getSkyColor }) => {
    const { painter, palette, random, width } = scene;
    // On a light background, stars would look like dust on the screen.
    if (!palette.isDark) return;

    for (let index = 0; index < starCount; index++) {
        const x = random.getNumber(0, width);
        const y = random.getNumber(0, bottomY);
        const magnitude = random.getNumber() ** 3;
        const color = mixColors(
            getSkyColor(x, y),
            palette.getColor(1),
            0.3 + magnitude * 0.7
        );
        painter.fillCircle(x, y, 1.3 + magnitude * 2.2, color);
    }
};
