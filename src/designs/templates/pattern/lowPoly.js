import { Delaunay } from "d3-delaunay";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { shadeColor } from "../../drawing/color";
import { createHexGrid } from "../../drawing/grid";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { lerpPoint } from "../../drawing/points";

/** Returns the slope of the plane through three [x, y, z] points, towards the upper left. */
const getFacetSlope = ([a, b, c]) => {
    const [ux, uy, uz] = [b[0] - a[0], b[1] - a[1], b[2] - a[2]];
    const [vx, vy, vz] = [c[0] - a[0], c[1] - a[1], c[2] - a[2]];
    return Math.tanh((uz * vy - uy * vz + ux * vz - uz * vx) / (ux * vy - uy * vx));
};

/** A faceted surface lit from one side. Size: facet size. Weight: relief. */
export const drawLowPoly = (scene) => {
    const { painter, palette, random, getNoise, width, height, size, weight } = scene;
    const spacing = lerp(95, 280, size);
    const relief = lerp(0.04, 0.2, weight);
    const tilt = random.getSign() * 0.22;

    const bounds = { width: width + spacing * 2, height: height + spacing * 2 };
    const vertices = createHexGrid(bounds, spacing).map(({ x, y }) => [
        x + spacing * random.getNumber(-1.36, -0.64),
        y + spacing * random.getNumber(-1.36, -0.64),
        spacing * random.getNumber(0, 0.8)
    ]);
    const { triangles } = Delaunay.from(vertices);

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(lerp(0.04, 0.88, ratio)));
    for (let index = 0; index < triangles.length; index += 3) {
        const corners = [0, 1, 2].map((offset) => vertices[triangles[index + offset]]);
        const center = lerpPoint(
            lerpPoint(corners[0], corners[1], 0.5),
            corners[2],
            1 / 3
        );
        const [x, y] = center;
        const depth =
            y / height + tilt * (x / width - 0.5) + 0.12 * getNoise(x / 1200, y / 1200);
        const light = relief * getFacetSlope(corners);
        const color = palette.getColor(
            lerp(0.04, 0.88, depth) + light * lerp(0.25, 0.8, depth)
        );
        // The overlap and the backdrop hide the seams that antialiasing leaves.
        const outline = corners.map((corner) =>
            lerpPoint(center, corner, 1 + 3 / spacing)
        );
        painter.fillPath(
            createPolygon(outline),
            shadeColor(color, light * (palette.isDark ? 0.3 : -0.2))
        );
    }
};
