import {
    BlurStyle,
    PaintStyle,
    Skia,
    StrokeCap,
    StrokeJoin
} from "@shopify/react-native-skia";

import { toSkiaColor } from "./gradient";

/** Reuses paints and shaders across the shapes of one drawing, and owns them until `dispose`. */
export const createPaintCache = () => {
    const paints = new Map();
    const shaders = new Map();

    const createPaint = ({ isGradient, isStroke, isSharp, isAliased, blur }) => {
        const paint = Skia.Paint();
        paint.setAntiAlias(!isAliased);
        paint.setDither(isGradient);
        paint.setStyle(isStroke ? PaintStyle.Stroke : PaintStyle.Fill);
        paint.setStrokeCap(isSharp ? StrokeCap.Butt : StrokeCap.Round);
        paint.setStrokeJoin(isSharp ? StrokeJoin.Miter : StrokeJoin.Round);
        if (blur > 0) {
            const maskFilter = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true);
            paint.setMaskFilter(maskFilter);
            // The native SkMaskFilter has no dispose method; the garbage collector frees it.
            maskFilter.dispose?.();
        }
        return paint;
    };

    /** The returned paint is valid until the next call. */
    const getPaint = (fill, options = {}) => {
        const { strokeWidth, isSharp = false, isAliased = false, blur = 0 } = options;
        const isGradient = !Array.isArray(fill);
        const isStroke = strokeWidth !== undefined;
        const key = `${isGradient}/${isStroke}/${isSharp}/${isAliased}/${blur}`;
        if (!paints.has(key)) {
            paints.set(
                key,
                createPaint({ isGradient, isStroke, isSharp, isAliased, blur })
            );
        }

        const paint = paints.get(key);
        if (isStroke) paint.setStrokeWidth(strokeWidth);
        if (isGradient) {
            if (!shaders.has(fill)) shaders.set(fill, fill.createShader());
            paint.setShader(shaders.get(fill));
        } else {
            paint.setColor(toSkiaColor(fill));
        }
        return paint;
    };

    const dispose = () => {
        paints.forEach((paint) => paint.dispose());
        shaders.forEach((shader) => shader.dispose());
    };

    return { getPaint, dispose };
};
