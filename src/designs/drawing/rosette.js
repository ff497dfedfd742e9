import { fillGlowBackdrop } from "./backdrop";
import { lerp } from "./math";

/**
 * Fills the backdrop and calls `draw(strokeWidth)` with the unit circle mapped onto a figure
 * below the clock. The scene's size sets the figure's radius and its weight the line width.
 */
export const withRosetteFrame = (scene, draw) => {
    const { painter, palette, width, height, size, weight } = scene;
    const scale = lerp(400, 900, size);
    const center = { x: width / 2, y: height * lerp(0.56, 0.68, size) };

    fillGlowBackdrop(scene, {
        ...center,
        radius: scale * 2,
        color: palette.getColor(0.15)
    });
    painter.withTransform({ ...center, scale }, () => draw(lerp(1.8, 7, weight) / scale));
};
