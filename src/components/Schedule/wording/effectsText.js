/** Returns the effects that a ScreenConfig has switched on, as one line. */
export const describeEffects = (config) => {
    const darkenName = config.clockShadeOnly ? "Shade behind clock" : "Darken";
    const parts = [
        config.defaultFit === "blurFit" && "Whole picture",
        config.darken > 0 && `${darkenName} ${config.darken}%`,
        config.blur > 0 && `Blur ${config.blur}`,
        config.grayscale && "Grayscale",
        config.crossfade && "Crossfade"
    ].filter(Boolean);
    return parts.join(" · ") || "None";
};
