import { getFalloff, lerp, sampleRange, smoothstep } from "../../drawing/math";
import { closePath, createPolyline, createSpline, joinPaths } from "../../drawing/path";
import { rotatePoint } from "../../drawing/points";

const BAND_COUNT = 34;
const MARGIN = 520;

/** Bands of ink stirred as in paper marbling. Size: eddy radius. Weight: vein width. */
export const drawMarble = ({ painter, palette, random, width, height, size, weight }) => {
    const slope = random.getSign() * random.getNumber(0.25, 0.5);
    const eddies = sampleRange(5, (ratio, index) => ({
        center: [
            width * (0.5 + (-1) ** index * random.getNumber(0.1, 0.42)),
            height * (lerp(0.22, 0.98, ratio) + random.getNumber(-0.05, 0.05))
        ],
        radius: lerp(220, 420, size) * random.getNumber(0.8, 1.2),
        twist: (-1) ** index * lerp(1.1, 2.7, ratio) * random.getNumber(0.8, 1.2)
    }));

    // Each eddy is a smooth one-to-one map, so the stirred band edges never cross.
    const warpPoint = (start) =>
        eddies.reduce((point, { center, radius, twist }) => {
            const distance = Math.hypot(point[0] - center[0], point[1] - center[1]);
            if (distance > radius * 2.6) return point;
            return rotatePoint(point, center, twist * getFalloff(distance, radius));
        }, start);

    const fillBelowEdge = (baseY, color) => {
        const edge = sampleRange(84, (ratio) => {
            const x = lerp(-MARGIN, width + MARGIN, ratio);
            return warpPoint([x, baseY + slope * (x - width / 2)]);
        });
        const frame = createPolyline([
            [width + MARGIN, height * 2],
            [-MARGIN, height * 2]
        ]);
        painter.fillPath(closePath(joinPaths(createSpline(edge), frame)), color);
    };

    const bandHeight = (height + 500) / BAND_COUNT;
    for (let index = 0; index < BAND_COUNT; index++) {
        const depth = index / BAND_COUNT;
        const baseY = (index + random.getNumber(0, 0.4)) * bandHeight - 250;
        const tone =
            lerp(0.03, 0.55, depth) + lerp(0.04, 0.26, depth) * Math.sin(index * 0.9);
        const hasVein = random.getBoolean(0.45);
        if (hasVein) {
            fillBelowEdge(
                baseY,
                palette.getColor(lerp(0.1, 1.1, smoothstep(0, 0.75, depth)))
            );
        }
        const veinWidth = hasVein ? bandHeight * lerp(0.04, 0.45, weight) : 0;
        fillBelowEdge(
            baseY + veinWidth,
            palette.getColor(tone + random.getNumber(-0.03, 0.03))
        );
    }
};
