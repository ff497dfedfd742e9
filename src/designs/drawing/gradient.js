import { Skia, TileMode } from "@shopify/react-native-skia";

import { clampUnit } from "./math";

// A gradient is a fill that the painter turns into a shader on first use. `positions` has
// one value in 0..1 per color; null spaces the colors evenly.

/** Native Skia draws black when a channel exceeds 1, so each is clamped. */
export const toSkiaColor = (color) =>
    Float32Array.of(
        clampUnit(color[0]),
        clampUnit(color[1]),
        clampUnit(color[2]),
        clampUnit(color[3])
    );

const toSkiaPoint = ([x, y]) => ({ x, y });

export const createLinearGradient = (start, end, colors, positions = null) => ({
    createShader: () =>
        Skia.Shader.MakeLinearGradient(
            toSkiaPoint(start),
            toSkiaPoint(end),
            colors.map(toSkiaColor),
            positions,
            TileMode.Clamp
        )
});

export const createRadialGradient = (center, radius, colors, positions = null) => ({
    createShader: () =>
        Skia.Shader.MakeRadialGradient(
            toSkiaPoint(center),
            radius,
            colors.map(toSkiaColor),
            positions,
            TileMode.Clamp
        )
});
