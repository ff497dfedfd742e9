import { mixColors, shadeColor } from "./color";

// All relief is lit from the upper left. Radians, clockwise from +x.
const LIGHT_ANGLE = -2.1;

/**
 * Returns `applyLight(color, light)`, where `light` runs from -1 (shadow) to 1 (highlight).
 * Both ends are tinted by the palette, because plain black and white turn colors gray.
 */
export const createLighting = (palette) => {
    const shadowColor = shadeColor(palette.getTone(0), palette.isDark ? -0.6 : -0.1);
    const highlightColor = shadeColor(palette.getTone(1), 0.4);
    return (color, light) =>
        mixColors(color, light < 0 ? shadowColor : highlightColor, Math.abs(light));
};

/** Returns the light in -1..1 on a face that slopes down towards `angle` radians. */
export const getFaceLight = (angle) => Math.cos(angle - LIGHT_ANGLE);
