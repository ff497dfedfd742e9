export const CURVE_PRESETS = {};
