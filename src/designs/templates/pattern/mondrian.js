import { range } from "es-toolkit";

import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { mixColors } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { lerp, smoothstep } from "../../drawing/math";
import { getRectPoints, insetPolygon } from "../../drawing/polygons";

/** Splits `panel` across its longer side until each part is shorter than `getMaxSide(y)`. */
const splitPanel = (random, panel, getMaxSide) => {
    const [position, length] =
        panel.width > panel.height ? ["x", "width"] : ["y", "height"];
    const maxSide = getMaxSide(panel.y + panel.height / 2);
    if (panel[length] < maxSide * random.getNumber(0.7, 1.3)) return [panel];

    const firstLength = panel[length] * random.pickItem([0.28, 0.38, 0.62, 0.72]);
    return [
        { ...panel, [length]: firstLength },
        {
            ...panel,
            [position]: panel[position] + firstLength,
            [length]: panel[length] - firstLength
        }
    ].flatMap((part) => splitPanel(random, part, getMaxSide));
};

/** Colored panels set into a frame. Size: panel size. Weight: bar width. */
export const drawMondrian = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const barWidth = lerp(6, 36, weight);
    const applyLight = createLighting(palette);
    const panelColors = palette.accents.slice(0, -1).reverse();
    const getPresence = (y) => smoothstep(0.2, 0.55, y / height);

    const fillPanel = (panel, color) => {
        const outline = getRectPoints(panel.x, panel.y, panel.width, panel.height);
        const [[left, top], , [right, bottom]] = insetPolygon(outline, barWidth / 2);
        const fillInsetRect = (offset, fill) =>
            painter.fillRect(
                left + offset,
                top + offset,
                right - left - offset,
                bottom - top - offset,
                fill
            );
        const isPlain = color === palette.background;
        const colors = isPlain
            ? [color]
            : [0.14, -0.24].map((light) => applyLight(color, light));

        // Shrinking rectangles make the frame's soft shadow.
        const shadow = lerp(0.12, 0.45, getPresence(top));
        range(5).forEach((step) =>
            fillInsetRect(step * 3, applyLight(colors[0], -shadow * (1 - step / 5) ** 2))
        );
        fillInsetRect(
            15,
            isPlain ? color : createLinearGradient([left, top], [right, bottom], colors)
        );
    };

    fillVerticalBackdrop(scene, (ratio) =>
        mixColors(
            palette.background,
            palette.getColor(1),
            lerp(0.1, 1, getPresence(ratio * height))
        )
    );
    const wall = { x: -40, y: -40, width: width + 80, height: height + 80 };
    const getMaxSide = (y) => lerp(750, lerp(250, 620, size), getPresence(y));
    let coloredCount = 0;
    splitPanel(random, wall, getMaxSide).forEach((panel, index) => {
        const isColored =
            panel.y > height * 0.3 && (index % 2 === 0 || random.getBoolean(0.3));
        fillPanel(
            panel,
            isColored
                ? panelColors[coloredCount++ % panelColors.length]
                : palette.background
        );
    });
};
