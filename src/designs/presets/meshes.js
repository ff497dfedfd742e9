export const MESH_PRESETS = {};
