import { fillVerticalBackdrop } from "../../drawing/backdrop";
import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createBand } from "../../drawing/shapes";

const RIBBON_COUNT = 3;
const THREAD_COUNT = 18;

/** Twisting ribbons of parallel threads. Size: ribbon width. Weight: thread width. */
export const drawRibbons = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const slope = random.getSign() * random.getNumber(0.5, 0.9);
    const threadWidth = lerp(0.16, 0.95, weight) / THREAD_COUNT;

    fillVerticalBackdrop(scene, (ratio) => palette.getColor(0.13 * ratio ** 2));
    for (let index = 0; index < RIBBON_COUNT; index++) {
        const nearness = index / (RIBBON_COUNT - 1);
        const centerY = height * [0.5, 0.8, 0.66][index];
        const ribbonWidth = lerp(260, 720, size) * lerp(0.75, 1, nearness);
        const wavePhase = random.getNumber(0, TAU);
        const twistPhase = random.getNumber(0, TAU);
        const ribbonSlope = slope * lerp(0.2, 1, nearness);

        // `across` runs from 0 to 1 over the ribbon; its phase shift curls the twist.
        const getEdge = (across) =>
            sampleRange(22, (ratio) => {
                const x = lerp(-20, width + 20, ratio);
                const wave = 170 * Math.sin(x / 270 + wavePhase + across * 0.9);
                const twist = Math.cos(x / 330 + twistPhase + across * 0.7);
                return [
                    x,
                    centerY +
                        ribbonSlope * (x - width / 2) +
                        wave +
                        (across - 0.5) * ribbonWidth * twist
                ];
            });

        for (let thread = 0; thread < THREAD_COUNT; thread++) {
            const across = thread / THREAD_COUNT;
            const tone = lerp(
                lerp(0.1, 0.3, nearness),
                lerp(0.42, 1.03, nearness),
                across
            );
            painter.fillPath(
                createBand(getEdge(across), getEdge(across + threadWidth)),
                palette.getColor(tone)
            );
        }
    }
};
