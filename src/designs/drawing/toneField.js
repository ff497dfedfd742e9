import { createLinearGradient } from "./gradient";
import { clampUnit, getFalloff, sampleRange, smoothstep } from "./math";

// A tone is a position on the palette's ramp: 0 is the background and 1 the last color.
// A tone field is `getTone(x, y)`. Every field stays near 0 behind the clock.

/** Returns a focal point between the clock and the dock. */
export const pickFocus = ({ random, width, height }, spread = 0.22) => [
    width * (0.5 + random.getNumber(-spread, spread)),
    height * random.getNumber(0.57, 0.68)
];

/** Returns a field that rises towards one of the bottom corners. */
export const createSlopeField = ({ random, getNoise, width, height }) => {
    const tilt = random.getSign() * random.getNumber(0.15, 0.35);
    return (x, y) => {
        const offset = tilt * (x / width - 0.5) + 0.1 * getNoise(x / 900, y / 900);
        return clampUnit(y / height + offset - 0.04) ** 1.6;
    };
};

/** Returns a field that is 1 at `focus` and falls off over about `radius` units. */
export const createGlowField =
    ([focusX, focusY], radius) =>
    (x, y) =>
        getFalloff(Math.hypot(x - focusX, y - focusY), radius) ** 0.8;

/** Returns a field that peaks along a curved diagonal band. */
export const createBandField = ({ random, getNoise, width, height }) => {
    const slope = random.getSign() * random.getNumber(0.22, 0.36);
    const centerRatio = random.getNumber(0.62, 0.72);
    return (x, y) => {
        const offset = slope * (x / width - 0.5) + 0.07 * getNoise(x / 800, y / 1100);
        const distance = y / height - centerRatio + offset;
        const ambient = 0.2 * smoothstep(0, 1, y / height);
        return ambient + (1 - ambient) * getFalloff(distance, 0.2);
    };
};

/**
 * Returns `createFill(getColor)`, whose gradients share one tilted axis. `getColor` receives
 * a ratio from 0 at the top to 1 at the bottom.
 */
export const createSlopeGradients = ({ random, width, height }) => {
    const offsetX = random.getSign() * random.getNumber(0.08, 0.2) * height;
    return (getColor) =>
        createLinearGradient(
            [width / 2 - offsetX, height * 0.08],
            [width / 2 + offsetX, height * 0.96],
            sampleRange(12, (ratio) => getColor(ratio ** 1.5))
        );
};
