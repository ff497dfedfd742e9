/**
 * Drawn under transparent pixels. A mid grey shows both black and white artwork, keeps a
 * white clock readable, and is unchanged by grayscale.
 */
export const NEUTRAL_BACKGROUND = "#6b6b6b";
