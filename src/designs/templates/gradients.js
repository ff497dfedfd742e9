export const GRADIENT_TEMPLATES = {};
