import { createPolyline, createSpline } from "./path";
import { isNearCanvas, lerpPoint } from "./points";

const CORNERS_PER_SECTION = 8;
const CULLING_MARGIN = 160;

/**
 * Splits the line through `points` into short sections `{ path, progress }` that can
 * each take a solid color, and drops those outside `bounds`. `progress` is in 0..1.
 */
export const splitCurve = (bounds, points, { isRounded = true } = {}) => {
    const isVisible = ([x, y]) => isNearCanvas(bounds, x, y, CULLING_MARGIN);

    const sections = [];
    for (let index = 1; index < points.length - 1; index += CORNERS_PER_SECTION) {
        const endIndex = Math.min(index + CORNERS_PER_SECTION, points.length - 1);
        const corners = points.slice(index, endIndex);
        if (!corners.some(isVisible)) continue;

        const sectionPoints = [
            lerpPoint(points[index - 1], points[index], 0.5),
            ...corners,
            lerpPoint(points[endIndex - 1], points[endIndex], 0.5)
        ];

        const path = (isRounded ? createSpline : createPolyline)(sectionPoints);
        sections.push({ path, progress: index / points.length });
    }
    return sections;
};
