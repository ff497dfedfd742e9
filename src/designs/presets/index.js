import { CURVE_PRESETS } from "./curves";
import { FRACTAL_PRESETS } from "./fractals";
import { GEOMETRIC_PATTERN_PRESETS } from "./geometricPatterns";
import { GRADIENT_PRESETS } from "./gradients";
import { MESH_PRESETS } from "./meshes";
import { ORGANIC_PATTERN_PRESETS } from "./organicPatterns";
import { SPIROGRAPH_PRESETS } from "./spirographs";

/**
 * Rows of `[name, paletteName, size, weight, seed]` by family and template, best first.
 * A design's id derives from its name, so names are unique and do not change.
 */
export const PRESETS = {
    gradient: GRADIENT_PRESETS,
    mesh: MESH_PRESETS,
    pattern: { ...ORGANIC_PATTERN_PRESETS, ...GEOMETRIC_PATTERN_PRESETS },
    curve: CURVE_PRESETS,
    fractal: FRACTAL_PRESETS,
    spirograph: SPIROGRAPH_PRESETS
};
