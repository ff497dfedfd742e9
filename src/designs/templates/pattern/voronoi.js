import { Delaunay } from "d3-delaunay";

import { shadeColor } from "../../drawing/color";
import { TAU, getFalloff, lerp } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import {
    getMeanPoint,
    getPolarPoint,
    lerpPoint,
    offsetPoints
} from "../../drawing/points";

const MARGIN = 200;

/** Returns jittered rings of points around `center`, ever farther apart. */
const createSites = (random, { center, cellSize, maxRadius }) => {
    const sites = [];
    let radius = cellSize * 0.6;
    while (radius < maxRadius) {
        const spacing = cellSize * (1 + radius / 900);
        const siteCount = Math.round((TAU * radius) / spacing);
        for (let index = 0; index < siteCount; index++) {
            const angle = ((index + random.getNumber(0, 0.7)) / siteCount) * TAU;
            const distance = radius + spacing * random.getNumber(-0.36, 0.36);
            sites.push(getPolarPoint(...center, distance, angle));
        }
        radius += spacing;
    }
    return sites;
};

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

    const sites = createSites(random, {
        center: light,
        cellSize,
        maxRadius: Math.hypot(width, height)
    });
    const diagram = Delaunay.from(sites).voronoi([
        -MARGIN,
        -MARGIN,
        width + MARGIN,
        height + MARGIN
    ]);
    for (const polygon of diagram.cellPolygons()) {
        const corners = polygon.slice(1);
        const center = getMeanPoint(corners);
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
