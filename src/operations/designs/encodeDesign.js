import { delay } from "es-toolkit";

import { renderDesign } from "@/designs/renderDesign";
import { encodeImage } from "@/rendering/encodeImage";
import { runWithDisposal } from "@/rendering/skiaResources";

const TWO_FRAMES_MS = 34;

/** Returns `design` as "jpeg" or "png" bytes of `size` pixels. */
export const encodeDesign = (design, size, format) =>
    runWithDisposal((track) => encodeImage(track(renderDesign(design, size)), format));

/**
 * Resolves to `{ design, size, bytes }`, a PNG of the screen's size. Rendering blocks the
 * JavaScript thread, so it starts after the caller's progress indicator has been drawn.
 */
export const renderDesignPng = (design) => async (dispatch, getState) => {
    await delay(TWO_FRAMES_MS);
    const size = getState().session.screenSize;
    return { design, size, bytes: encodeDesign(design, size, "png") };
};
