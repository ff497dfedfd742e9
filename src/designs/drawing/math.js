export const TAU = Math.PI * 2;
export const QUARTER_TURN = Math.PI / 2;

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

/** Returns `getValue(ratio, index)` for `sampleCount` even ratios from 0 to 1 inclusive. */
export const sampleRange = (sampleCount, getValue) => {
    const values = [];
    for (let index = 0; index < sampleCount; index++) {
        values.push(getValue(sampleCount > 1 ? index / (sampleCount - 1) : 0, index));
    }
    return values;
};

/** Returns `sampleCount` even ratios from 0 to 1 inclusive. */
export const getRatios = (sampleCount) => sampleRange(sampleCount, (ratio) => ratio);

/** Bends `ratio` (clamped to 0..1) towards 0 for `bias` 0 and towards 1 for `bias` 1. */
export const applyBias = (ratio, bias) => clampUnit(ratio) ** lerp(2.2, 0.8, bias);
