import { drawConic } from "./gradient/conic";
import { drawEclipse } from "./gradient/eclipse";
import { drawFluted } from "./gradient/fluted";
import { drawFolds } from "./gradient/folds";
import { drawGlow } from "./gradient/glow";
import { drawHorizon } from "./gradient/horizon";
import { drawLinear } from "./gradient/linear";
import { drawOrb } from "./gradient/orb";

export const GRADIENT_TEMPLATES = {
    conic: drawConic,
    eclipse: drawEclipse,
    fluted: drawFluted,
    folds: drawFolds,
    glow: drawGlow,
    horizon: drawHorizon,
    linear: drawLinear,
    orb: drawOrb
};
