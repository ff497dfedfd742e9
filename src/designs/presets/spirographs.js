export const SPIROGRAPH_PRESETS = {};
