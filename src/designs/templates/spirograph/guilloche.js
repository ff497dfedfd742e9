import { TAU, lerp, sampleRange } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { getPolarPoint } from "../../drawing/points";
import { withRosetteFrame } from "../../drawing/rosette";

const BAND_EDGES = [1, 0.7, 0.42, 0.14];
const STRAND_COUNTS = [6, 5, 4];

/** Woven bands as on a banknote. Size: radius. Weight: line width. */
export const drawGuilloche = (scene) => {
    const { painter, palette, random } = scene;
    const lobeCount = random.pickItem([6, 8, 10, 12]);
    const edgeFunctions = BAND_EDGES.map((radius, index) => {
        const ripple = (-1) ** index * random.getNumber(0.05, 0.1);
        return (angle) => radius * (1 + ripple * Math.cos(lobeCount * (angle + TAU / 4)));
    });

    withRosetteFrame(scene, (strokeWidth) =>
        STRAND_COUNTS.forEach((strandCount, band) => {
            const waveCount = lobeCount * (band === 0 && lobeCount < 10 ? 2 : 1);
            for (let strand = 0; strand < strandCount * 1.5; strand++) {
                const phase = (strand / Math.ceil(strandCount * 1.5)) * TAU;
                const points = sampleRange(waveCount * 8 + 1, (ratio) => {
                    const angle = ratio * TAU;
                    const wave = 0.5 + 0.56 * Math.sin(waveCount * angle + phase);
                    return getPolarPoint(
                        0,
                        0,
                        lerp(
                            edgeFunctions[band + 1](angle),
                            edgeFunctions[band](angle),
                            wave
                        ),
                        angle
                    );
                });
                const tone = 0.48 + band * 0.22 + 0.1 * Math.sin(phase);
                painter.strokePath(
                    createRoundedPolygon(points.slice(1)),
                    palette.getColor(tone),
                    strokeWidth
                );
            }
        })
    );
};
