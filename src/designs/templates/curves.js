import { drawAdaptiveHilbert } from "./curve/adaptiveHilbert";
import { drawGosper } from "./curve/gosper";
import { drawHilbert } from "./curve/hilbert";
import { drawMoore } from "./curve/moore";
import { drawPeano } from "./curve/peano";
import { drawSierpinski } from "./curve/sierpinski";
import { drawTerdragon } from "./curve/terdragon";

export const CURVE_TEMPLATES = {
    adaptiveHilbert: drawAdaptiveHilbert,
    gosper: drawGosper,
    hilbert: drawHilbert,
    moore: drawMoore,
    peano: drawPeano,
    sierpinski: drawSierpinski,
    terdragon: drawTerdragon
};
