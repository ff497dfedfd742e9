import { drawDunes } from "./pattern/dunes";
import { drawHalftone } from "./pattern/halftone";

export const ORGANIC_PATTERN_TEMPLATES = {
    dunes: drawDunes,
    halftone: drawHalftone
};
