import { mixColors, withAlpha } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createGrid, createHexGrid } from "../../drawing/grid";
import { createLighting, getShadingAxis } from "../../drawing/lighting";
import { TAU, lerp, sampleRange, smoothstep } from "../../drawing/math";
import {
    closePath,
    createArc,
    createPolygon,
    createPolyline,
    createSpline
} from "../../drawing/path";
import { isNearCanvas } from "../../drawing/points";
import { getPolygonPoints } from "../../drawing/polygons";
import { createCircle } from "../../drawing/shapes";

const createWave = (createCurve, amplitude) =>
    createCurve(
        sampleRange(7, (ratio, index) => [
            lerp(-1.1, 1.1, ratio),
            index % 2 ? amplitude : -amplitude
        ])
    );

// Paths within about the unit circle.
const MOTIFS = [
    { path: createWave(createSpline, 0.36), isStroke: true },
    { path: createPolygon(getPolygonPoints(0, 0, 0.9, 3)) },
    { path: createCircle(0, 0, 0.58), isStroke: true },
    { path: closePath(createArc(0, -0.3, 0.85, 0, Math.PI)) },
    { path: createWave(createPolyline, 0.2), isStroke: true },
    { path: createCircle(0, 0, 0.66) },
    { path: createArc(0, -0.3, 0.75, 0, Math.PI), isStroke: true },
    {
        path: [-0.45, 0, 0.45].flatMap((y) =>
            createPolyline([
                [y - 0.5, y],
                [y + 0.5, y]
            ])
        ),
        isStroke: true
    }
];

/** Floating squiggles and solids over dotted discs. Size: shape size. Weight: line width. */
export const drawMemphis = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const spacing = lerp(190, 400, size);
    const side = random.getSign();
    const applyLight = createLighting(palette);
    const discColor = mixColors(
        palette.background,
        palette.accents[0],
        palette.isDark ? 0.45 : 0.32
    );
    const shadowColor = withAlpha(
        applyLight(palette.background, -1),
        palette.isDark ? 0.6 : 0.22
    );

    for (const [offset, ratio, radius] of [
        [side, 0.56, 400],
        [-side, 0.9, 480]
    ]) {
        const [x, y] = [width * (0.5 + offset * 0.32), height * ratio];
        painter.fillCircle(x, y, radius, discColor);
        const dotColor = mixColors(discColor, palette.getColor(1), 0.4);
        for (const dot of createGrid({ width: 240, height: 240 }, { cellWidth: 44 })) {
            painter.fillCircle(
                x - offset * radius + dot.x - 120,
                y + dot.y - 300,
                6,
                dotColor
            );
        }
    }

    createHexGrid(scene, spacing).forEach((cell) => {
        const x = cell.x + spacing * random.getNumber(-0.1, 0.1);
        const y = cell.y + spacing * random.getNumber(-0.1, 0.1);
        if (!isNearCanvas(scene, x, y, spacing / 2)) return;

        const presence = smoothstep(0.22, 0.48, y / height);
        const scale = spacing * lerp(0.12, random.getNumber(0.36, 0.52), presence);
        const rotation = random.getNumber(0, TAU);
        const { path, isStroke } = MOTIFS[(cell.column + cell.row * 3) % MOTIFS.length];
        const color = mixColors(
            palette.background,
            palette.accents[(cell.column + cell.row * 2) % palette.accents.length],
            lerp(0.18, 1, presence)
        );
        const axis = getShadingAxis(1, rotation);
        const drawMotif = (offset, fill) =>
            painter.withTransform(
                { x: x + offset * 0.6, y: y + offset, rotation, scale },
                () =>
                    isStroke
                        ? painter.strokePath(path, fill, lerp(0.1, 0.3, weight))
                        : painter.fillPath(path, fill)
            );

        if (presence > 0.3) drawMotif(scale * 0.15, shadowColor);
        drawMotif(
            0,
            createLinearGradient(
                ...axis,
                [0.3, -0.1].map((light) => applyLight(color, light * presence))
            )
        );
    });
};
