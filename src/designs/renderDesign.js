import { renderImage } from "@/rendering/skiaResources";

import { drawDesign } from "./drawDesign";

/** Returns `design` as an opaque SkImage of `outputSize` pixels; the caller disposes it. */
export const renderDesign = (design, outputSize) =>
    renderImage(outputSize, (canvas) => drawDesign(canvas, design, outputSize));
