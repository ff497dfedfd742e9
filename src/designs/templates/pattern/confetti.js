import { fillGlowBackdrop } from "../../drawing/backdrop";
import { mixColors } from "../../drawing/color";
import { createLinearGradient } from "../../drawing/gradient";
import { createLighting } from "../../drawing/lighting";
import { TAU, lerp, smoothstep } from "../../drawing/math";
import { createRoundedPolygon } from "../../drawing/path";
import { offsetPoints } from "../../drawing/points";
import { getRectPoints } from "../../drawing/polygons";
import { createBand } from "../../drawing/shapes";

// Far to near. `strength` is the contrast with the backdrop; `blur` is in piece lengths.
const LAYERS = [
    { pieceCount: 110, scale: 0.42, strength: 0.45, spread: 0.36, blur: 0 },
    { pieceCount: 120, scale: 1, strength: 1, spread: 0.17, blur: 0 },
    { pieceCount: 4, scale: 1.7, strength: 1, spread: 0.25, blur: 0.09 }
];

/** Returns a disc or a bent strip that has tumbled by `tilt` (0..1) out of the screen plane. */
const createPiece = (random, tilt) => {
    const halfWidth = lerp(0.6, 0.2, tilt);
    if (random.getBoolean(0.35)) {
        return createRoundedPolygon(
            getRectPoints(-0.62, -halfWidth, 1.24, halfWidth * 2)
        );
    }
    const bend = random.getNumber(-0.5, 0.5);
    const edge = [
        [-1, -halfWidth],
        [0, bend - halfWidth],
        [1, -halfWidth]
    ];
    return createBand(edge, offsetPoints(edge, tilt * 0.4, halfWidth * 1.5));
};

/** Foil that swirls up from the bottom. Size: piece size. Weight: number of pieces. */
export const drawConfetti = (scene) => {
    const { painter, palette, random, width, height, size, weight } = scene;
    const side = random.getSign();
    const applyLight = createLighting(palette);
    const glowColor = mixColors(palette.background, palette.accents[0], 0.4);
    const getStreamX = (rise) => width * (0.5 + side * 0.3 * Math.sin(rise * 8 - 1.4));

    fillGlowBackdrop(scene, {
        x: width / 2,
        y: height * 0.85,
        radius: 1500,
        color: glowColor
    });
    for (const { pieceCount, scale, strength, spread, blur } of LAYERS) {
        for (let index = 0; index < pieceCount * lerp(0.6, 1.9, weight); index++) {
            const rise = random.getNumber() ** 1.3 * Math.min(0.7 / scale, 0.95);
            const scatter = random.getNumber(-1, 1) + random.getNumber(-1, 1);
            const placement = {
                x: getStreamX(rise) + width * spread * scatter * lerp(2, 0.7, rise),
                y: height * (1.01 - rise),
                rotation: random.getNumber(0, TAU),
                scale:
                    lerp(24, 66, size) *
                    scale *
                    random.getNumber(0.7, 1.2) *
                    lerp(1.25, 0.4, rise)
            };
            const tilt = random.getNumber();
            const foilColor = applyLight(
                random.pickItem(palette.accents),
                lerp(0.2, -0.25, tilt)
            );
            const color = mixColors(
                glowColor,
                foilColor,
                strength * smoothstep(1.2, 0.5, rise)
            );
            const glint = createLinearGradient(
                [-1, 0],
                [1, 0],
                [-0.3, 0.35, -0.05].map((light) => applyLight(color, light))
            );
            painter.withTransform(placement, () =>
                painter.fillPath(
                    createPiece(random, tilt),
                    placement.scale > 42 ? glint : color,
                    { blur }
                )
            );
        }
    }
};
