import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { createRadialGradient } from "../../drawing/gradient";
import { lerp } from "../../drawing/math";

const ATTEMPT_COUNT = 1200;
const MAX_CIRCLE_COUNT = 240;
const GAP = 7;

/** Returns the largest radius at (x, y) that clears `circles`, or 0 if under `minRadius`. */
const getFreeRadius = (circles, { x, y, minRadius, maxRadius }) => {
    let radius = maxRadius;
    for (const circle of circles) {
        const distance = Math.sqrt((circle.x - x) ** 2 + (circle.y - y) ** 2);
        radius = Math.min(radius, distance - circle.radius - GAP);
        if (radius < minRadius) return 0;
    }
    return radius;
};

/** Shaded spheres packed like beads. Size: largest radius. Weight: depth of the shading. */
export const drawCirclePacking = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const maxRadius = lerp(100, 260, size);
    const minRadius = lerp(11, 17, size);

    const circles = [];
    for (
        let attempt = 0;
        attempt < ATTEMPT_COUNT && circles.length < MAX_CIRCLE_COUNT;
        attempt++
    ) {
        const x = random.getNumber(0, width);
        const y = height * random.getNumber() ** 0.55;
        const radius = getFreeRadius(circles, {
            x,
            y,
            minRadius,
            maxRadius: maxRadius * lerp(0.25, 1, y / height)
        });
        // Early attempts accept only large circles, which leaves the gaps to small ones.
        const isLargeEnough = radius > maxRadius * 0.6 * (1 - attempt / 500);
        if (radius > 0 && isLargeEnough) circles.push({ x, y, radius });
    }

    // The ramp runs towards the light on a dark palette and away from it on a light one.
    const relief = lerp(0.15, 0.6, weight) * (palette.isDark ? 1 : -1);
    fillVerticalBackdrop(scene, (ratio) => palette.getColor(ratio * 0.1));
    for (const { x, y, radius } of circles) {
        const depth = (y / height) ** 1.5;
        const tone = lerp(0.12, 0.72, depth) + random.getNumber(-0.15, 0.2) * depth;
        const colors = [0.8, 0.4, -0.3, -1].map((light) =>
            palette.getColor(tone * (1 + relief * light))
        );
        const highlight = [x - radius * 0.35, y - radius * 0.45];
        painter.fillCircle(
            x,
            y,
            radius,
            createRadialGradient(highlight, radius * 1.55, colors)
        );
    }
};
