import { mixColors, shadeColor } from "./color";
import { getPolarPoint } from "./points";

// All relief is lit from the upper left. Radians, clockwise from +x.
export const LIGHT_ANGLE = -2.1;
// The direction in which a lit shape darkens, roughly opposite to `LIGHT_ANGLE`.
const SHADING_ANGLE = 1;

/**
 * Returns `applyLight(color, light)`, where `light` runs from -1 (shadow) to 1 (highlight).
 * Both ends are tinted by the palette, because plain black and white turn colors gray.
 */
export const createLighting = (palette) => {
    const tint = shadeColor(palette.getTone(0.35), palette.isDark ? -0.5 : -0.3);
    const highlightColor = shadeColor(palette.getTone(1), 0.4);
    const getShadowColor = (color) => [
        color[0] * tint[0],
        color[1] * tint[1],
        color[2] * tint[2],
        1
    ];
    return (color, light) =>
        mixColors(
            color,
            light < 0 ? getShadowColor(color) : highlightColor,
            Math.abs(light)
        );
};

/** Returns the light in -1..1 on a face that slopes down towards `angle` radians. */
export const getFaceLight = (angle) => Math.cos(angle - LIGHT_ANGLE);

/**
 * Returns the lit and the shaded end of a gradient's axis, each `radius` from the origin of
 * a shape that is drawn rotated by `rotation` radians.
 */
export const getShadingAxis = (radius, rotation) =>
    [-radius, radius].map((distance) =>
        getPolarPoint(0, 0, distance, SHADING_ANGLE - rotation)
    );
