import { fillGlowBackdrop } from "../../drawing/backdrop";
import { TAU, lerp } from "../../drawing/math";

// Values of c in z -> z^2 + c just outside the Mandelbrot set, where Julia sets spiral.
// `radius` is that of the central disc, and `angle` turns the set's long axis upright.
const JULIA_SETS = [
    { c: [-0.78, 0.17], radius: 0.115, angle: 0.3 },
    { c: [-0.42, 0.62], radius: 0.13, angle: 0.55 },
    { c: [-0.56, 0.52], radius: 0.11, angle: 0.45 },
    { c: [-0.7, 0.33], radius: 0.13, angle: 0.35 },
    { c: [-0.17, 0.68], radius: 0.115, angle: 0.7 }
];
const MIN_RADIUS = 0.005;
const MAX_DEPTH = 90;
const MAX_DISC_COUNT = 1100;

/** Returns the preimages of a disc around 0, each approximated by a disc. */
const createDiscs = ({ c, radius }) => {
    const discs = [{ x: 0, y: 0, radius, depth: 0 }];
    for (let index = 0; index < discs.length && discs.length < MAX_DISC_COUNT; index++) {
        const disc = discs[index];
        const rootModulus = Math.sqrt(Math.hypot(disc.x - c[0], disc.y - c[1]));
        const rootAngle = Math.atan2(disc.y - c[1], disc.x - c[0]) / 2;
        const x = rootModulus * Math.cos(rootAngle);
        const y = rootModulus * Math.sin(rootAngle);
        // The map's derivative is 2z, so a preimage is smaller by that factor.
        const child = { radius: disc.radius / (2 * rootModulus), depth: disc.depth + 1 };
        if (child.radius > MIN_RADIUS && child.depth < MAX_DEPTH) {
            discs.push({ ...child, x, y }, { ...child, x: -x, y: -y });
        }
    }
    return discs;
};

/** A Julia set drawn as discs. Size: zoom. Weight: disc size. */
export const drawJulia = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const set = random.pickItem(JULIA_SETS);
    const center = { x: width / 2, y: height * 0.6 };
    const rotation = TAU / 4 + set.angle + random.getNumber(-0.2, 0.2);
    const discs = createDiscs(set);
    const maxDepth = discs[discs.length - 1].depth;

    fillGlowBackdrop(scene, { ...center, radius: 1400, color: palette.getColor(0.11) });
    painter.withTransform({ ...center, rotation, scale: lerp(480, 950, size) }, () => {
        const haloColor = palette.getColor(0.18);
        for (const { x, y, radius } of discs.filter(
            (disc) => disc.radius > MIN_RADIUS * 2
        )) {
            painter.fillCircle(x, y, radius * 1.5 + 0.03, haloColor);
        }
        for (const { x, y, radius, depth } of discs) {
            const color = palette.getColor(lerp(0.36, 1.15, (depth / maxDepth) ** 0.6));
            painter.fillCircle(x, y, radius * lerp(0.7, 1.3, weight), color);
        }
    });
};
