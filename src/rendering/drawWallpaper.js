import { Skia } from "@shopify/react-native-skia";

import { CENTERED_CROP, getPictureRect } from "./cropGeometry";
import { drawBlurred } from "./drawBlurred";
import { drawImage } from "./drawImage";
import { drawShade } from "./drawShade";
import { NEUTRAL_BACKGROUND } from "./neutralBackground";
import { getImageSize, runWithDisposal } from "./skiaResources";

export const NO_EFFECTS = { darken: 0, blur: 0, grayscale: false, clockShadeOnly: false };

const BACKDROP_BLUR = 60;
const BACKDROP_DARKEN = 20;

// Rec. 709 luma in each colour channel; alpha is unchanged.
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];
const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

const drawPicture = (canvas, { image, size, crop, colorFilter }) =>
    runWithDisposal((track) => {
        const pictureSize = getImageSize(image);
        const rect = getPictureRect({ pictureSize, screenSize: size, crop });
        const paint = track(Skia.Paint());
        paint.setColor(Skia.Color(NEUTRAL_BACKGROUND));
        paint.setAntiAlias(false);

        canvas.drawRect(rect, paint);
        drawImage(canvas, { image, rect, colorFilter });
    });

const drawFittedPicture = (canvas, options) => {
    if (options.crop.fit === "blurFit") {
        drawBlurred(canvas, {
            size: options.size,
            blur: BACKDROP_BLUR,
            drawContent: (target, size) =>
                drawPicture(target, { ...options, size, crop: CENTERED_CROP }),
            drawOverlay: (target, size) =>
                drawShade(target, { size, darken: BACKDROP_DARKEN })
        });
    }
    drawPicture(canvas, options);
};

/**
 * Draws `image` over `screenSize` pixels of `canvas`: crop, grayscale, blur, then darken.
 * The output file and every preview come from this function.
 */
export const drawWallpaper = (canvas, { image, screenSize, crop, effects }) =>
    runWithDisposal((track) => {
        const { darken, blur, grayscale, clockShadeOnly } = effects;
        const colorFilter = grayscale
            ? track(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX))
            : null;
        const drawContent = (target, size) =>
            drawFittedPicture(target, { image, size, crop, colorFilter });
        const drawOverlay = (target, size) =>
            drawShade(target, { size, darken, clockShadeOnly });

        if (blur > 0) {
            drawBlurred(canvas, { size: screenSize, blur, drawContent, drawOverlay });
        } else {
            drawContent(canvas, screenSize);
            drawOverlay(canvas, screenSize);
        }
    });
