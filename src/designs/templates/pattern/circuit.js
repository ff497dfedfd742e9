import { range } from "es-toolkit";

import { fillGlowBackdrop } from "../../drawing/backdrop";
import { createLinearGradient, createRadialGradient } from "../../drawing/gradient";
import { TAU, lerp } from "../../drawing/math";
import { createPolyline, createRoundedPolygon } from "../../drawing/path";
import { transformPoints } from "../../drawing/points";
import { getPolygonPoints } from "../../drawing/polygons";
import { createCircle } from "../../drawing/shapes";
import { pickFocus } from "../../drawing/toneField";

const PIN_COUNT = 9;

/** Returns a trace that leaves a chip along +x, fans out at 45 degrees and runs on. */
const getTracePoints = ({ random, chipRadius, pitch }, pinOffset, maxLength) => {
    const y = pinOffset * pitch;
    const bendX = chipRadius + pitch * (3.4 - Math.abs(pinOffset) * 0.5);
    const spread = y * 1.25;
    const runX = bendX + Math.abs(spread);
    const endX = runX + pitch + maxLength * random.getNumber() ** 1.4;
    return [
        [chipRadius, y],
        [bendX, y],
        [runX, y + spread],
        [endX, y + spread]
    ];
};

/** A glowing chip on a board. Size: chip size. Weight: trace width. */
export const drawCircuit = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const pitch = lerp(22, 46, size);
    const chipRadius = pitch * 5.2;
    const traceWidth = pitch * lerp(0.13, 0.4, weight);
    const [x, y] = pickFocus(scene, 0.12);
    const drawTraces = (traces, fill, lineWidth) => {
        const pads = traces.flatMap((points) =>
            createCircle(...points[points.length - 1], lineWidth * 1.7)
        );
        painter.strokePath(traces.flatMap(createPolyline), fill, lineWidth);
        painter.fillPath(pads, fill);
    };
    const createGlow = (tones) =>
        createRadialGradient([x, y], 1250, tones.map(palette.getColor));

    fillGlowBackdrop(scene, { x, y, radius: 1000, color: palette.getColor(0.22) });
    // The lower layer's traces jog at the same heights, so they never cross.
    const lanePitch = Math.round(pitch * 1.9);
    const buses = range(-lanePitch * 2, width + lanePitch * 2, lanePitch).flatMap(
        (laneX) =>
            range(-100, height, 560).map((top, index) => {
                const jog = (index % 2 ? 2 : -2) * lanePitch;
                const jogY = top + 190;
                const points = [
                    [laneX, top + random.getNumber(20, 170)],
                    [laneX, jogY],
                    [laneX + jog, jogY + Math.abs(jog)],
                    [laneX + jog, top + random.getNumber(390, 540)]
                ];
                return random.getBoolean() ? points : points.reverse();
            })
    );
    drawTraces(
        buses.filter(() => random.getBoolean(0.7)),
        createGlow([0.32, 0.2, 0.09]),
        traceWidth * 0.6
    );

    const traces = range(4).flatMap((side) =>
        range(PIN_COUNT).map((pin) => {
            const points = getTracePoints(
                { random, chipRadius, pitch },
                pin - (PIN_COUNT - 1) / 2,
                side % 2 ? 520 : 160
            );
            return transformPoints(points, { x, y, rotation: (side * TAU) / 4 });
        })
    );
    drawTraces(traces, createGlow([1, 0.9, 0.62, 0.4, 0.2]), traceWidth);

    const createSquare = (ratio) =>
        createRoundedPolygon(
            getPolygonPoints(x, y, chipRadius * ratio * Math.SQRT2, 4, Math.PI / 4),
            0.2
        );
    const createSheen = (tones) =>
        createLinearGradient(
            [x - chipRadius, y - chipRadius],
            [x + chipRadius, y + chipRadius],
            tones.map(palette.getColor)
        );
    painter.fillPath(createSquare(1), createSheen([0.28, 0.04]));
    painter.strokePath(createSquare(1), createSheen([1, 0.5]), traceWidth);
    painter.fillPath(createSquare(0.55), createSheen([1, 1, 0.75, 0.45, 0.4]));
};
