import { createRadialGradient } from "../../drawing/gradient";
import { TAU, sampleRange } from "../../drawing/math";
import { createPolyline } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { withRosetteFrame } from "../../drawing/rosette";

const PIN_COUNT = 200;

/** Threads whose envelope is an epicycloid. Size: radius. Weight: thread width. */
export const drawStringArt = (scene) => {
    const { painter, palette, random } = scene;
    const multiplier = random.getInteger(2, 4);
    const getPin = (index) => getPolarPoint(0, 0, 1, (index / PIN_COUNT) * TAU + TAU / 4);
    const colors = sampleRange(8, (ratio) => palette.getColor(1.25 - 0.8 * ratio));
    const gradient = createRadialGradient([0, 0], 1, colors);

    withRosetteFrame(scene, (strokeWidth) => {
        for (let index = 1; index < PIN_COUNT; index++) {
            const thread = createPolyline([getPin(index), getPin(index * multiplier)]);
            painter.strokePath(thread, gradient, strokeWidth * 0.8, { isSharp: true });
        }
        painter.strokeCircle(0, 0, 1, palette.getColor(0.5), strokeWidth * 1.5);
    });
};
