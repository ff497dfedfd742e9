export const GRADIENT_PRESETS = {};
