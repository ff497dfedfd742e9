import { CURVE_TEMPLATES } from "./curves";
import { FRACTAL_TEMPLATES } from "./fractals";
import { GEOMETRIC_PATTERN_TEMPLATES } from "./geometricPatterns";
import { GRADIENT_TEMPLATES } from "./gradients";
import { MESH_TEMPLATES } from "./meshes";
import { ORGANIC_PATTERN_TEMPLATES } from "./organicPatterns";
import { SPIROGRAPH_TEMPLATES } from "./spirographs";

/** Draw functions by family and template name. Stored designs refer to both keys. */
export const TEMPLATES = {
    gradient: GRADIENT_TEMPLATES,
    mesh: MESH_TEMPLATES,
    pattern: { ...ORGANIC_PATTERN_TEMPLATES, ...GEOMETRIC_PATTERN_TEMPLATES },
    curve: CURVE_TEMPLATES,
    fractal: FRACTAL_TEMPLATES,
    spirograph: SPIROGRAPH_TEMPLATES
};
