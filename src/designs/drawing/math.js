export const TAU = Math.PI * 2;

/** Interpolates linearly: `start` at `ratio` 0 and `end` at `ratio` 1. */
export const lerp = (start, end, ratio) => start + (end - start) * ratio;

export const clampUnit = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);

/** Eases from 0 at `start` to 1 at `end`; `start` may be greater than `end`. */
export const smoothstep = (start, end, value) => {
    const ratio = clampUnit((value - start) / (end - start));
    return ratio * ratio * (3 - 2 * ratio);
};

/** Returns a Gaussian that is 1 at `distance` 0 and 0.37 at `radius`. */
export const getFalloff = (distance, radius) => Math.exp(-((distance / radius) ** 2));

/** Returns `getValue(ratio, index)` for `count` even ratios from 0 to 1 inclusive. */
export const sampleRange = (count, getValue) => {
    const values = [];
    for (let index = 0; index < count; index++) {
        values.push(getValue(count > 1 ? index / (count - 1) : 0, index));
    }
    return values;
};

/** Returns `count` even ratios from 0 to 1 inclusive. */
export const getRatios = (count) => sampleRange(count, (ratio) => ratio);

/** Returns the point at `radius` from (x, y); `angle` is in radians, clockwise from +x. */
export const getPolarPoint = (x, y, radius, angle) => [
    x + Math.cos(angle) * radius,
    y + Math.sin(angle) * radius
];

export const lerpPoint = (start, end, ratio) => [
    lerp(start[0], end[0], ratio),
    lerp(start[1], end[1], ratio)
];

/** Bends `ratio` (clamped to 0..1) towards 0 for `bias` 0 and towards 1 for `bias` 1. */
export const applyBias = (ratio, bias) => clampUnit(ratio) ** lerp(2.2, 0.8, bias);

/** Rotates `point` around `center` by `angle` radians. */
export const rotatePoint = ([x, y], [centerX, centerY], angle) => {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    return [
        centerX + (x - centerX) * cosine - (y - centerY) * sine,
        centerY + (x - centerX) * sine + (y - centerY) * cosine
    ];
};
