import { mixColors } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createGrid } from "../../drawing/grid";
import { createLighting, getShadingAxis } from "../../drawing/lighting";
import { QUARTER_TURN, lerp } from "../../drawing/math";
import {
    closePath,
    createArc,
    createPolygon,
    createPolyline,
    joinPaths
} from "../../drawing/path";
import { isNearCanvas } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { createCircle } from "../../drawing/shapes";

const createSector = (x, y, radius, startAngle, endAngle) =>
    closePath(
        joinPaths(createPolyline([[x, y]]), createArc(x, y, radius, startAngle, endAngle))
    );

// Each motif returns a main and a detail path within the square from -1 to 1.
const MOTIFS = [
    (detail) => [
        createSector(-1, -1, 2, 0, QUARTER_TURN),
        createSector(-1, -1, detail * 2, 0, QUARTER_TURN)
    ],
    () => [createSector(-1, -1, 2, 0, QUARTER_TURN), []],
    (detail) => [createCircle(0, 0, 1), createCircle(0, 0, detail)],
    () => [createSector(0, -1, 1, 0, Math.PI), createSector(0, 0, 1, 0, Math.PI)],
    (detail) => [
        closePath(
            joinPaths(
                createArc(-1, -1, 2, 0, QUARTER_TURN),
                createArc(1, 1, 2, Math.PI, QUARTER_TURN * 3)
            )
        ),
        createCircle(0, 0, detail * 0.65)
    ],
    (detail) => [
        [-1, -1 / 3, 1 / 3].flatMap((top) =>
            createPolygon(getRectPoints(-1, top, 2, detail * 0.7))
        ),
        []
    ],
    (detail) => [
        createPolygon([
            [-1, -1],
            [1, -1],
            [-1, 1]
        ]),
        createCircle(0.42, 0.42, detail * 0.75)
    ]
];

/** Tiles of circles and quadrants. Size: tile size. Weight: size of the details. */
export const drawBauhaus = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const cellWidth = lerp(165, 400, size);
    const applyLight = createLighting(palette);
    const slope = random.getSign() * random.getNumber(0.35, 0.6);
    const motifs = MOTIFS.map((createMotif) => createMotif(lerp(0.25, 0.7, weight)));
    const pickOtherColor = (...usedColors) =>
        random.pickItem(
            [palette.background, ...palette.accents].filter(
                (color) => !usedColors.includes(color)
            )
        );

    for (const { x, y } of createGrid(scene, { cellWidth })) {
        if (!isNearCanvas(scene, x, y, cellWidth / 2)) continue;
        // Tiles turn vivid below a stepped diagonal, along which only their motifs are filled.
        const depth = y - height * 0.42 + slope * (x - width / 2);
        const isVivid = depth > 0;
        const isFilled = depth > cellWidth && random.getBoolean(0.8);
        const tileColor = isFilled ? pickOtherColor() : palette.background;
        const mainColor = pickOtherColor(tileColor);
        const colors = [tileColor, mainColor, pickOtherColor(tileColor, mainColor)].map(
            (color) => (isVivid ? color : mixColors(palette.background, color, 0.07))
        );
        const [mainPath, detailPath] = random.pickItem(motifs);
        const rotation = random.getInteger(0, 3) * QUARTER_TURN;
        const axis = getShadingAxis(1.2, rotation);
        const shading = [0.1, -0.14].map((light) => applyLight(colors[1], light));

        painter.withTransform({ x, y, rotation, scale: cellWidth / 2 + 0.5 }, () => {
            if (isFilled) painter.fillRect(-1, -1, 2, 2, colors[0]);
            painter.fillPath(
                mainPath,
                isVivid ? createLinearGradient(...axis, shading) : colors[1]
            );
            painter.fillPath(detailPath, colors[2]);
        });
    }
};
