// Coordinates are those of an adaptive icon: a 108 dp square with a safe circle of 66 dp.
const LOGO_SIZE = 108;

const BACK_CARD = {
    path: "M45 28h22a8 8 0 0 1 8 8v36a8 8 0 0 1 -8 8h-22a8 8 0 0 1 -8 -8v-36a8 8 0 0 1 8 -8z",
    rotation: [-17, 50, 88]
};
// The front card's top right corner is turned over, like a page.
const FRONT_CARD =
    "M49 30h14l15 15v28a8 8 0 0 1 -8 8h-21a8 8 0 0 1 -8 -8v-35a8 8 0 0 1 8 -8z";
const FOLD = "M63 30l15 15h-10a5 5 0 0 1 -5 -5z";
const SUN = "M47.5 50a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z";
const FAR_HILL = "M41 63c6 3 11 2 17 -1s12 -6 20 -2v21h-37z";
const NEAR_HILL = "M41 70c7 -4 13 -2 19 1s11 3 18 0v10h-37z";

const GAP_WIDTH = 5;

const createPainter = ({ Skia, BlendMode, ClipOp, PaintStyle, TileMode }, canvas) => {
    const toPath = (svgPath) => Skia.Path.MakeFromSVGString(svgPath);
    const createPaint = () => {
        const paint = Skia.Paint();
        paint.setAntiAlias(true);
        return paint;
    };

    return {
        /** Fills `svgPath` with a vertical gradient through `colors`. */
        fillPath: (svgPath, ...colors) => {
            const path = toPath(svgPath);
            const { y, height } = path.getBounds();
            const paint = createPaint();
            const [start, end] = [Skia.Point(0, y), Skia.Point(0, y + height)];
            const stops = colors.map((color) => Skia.Color(color));
            paint.setShader(
                Skia.Shader.MakeLinearGradient(start, end, stops, null, TileMode.Clamp)
            );
            canvas.drawPath(path, paint);
        },
        /** Clears the inside of `svgPath`, or its outline when given a `strokeWidth`. */
        clearPath: (svgPath, strokeWidth) => {
            const paint = createPaint();
            paint.setBlendMode(BlendMode.Clear);
            if (strokeWidth) {
                paint.setStyle(PaintStyle.Stroke);
                paint.setStrokeWidth(strokeWidth);
            }
            canvas.drawPath(toPath(svgPath), paint);
        },
        clipToPath: (svgPath) => canvas.clipPath(toPath(svgPath), ClipOp.Intersect, true)
    };
};

/** Draws the logo on a transparent layer; a monochrome logo uses only its alpha. */
const drawLogo = (skia, canvas, { isMonochrome }) => {
    const { fillPath, clearPath, clipToPath } = createPainter(skia, canvas);

    canvas.saveLayer();
    canvas.save();
    canvas.rotate(...BACK_CARD.rotation);
    fillPath(BACK_CARD.path, ...(isMonochrome ? ["#ffffff"] : ["#3fc5e0", "#5b3fe0"]));
    canvas.restore();
    clearPath(FRONT_CARD);
    clearPath(FRONT_CARD, GAP_WIDTH);

    canvas.save();
    clipToPath(FRONT_CARD);
    if (isMonochrome) {
        canvas.drawColor(skia.Skia.Color("#ffffff"));
        clearPath(SUN);
        clearPath("M39 66c8 4 13 3 19 0s12 -6 22 -1", GAP_WIDTH / 2);
        clearPath("M63 28v12a5 5 0 0 0 5 5h12", GAP_WIDTH / 2);
    } else {
        fillPath(FRONT_CARD, "#ff8a66", "#ffc27a", "#ffdcab");
        fillPath(SUN, "#fff6e8");
        fillPath(FAR_HILL, "#e5566b");
        fillPath(NEAR_HILL, "#8a2f66");
        fillPath(FOLD, "#ffffff", "#ffe3c2");
    }
    canvas.restore();
    canvas.restore();
};

module.exports = { LOGO_SIZE, drawLogo };
