import { drawBokeh } from "./pattern/bokeh";
import { drawCirclePacking } from "./pattern/circlePacking";
import { drawConstellations } from "./pattern/constellations";
import { drawDunes } from "./pattern/dunes";
import { drawFlowField } from "./pattern/flowField";
import { drawHalftone } from "./pattern/halftone";
import { drawLowPoly } from "./pattern/lowPoly";
import { drawMarble } from "./pattern/marble";
import { drawPaperCut } from "./pattern/paperCut";
import { drawPhyllotaxis } from "./pattern/phyllotaxis";
import { drawRibbons } from "./pattern/ribbons";
import { drawRidgelines } from "./pattern/ridgelines";
import { drawTopography } from "./pattern/topography";
import { drawVoronoi } from "./pattern/voronoi";
import { drawWaves } from "./pattern/waves";
import { drawWoodGrain } from "./pattern/woodGrain";

export const ORGANIC_PATTERN_TEMPLATES = {
    bokeh: drawBokeh,
    circlePacking: drawCirclePacking,
    constellations: drawConstellations,
    dunes: drawDunes,
    flowField: drawFlowField,
    halftone: drawHalftone,
    lowPoly: drawLowPoly,
    marble: drawMarble,
    paperCut: drawPaperCut,
    phyllotaxis: drawPhyllotaxis,
    ribbons: drawRibbons,
    ridgelines: drawRidgelines,
    topography: drawTopography,
    voronoi: drawVoronoi,
    waves: drawWaves,
    woodGrain: drawWoodGrain
};
