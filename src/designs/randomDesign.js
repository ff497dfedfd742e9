import { clamp, round } from "es-toolkit";

import { DESIGN_CATALOG } from "./catalog";
import { PALETTES } from "./palettes";

const MAX_SEED = 2 ** 31;
const MAX_SLIDER_OFFSET = 0.15;

/** Returns a seed for a new variation; `getRandomNumber()` is in [0, 1). */
export const createSeed = (getRandomNumber) => Math.floor(getRandomNumber() * MAX_SEED);

/**
 * Returns a new design with the given `id`. It varies a catalog design, so that the sliders
 * and the palette's tone are ones that suit the template.
 */
export const createRandomDesign = ({ id, getRandomNumber }) => {
    const pickItem = (items) => items[Math.floor(getRandomNumber() * items.length)];
    const varySlider = (value) =>
        round(clamp(value + (getRandomNumber() * 2 - 1) * MAX_SLIDER_OFFSET, 0, 1), 2);

    const { family, template, colors, size, weight } = pickItem(DESIGN_CATALOG);
    const { tone } = PALETTES.find((palette) => palette.colors === colors);
    const palette = pickItem(PALETTES.filter((candidate) => candidate.tone === tone));

    return {
        id,
        name: `${palette.name} ${family}`,
        family,
        template,
        colors: palette.colors,
        size: varySlider(size),
        weight: varySlider(weight),
        seed: createSeed(getRandomNumber)
    };
};
