import { fillGlowBackdrop } from "../../drawing/backdrop";
import { shadeColor } from "../../drawing/color";
import { lerp } from "../../drawing/math";
import { createPolygon } from "../../drawing/path";
import { getPolygonPoints } from "../../drawing/polygons";

const LEVEL_COUNT = 5;

/** Gems with smaller gems on their corners. Size: radius. Weight: scale between levels. */
export const drawTSquare = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const center = { x: width / 2, y: height * random.getNumber(0.58, 0.62) };
    const elongation = random.getNumber(1.3, 1.6);
    const ratio = lerp(0.4, 0.52, weight);

    const drawGem = ([x, y], radius, level, hiddenCorner) => {
        const corners = getPolygonPoints(0, 0, radius, 4).map(([offsetX, offsetY]) => [
            x + offsetX,
            y + offsetY * elongation
        ]);
        // Smaller gems lie behind larger ones, which hide one corner of each.
        if (level < LEVEL_COUNT - 1) {
            corners.forEach((corner, index) => {
                if (index === hiddenCorner) return;
                drawGem(corner, radius * ratio, level + 1, (index + 2) % 4);
            });
        }
        const color = palette.getColor(lerp(0.3, 1, level / (LEVEL_COUNT - 1)));
        const [right, bottom, left, top] = corners;
        painter.fillPath(createPolygon(corners), color);
        painter.fillPath(createPolygon([top, right, bottom]), shadeColor(color, -0.2));
        if (level < 3) {
            painter.fillPath(createPolygon([top, [x, y], left]), shadeColor(color, 0.12));
            painter.fillPath(
                createPolygon([right, [x, y], bottom]),
                shadeColor(color, -0.36)
            );
        }
    };

    fillGlowBackdrop(scene, { ...center, radius: 1400, color: palette.getColor(0.14) });
    drawGem([center.x, center.y], lerp(220, 440, size), 0, null);
};
