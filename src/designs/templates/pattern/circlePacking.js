import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { lerp } from "../../drawing/math";

const ATTEMPT_COUNT = 1500;
const MAX_CIRCLE_COUNT = 300;
const GAP = 7;

/** Shaded spheres packed like beads. Size: largest radius. Weight: reach of the shading. */
export const drawCirclePacking = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const maxRadius = lerp(85, 260, size);
    const minRadius = lerp(11, 17, size);

    const circles = [];
    for (
        let attempt = 0;
        attempt < ATTEMPT_COUNT && circles.length < MAX_CIRCLE_COUNT;
        attempt++
    ) {
        const x = random.getNumber(0, width);
        const y = height * random.getNumber() ** 0.55;
        let radius = maxRadius * lerp(0.25, 1, y / height);
        const isFree = circles.every((circle) => {
            const distance = Math.sqrt((circle.x - x) ** 2 + (circle.y - y) ** 2);
            radius = Math.min(radius, distance - circle.radius - GAP);
            return radius >= minRadius;
        });
        // Early attempts accept only large circles, which leaves the gaps to small ones.
        const isLargeEnough = radius > maxRadius * 0.6 * (1 - attempt / 500);
        if (isFree && isLargeEnough) circles.push({ x, y, radius });
    }

    // The ramp runs towards the light on a dark palette and away from it on a light one.
    const highlight = palette.isDark ? 0.5 : -0.5;
    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.1));
    for (const { x, y, radius } of circles) {
        const depth = (y / height) ** 1.5;
        const tone = lerp(0.1, 0.8, depth) + random.getNumber(-0.2, 0.25) * depth;
        const ringCount = Math.min(Math.ceil(radius / 26), 5);
        for (let ring = 0; ring < ringCount; ring++) {
            const inset = (radius * lerp(0.3, 0.95, weight) * ring) / ringCount;
            const color = palette.getColor(
                tone * (1 + highlight * ((ring + 0.5) / ringCount - 0.5))
            );
            painter.fillCircle(x - inset * 0.35, y - inset * 0.5, radius - inset, color);
        }
    }
};
