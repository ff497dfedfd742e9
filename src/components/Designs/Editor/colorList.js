import { colorKit } from "reanimated-color-picker";

export const MIN_COLOR_COUNT = 2;
export const MAX_COLOR_COUNT = 5;

const COLOR_CODE = /^#?([\da-f]{3}|[\da-f]{6})$/i;
const NEW_COLOR_HUE_STEP = 40;

/** Returns "#rrggbb" for a code of 3 or 6 digits with an optional "#", otherwise null. */
export const parseColorCode = (text) => {
    const digits = text.trim().match(COLOR_CODE)?.[1];
    if (!digits) return null;
    const fullDigits = digits.length === 3 ? digits.replace(/./g, "$&$&") : digits;
    return `#${fullDigits.toLowerCase()}`;
};

/** Returns `colors` plus a mid tone whose hue neighbours that of the last colour. */
export const appendColor = (colors) => {
    const hue = (colorKit.getHue(colors.at(-1)) + NEW_COLOR_HUE_STEP) % 360;
    return [...colors, colorKit.HEX({ h: hue, s: 70, l: 62 })];
};

export const replaceColor = (colors, colorIndex, newColor) =>
    colors.map((color, index) => (index === colorIndex ? newColor : color));

export const removeColor = (colors, colorIndex) =>
    colors.filter((color, index) => index !== colorIndex);

export const getColorLabel = (colorIndex) =>
    colorIndex === 0 ? "Background colour" : `Colour ${colorIndex + 1}`;
