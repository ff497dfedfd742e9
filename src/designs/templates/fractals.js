import { drawApollonian } from "./fractal/apollonian";
import { drawDragon } from "./fractal/dragon";
import { drawFern } from "./fractal/fern";
import { drawJulia } from "./fractal/julia";
import { drawKoch } from "./fractal/koch";
import { drawNautilus } from "./fractal/nautilus";
import { drawPyramid } from "./fractal/pyramid";
import { drawTSquare } from "./fractal/tSquare";
import { drawTree } from "./fractal/tree";

export const FRACTAL_TEMPLATES = {
    apollonian: drawApollonian,
    dragon: drawDragon,
    fern: drawFern,
    julia: drawJulia,
    koch: drawKoch,
    nautilus: drawNautilus,
    pyramid: drawPyramid,
    tSquare: drawTSquare,
    tree: drawTree
};
