import { drawAurora } from "./mesh/aurora";
import { drawBlend } from "./mesh/blend";
import { drawLights } from "./mesh/lights";
import { drawLiquid } from "./mesh/liquid";
import { drawSilk } from "./mesh/silk";
import { drawSwirl } from "./mesh/swirl";

export const MESH_TEMPLATES = {
    aurora: drawAurora,
    blend: drawBlend,
    lights: drawLights,
    liquid: drawLiquid,
    silk: drawSilk,
    swirl: drawSwirl
};
