export const FRACTAL_PRESETS = {};
