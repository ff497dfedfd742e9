import { ImageFormat } from "@shopify/react-native-skia";
import { delay } from "es-toolkit";

import { renderDesign } from "@/designs/renderDesign";
import { runWithDisposal } from "@/rendering/skiaResources";

const IMAGE_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };
const JPEG_QUALITY = 92;
const TWO_FRAMES_MS = 34;

/** Returns `design` as "jpeg" or "png" bytes of `size` pixels. */
export const encodeDesign = (design, size, format) =>
    runWithDisposal((track) => {
        const image = track(renderDesign(design, size));
        const bytes = image.encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
        if (!bytes) throw new Error(`encodeToBytes failed for format ${format}`);
        return bytes;
    });

/**
 * Resolves to `{ design, size, bytes }`, a PNG of the screen's size. Rendering blocks the
 * JavaScript thread, so it starts after the caller's progress indicator has been drawn.
 */
export const renderDesignPng = (design) => async (dispatch, getState) => {
    await delay(TWO_FRAMES_MS);
    const size = getState().session.screenSize;
    return { design, size, bytes: encodeDesign(design, size, "png") };
};
