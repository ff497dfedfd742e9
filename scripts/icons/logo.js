// Coordinates are those of an adaptive icon: a 108 dp square with a safe circle of 66 dp.
const LOGO_SIZE = 108;

const CARD =
    "M54 26h16a8 8 0 0 1 8 8v40a8 8 0 0 1 -8 8h-16a8 8 0 0 1 -8 -8v-40a8 8 0 0 1 8 -8z";
// The back card is the same shape, turned: degrees, then the pivot's x and y.
const BACK_CARD_ROTATION = [-19, 62, 96];
const SUN = "M59 44a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z";
const FAR_HILL = "M46 60c5 3 10 3 15 0s11 -6 17 -2v24h-32z";
const NEAR_HILL = "M46 69c6 -4 11 -3 16 0s10 4 16 1v12h-32z";
const HORIZON = "M44 63c7 4 12 4 17 1s12 -6 19 -1";

const GAP_WIDTH = 5;

const createPainter = ({ Skia, BlendMode, ClipOp, PaintStyle, TileMode }, canvas) => {
    const parsePath = (svgPath) => Skia.Path.MakeFromSVGString(svgPath);
    const createPaint = () => {
        const paint = Skia.Paint();
        paint.setAntiAlias(true);
        return paint;
    };

    return {
        /** Fills `svgPath` with a vertical gradient through `colors`. */
        fillPath: (svgPath, ...colors) => {
            const path = parsePath(svgPath);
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
            canvas.drawPath(parsePath(svgPath), paint);
        },
        clipToPath: (svgPath) =>
            canvas.clipPath(parsePath(svgPath), ClipOp.Intersect, true)
    };
};

/** Draws the logo on a transparent layer; a monochrome logo uses only its alpha. */
const drawLogo = (skia, canvas, { isMonochrome }) => {
    const { fillPath, clearPath, clipToPath } = createPainter(skia, canvas);

    canvas.saveLayer();
    canvas.save();
    canvas.rotate(...BACK_CARD_ROTATION);
    fillPath(CARD, ...(isMonochrome ? ["#ffffff"] : ["#3fc5e0", "#5b3fe0"]));
    canvas.restore();
    clearPath(CARD);
    clearPath(CARD, GAP_WIDTH);

    canvas.save();
    clipToPath(CARD);
    if (isMonochrome) {
        canvas.drawColor(skia.Skia.Color("#ffffff"));
        clearPath(SUN);
        clearPath(HORIZON, GAP_WIDTH / 2);
    } else {
        fillPath(CARD, "#ff8a66", "#ffc27a", "#ffdcab");
        fillPath(SUN, "#fff6e8");
        fillPath(FAR_HILL, "#e5566b");
        fillPath(NEAR_HILL, "#8a2f66");
    }
    canvas.restore();
    canvas.restore();
};

module.exports = { LOGO_SIZE, drawLogo };
