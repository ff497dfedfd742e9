export const CURVE_TEMPLATES = {};
