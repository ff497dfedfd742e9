export const FRACTAL_TEMPLATES = {};
