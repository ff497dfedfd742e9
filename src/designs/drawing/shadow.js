import { withAlpha } from "./color";
import { lerpPoint } from "./points";

// [position between the edge and the shadow's end, relative opacity]. The first row lies
// under the shape that casts the shadow, which hides the mesh's aliased outline.
const SHADOW_PROFILE = [
    [-0.15, 1],
    [0.35, 0.36],
    [1, 0]
];

/**
 * Draws a soft shadow from `edgePoints` to the matching `endPoints`, before the shape that
 * casts it. Unlike a blur, it shades only the pixels in that strip.
 */
export const fillEdgeShadow = (painter, { edgePoints, endPoints, color, opacity }) =>
    painter.fillMesh(
        SHADOW_PROFILE.map(([position, relativeOpacity]) =>
            edgePoints.map((point, index) => {
                const [x, y] = lerpPoint(point, endPoints[index], position);
                return { x, y, color: withAlpha(color, opacity * relativeOpacity) };
            })
        )
    );
