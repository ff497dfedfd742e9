// Rectangles in fractions of the screen's width and height.
export const CLOCK_ZONE = { x: 0.07, y: 0.08, width: 0.86, height: 0.21 };
export const DOCK_ZONE = { x: 0.04, y: 0.865, width: 0.92, height: 0.105 };

/** Converts a zone to the units of `size`. */
export const getZoneRect = (zone, size) => ({
    x: zone.x * size.width,
    y: zone.y * size.height,
    width: zone.width * size.width,
    height: zone.height * size.height
});
