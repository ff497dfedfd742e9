import { Delaunay } from "d3-delaunay";

import { shadeColor } from "../../drawing/color";
import { offsetPoints } from "../../drawing/layers";
import { getFalloff, lerp, lerpPoint } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";

const MARGIN = 200;

const getCenter = (points) =>
    [0, 1].map(
        (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length
    );

/** Pebbles that shrink towards a light. Size: cell size. Weight: gap between cells. */
export const drawVoronoi = ({
    painter,
    palette,
    random,
    width,
    height,
    size,
    weight
}) => {
    const light = [
        width * random.getNumber(0.2, 0.8),
        height * random.getNumber(0.72, 0.86)
    ];
    const cellSize = lerp(60, 150, size);
    const gap = cellSize * lerp(0.03, 0.2, weight);

    const sites = [];
    for (let radius = cellSize * 0.6; radius < Math.hypot(width, height);) {
        const spacing = cellSize * (1 + radius / 900);
        const siteCount = Math.round((Math.PI * 2 * radius) / spacing);
        for (let index = 0; index < siteCount; index++) {
            const angle = ((index + random.getNumber(0, 0.7)) / siteCount) * Math.PI * 2;
            const distance = radius + spacing * random.getNumber(-0.36, 0.36);
            sites.push([
                light[0] + Math.cos(angle) * distance,
                light[1] + Math.sin(angle) * distance
            ]);
        }
        radius += spacing;
    }

    const diagram = Delaunay.from(sites).voronoi([
        -MARGIN,
        -MARGIN,
        width + MARGIN,
        height + MARGIN
    ]);
    for (const polygon of diagram.cellPolygons()) {
        const corners = polygon.slice(1);
        const center = getCenter(corners);
        const pebble = corners.map((corner) => {
            const distance = Math.hypot(corner[0] - center[0], corner[1] - center[1]);
            return lerpPoint(corner, center, Math.min(gap / distance, 1));
        });
        const glow = getFalloff(
            Math.hypot(center[0] - light[0], center[1] - light[1]),
            height * 0.4
        );
        const color = palette.getColor(
            lerp(0.1, 0.88, glow) * random.getNumber(0.82, 1.15)
        );
        const face = pebble.map((corner) => lerpPoint(corner, center, 0.07));
        painter.fillPath(
            createRoundedPolygon(pebble, 0.7),
            shadeColor(color, palette.isDark ? -0.28 : -0.1)
        );
        painter.fillPath(
            createRoundedPolygon(offsetPoints(face, -1, -cellSize * 0.035), 0.7),
            color
        );
    }
};
