export const SPIROGRAPH_TEMPLATES = {};
