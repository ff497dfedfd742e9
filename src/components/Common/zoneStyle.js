const toPercent = (fraction) => `${fraction * 100}%`;

/** Returns the style that lays a view over `zone`, given in fractions of the parent. */
export const getZoneStyle = (zone) => ({
    position: "absolute",
    left: toPercent(zone.x),
    top: toPercent(zone.y),
    width: toPercent(zone.width),
    height: toPercent(zone.height),
    pointerEvents: "none"
});
