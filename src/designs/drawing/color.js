import { clampUnit, lerp } from "./math";

// A color is [red, green, blue, alpha], each in 0..1.
const BLACK = [0, 0, 0, 1];
const WHITE = [1, 1, 1, 1];

/** Parses "#rrggbb". */
const parseHexColor = (hex) => [
    ...[1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255),
    1
];

const getLuma = (color) => 0.299 * color[0] + 0.587 * color[1] + 0.114 * color[2];

export const mixColors = (start, end, ratio) => [
    lerp(start[0], end[0], ratio),
    lerp(start[1], end[1], ratio),
    lerp(start[2], end[2], ratio),
    lerp(start[3], end[3], ratio)
];

/** Mixes towards white for `amount` in 0..1 and towards black for -1..0. */
export const shadeColor = (color, amount) =>
    mixColors(color, amount < 0 ? BLACK : WHITE, Math.abs(amount));

export const withAlpha = (color, alpha) => [color[0], color[1], color[2], alpha];

const interpolateSpline = (before, start, end, after, ratio) => {
    const linear = end - before;
    const quadratic = 2 * before - 5 * start + 4 * end - after;
    const cubic = 3 * (start - end) + after - before;
    return clampUnit(
        start + 0.5 * ratio * (linear + ratio * (quadratic + ratio * cubic))
    );
};

/**
 * Returns a function from a position in 0..1 (clamped) to an opaque color. It follows a
 * Catmull-Rom spline, because linear segments show a Mach band at every stop.
 */
const createRamp = (colors) => {
    const lastIndex = colors.length - 1;

    return (position) => {
        const scaledPosition = clampUnit(position) * lastIndex;
        const index = Math.floor(scaledPosition);
        const ratio = scaledPosition - index;
        const before = colors[Math.max(index - 1, 0)];
        const start = colors[index];
        const end = colors[Math.min(index + 1, lastIndex)];
        const after = colors[Math.min(index + 2, lastIndex)];
        return [
            interpolateSpline(before[0], start[0], end[0], after[0], ratio),
            interpolateSpline(before[1], start[1], end[1], after[1], ratio),
            interpolateSpline(before[2], start[2], end[2], after[2], ratio),
            1
        ];
    };
};

/**
 * Assigns roles to 2 to 5 hex colors, of which the first is the background. A single
 * accent gains a muted tone, so `accents` always has at least two entries.
 */
export const createPalette = (hexColors) => {
    const colors = hexColors.map(parseHexColor);
    const [background, ...rest] = colors;
    const accents =
        rest.length > 1 ? rest : [mixColors(background, rest[0], 0.5), rest[0]];

    return {
        colors,
        background,
        accents,
        isDark: getLuma(background) < 0.5,
        /** From the background at 0 to the last color at 1. */
        getColor: createRamp(colors),
        /** Through the accents only. */
        getAccent: createRamp(accents),
        /** From the darkest color at 0 to the lightest at 1. */
        getTone: createRamp([...colors].sort((a, b) => getLuma(a) - getLuma(b)))
    };
};
