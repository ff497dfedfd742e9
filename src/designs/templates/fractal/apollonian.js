import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createRadialGradient } from "../../drawing/gradient";
import { TAU, lerp, sampleRange } from "../../drawing/math";

const MIN_RADIUS = 0.0075;
const MIN_SHADED_RADIUS = 0.03;

// A circle is { x, y, curvature } inside the unit circle, whose curvature is -1.

/** Returns the other circle tangent to `a`, `b` and `c`, by Descartes' theorem. */
const reflectCircle = (circle, [a, b, c]) => {
    const reflectValue = (getValue) =>
        2 * (getValue(a) + getValue(b) + getValue(c)) - getValue(circle);
    const curvature = reflectValue((item) => item.curvature);
    return {
        x: reflectValue((item) => item.x * item.curvature) / curvature,
        y: reflectValue((item) => item.y * item.curvature) / curvature,
        curvature
    };
};

/** Returns the gasket's circles; two of radius `split` and 1 - `split` span its diameter. */
const createGasket = (split) => {
    const outer = { x: 0, y: 0, curvature: -1 };
    const left = { x: split - 1, y: 0, curvature: 1 / split };
    const right = { x: split, y: 0, curvature: 1 / (1 - split) };
    const curvature = left.curvature + right.curvature - 1;
    const offsetX =
        ((1 - 1 / curvature) ** 2 - (1 - split + 1 / curvature) ** 2 + split ** 2) /
        (2 * split);

    const circles = [left, right];
    const fillGaps = (circle, [a, b, c]) => {
        if (circle.curvature > 1 / MIN_RADIUS) return;
        circles.push(circle);
        for (const [opposite, ...neighbors] of [
            [a, b, c],
            [b, a, c],
            [c, a, b]
        ]) {
            const tangents = [circle, ...neighbors];
            fillGaps(reflectCircle(opposite, tangents), tangents);
        }
    };
    for (const side of [-1, 1]) {
        fillGaps({ x: offsetX, y: (side * 2) / curvature, curvature }, [
            outer,
            left,
            right
        ]);
    }
    return circles;
};

/** An Apollonian gasket of soap bubbles. Size: radius. Weight: width of the rims. */
export const drawApollonian = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const scale = lerp(440, 900, size);
    const center = { x: width / 2, y: height * lerp(0.58, 0.7, size) };
    const circles = createGasket(random.getNumber(0.52, 0.64));
    const rimFalloff = lerp(6, 1.6, weight);

    const getBubbleColors = (tone) =>
        sampleRange(10, (ratio) =>
            palette.getColor(lerp(0.06, tone + 0.2, ratio ** rimFalloff))
        );

    fillGlowBackdrop(scene, {
        ...center,
        radius: scale * 2.2,
        color: palette.getColor(0.14)
    });
    painter.withTransform(
        { ...center, scale, rotation: random.getNumber(0, TAU) },
        () => {
            for (const { x, y, curvature } of circles) {
                const radius = 1 / curvature - 0.002;
                const tone = lerp(
                    0.42,
                    1,
                    Math.log(1 / curvature) / Math.log(MIN_RADIUS)
                );

                const fill =
                    radius > MIN_SHADED_RADIUS
                        ? createRadialGradient(
                              [x + radius * 0.1, y],
                              radius * 1.05,
                              getBubbleColors(tone)
                          )
                        : palette.getColor(tone);
                painter.fillCircle(x, y, radius, fill);
            }
        }
    );
};
