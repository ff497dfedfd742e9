import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { mersenne } from "pure-rand/generator/mersenne";
import { createNoise2D } from "simplex-noise";

import { lerp } from "./math";

/** Returns a random source whose sequence depends only on the integer `seed`. */
export const createRandom = (seed) => {
    // The xorshift generators start with similar values for similar seeds.
    const generator = mersenne(seed);
    const getNumber = (min = 0, max = 1) => lerp(min, max, uniformFloat32(generator));

    return {
        /** In [min, max), by default [0, 1). */
        getNumber,
        /** In min..max inclusive. */
        getInteger: (min, max) => Math.floor(getNumber(min, max + 1)),
        getBoolean: (probability = 0.5) => getNumber() < probability,
        getSign: () => (getNumber() < 0.5 ? -1 : 1),
        pickItem: (items) => items[Math.floor(getNumber(0, items.length))]
    };
};

/** Returns `getNoise(x, y, octaveCount)`: simplex noise in -1..1, with features of size 1. */
export const createNoise = (random) => {
    const getSimplex = createNoise2D(random.getNumber);
    // Simplex noise is 0 at the origin for every seed.
    const offset = random.getNumber(10, 100);

    return (x, y, octaveCount = 1) => {
        let sum = 0;
        let amplitudeSum = 0;
        for (let octave = 0; octave < octaveCount; octave++) {
            const frequency = 1 << octave;
            sum += getSimplex(x * frequency + offset, y * frequency - offset) / frequency;
            amplitudeSum += 1 / frequency;
        }
        return sum / amplitudeSum;
    };
};
