import { drawEpicycles } from "./spirograph/epicycles";
import { drawGuilloche } from "./spirograph/guilloche";
import { drawHarmonograph } from "./spirograph/harmonograph";
import { drawHypotrochoid } from "./spirograph/hypotrochoid";
import { drawStringArt } from "./spirograph/stringArt";

export const SPIROGRAPH_TEMPLATES = {
    epicycles: drawEpicycles,
    guilloche: drawGuilloche,
    harmonograph: drawHarmonograph,
    hypotrochoid: drawHypotrochoid,
    stringArt: drawStringArt
};
