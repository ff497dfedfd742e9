import { renderDesign } from "@/designs/renderDesign";

import { decodeBitmap, getMeanDifference, readBitmap } from "./pixels";

/** Returns 0 when the encoded `bytes` hold exactly the pixels of `design`. */
export const getDesignDifference = (bytes, design) => {
    const bitmap = decodeBitmap(bytes);
    return getMeanDifference(bitmap, readBitmap(renderDesign(design, bitmap)));
};
