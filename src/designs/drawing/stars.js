import { withAlpha } from "./color";

/** Scatters `starCount` faint stars above y = `bottomY`. */
export const drawStars = (
    { painter, palette, random, width },
    { starCount, bottomY }
) => {
    // On a light background, stars would look like dust on the screen.
    if (!palette.isDark) return;

    const color = palette.getTone(1);
    for (let index = 0; index < starCount; index++) {
        const x = random.getNumber(0, width);
        const y = random.getNumber(0, bottomY);
        const magnitude = random.getNumber() ** 3;
        painter.fillCircle(
            x,
            y,
            1.3 + magnitude * 2.2,
            withAlpha(color, 0.3 + magnitude * 0.7)
        );
    }
};
