/** Drawn under transparent pixels. It has no hue, so grayscale leaves it unchanged. */
export const NEUTRAL_BACKGROUND = "#303030";
