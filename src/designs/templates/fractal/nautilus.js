import { fillGlowBackdrop } from "../../drawing/backdrop";
import { TAU, lerp } from "../../drawing/math";
import { getPolarPoint } from "../../drawing/points";

const MIN_RADIUS = 7;

/** A shell of ever smaller chambers. Size: shell radius. Weight: chamber width. */
export const drawNautilus = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const direction = random.getSign();
    const center = { x: width / 2, y: height * random.getNumber(0.58, 0.64) };
    const maxRadius = lerp(620, 1300, size);
    const angleStep = TAU / lerp(26, 11, weight);
    const shrinkRatio = random.getNumber(0.3, 0.36) ** (angleStep / TAU);

    fillGlowBackdrop(scene, { ...center, radius: 1500, color: palette.getColor(0.1) });
    let angle = TAU / 4;
    for (let radius = maxRadius; radius > MIN_RADIUS; radius *= shrinkRatio) {
        const [x, y] = getPolarPoint(center.x, center.y, radius * 0.72, angle);
        const tone = lerp(0.1, 1, (1 - radius / maxRadius) ** 2.6);
        painter.fillCircle(x, y, radius, palette.getColor(tone + 0.16));
        painter.fillCircle(x, y, radius * 0.992 - 1, palette.getColor(tone * 0.88));
        angle += direction * angleStep;
    }
};
