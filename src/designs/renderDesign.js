import { Skia } from "@shopify/react-native-skia";

import { drawDesign } from "./drawDesign";

/** Returns `design` as an opaque SkImage of `outputSize` pixels; the caller disposes it. */
export const renderDesign = (design, outputSize) => {
    const { width, height } = outputSize;
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Could not allocate a ${width}x${height} surface`);

    try {
        drawDesign(surface.getCanvas(), design, { width, height });
        return surface.makeImageSnapshot();
    } finally {
        surface.dispose();
    }
};
