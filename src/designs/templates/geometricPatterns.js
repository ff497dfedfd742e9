import { drawArches } from "./pattern/arches";
import { drawArgyle } from "./pattern/argyle";
import { drawAsanoha } from "./pattern/asanoha";
import { drawBasketWeave } from "./pattern/basketWeave";
import { drawBauhaus } from "./pattern/bauhaus";
import { drawBricks } from "./pattern/bricks";
import { drawCapsules } from "./pattern/capsules";
import { drawCheckerboard } from "./pattern/checkerboard";
import { drawChevrons } from "./pattern/chevrons";
import { drawCircuit } from "./pattern/circuit";
import { drawConfetti } from "./pattern/confetti";
import { drawCrosses } from "./pattern/crosses";
import { drawCubes } from "./pattern/cubes";
import { drawDots } from "./pattern/dots";
import { drawGingham } from "./pattern/gingham";
import { drawGreekKey } from "./pattern/greekKey";
import { drawHerringbone } from "./pattern/herringbone";
import { drawHexagons } from "./pattern/hexagons";
import { drawHoundstooth } from "./pattern/houndstooth";
import { drawLeaves } from "./pattern/leaves";
import { drawMaze } from "./pattern/maze";
import { drawMemphis } from "./pattern/memphis";
import { drawMoire } from "./pattern/moire";
import { drawMondrian } from "./pattern/mondrian";
import { drawOgee } from "./pattern/ogee";
import { drawOpArt } from "./pattern/opArt";
import { drawPenrose } from "./pattern/penrose";
import { drawQuatrefoil } from "./pattern/quatrefoil";
import { drawRings } from "./pattern/rings";
import { drawRipples } from "./pattern/ripples";
import { drawScallops } from "./pattern/scallops";
import { drawShippo } from "./pattern/shippo";
import { drawStarTiles } from "./pattern/starTiles";
import { drawStripes } from "./pattern/stripes";
import { drawSunburst } from "./pattern/sunburst";
import { drawTartan } from "./pattern/tartan";
import { drawTerrazzo } from "./pattern/terrazzo";
import { drawTriangles } from "./pattern/triangles";
import { drawTruchetArcs } from "./pattern/truchetArcs";
import { drawTruchetTriangles } from "./pattern/truchetTriangles";

export const GEOMETRIC_PATTERN_TEMPLATES = {
    dots: drawDots,
    rings: drawRings,
    ripples: drawRipples,
    scallops: drawScallops,
    stripes: drawStripes,
    chevrons: drawChevrons,
    herringbone: drawHerringbone,
    checkerboard: drawCheckerboard,
    gingham: drawGingham,
    tartan: drawTartan,
    argyle: drawArgyle,
    houndstooth: drawHoundstooth,
    basketWeave: drawBasketWeave,
    bricks: drawBricks,
    hexagons: drawHexagons,
    triangles: drawTriangles,
    cubes: drawCubes,
    truchetArcs: drawTruchetArcs,
    truchetTriangles: drawTruchetTriangles,
    maze: drawMaze,
    quatrefoil: drawQuatrefoil,
    ogee: drawOgee,
    asanoha: drawAsanoha,
    shippo: drawShippo,
    starTiles: drawStarTiles,
    greekKey: drawGreekKey,
    bauhaus: drawBauhaus,
    mondrian: drawMondrian,
    memphis: drawMemphis,
    arches: drawArches,
    terrazzo: drawTerrazzo,
    confetti: drawConfetti,
    sunburst: drawSunburst,
    moire: drawMoire,
    opArt: drawOpArt,
    crosses: drawCrosses,
    capsules: drawCapsules,
    penrose: drawPenrose,
    circuit: drawCircuit,
    leaves: drawLeaves
};
