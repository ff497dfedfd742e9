export const MESH_TEMPLATES = {};
