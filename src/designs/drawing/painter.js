import { ClipOp, Skia } from "@shopify/react-native-skia";

import { drawColorMesh } from "./colorMesh";
import { sampleRange } from "./math";
import { createPaintCache } from "./paintCache";

/**
 * Wraps `canvas` so that templates draw with plain data and hold no Skia object.
 *
 * `fill` is a color or a gradient. `options.blur` is a Gaussian sigma in design units, and
 * `options.isSharp` gives a stroke butt caps and miter joins instead of round ones.
 * `options.isAliased` skips antialiasing, which is most of the cost of a solid shape.
 */
export const createPainter = (canvas, { width, height }) => {
    const { getPaint, dispose } = createPaintCache();

    const withSkiaPath = (path, callback) => {
        const skiaPath = Skia.Path.MakeFromCmds(path);
        callback(skiaPath);
        skiaPath.dispose();
    };

    const drawPath = (path, paint) => {
        if (path.length === 0) return;
        withSkiaPath(path, (skiaPath) => canvas.drawPath(skiaPath, paint));
    };

    return {
        fillBackground: (fill) => canvas.drawPaint(getPaint(fill)),

        fillRect: (x, y, rectWidth, rectHeight, fill, options) =>
            canvas.drawRect(
                { x, y, width: rectWidth, height: rectHeight },
                getPaint(fill, options)
            ),

        fillCircle: (x, y, radius, fill, options) =>
            canvas.drawCircle(x, y, radius, getPaint(fill, options)),

        strokeCircle: (x, y, radius, fill, strokeWidth) =>
            canvas.drawCircle(x, y, radius, getPaint(fill, { strokeWidth })),

        fillPath: (path, fill, options) => drawPath(path, getPaint(fill, options)),

        strokePath: (path, fill, strokeWidth, options) =>
            drawPath(path, getPaint(fill, { ...options, strokeWidth })),

        fillMesh: (rows) => drawColorMesh(canvas, rows),

        /** Covers the canvas with `getColor(x, y)`, sampled every `step` units and dithered. */
        fillColorField: (getColor, step = 100) =>
            drawColorMesh(
                canvas,
                sampleRange(Math.ceil(height / step) + 1, (rowRatio) =>
                    sampleRange(Math.ceil(width / step) + 1, (columnRatio) => {
                        const x = columnRatio * width;
                        const y = rowRatio * height;
                        return { x, y, color: getColor(x, y) };
                    })
                )
            ),

        /** Runs `draw` with the origin at (x, y), rotated by `rotation` radians and scaled. */
        withTransform: (
            { x = 0, y = 0, rotation = 0, scale = 1, scaleY = scale },
            draw
        ) => {
            canvas.save();
            canvas.translate(x, y);
            if (rotation !== 0) canvas.rotate((rotation * 180) / Math.PI, 0, 0);
            if (scale !== 1 || scaleY !== 1) canvas.scale(scale, scaleY);
            draw();
            canvas.restore();
        },

        withClip: (path, draw) => {
            canvas.save();
            withSkiaPath(path, (skiaPath) =>
                canvas.clipPath(skiaPath, ClipOp.Intersect, true)
            );
            draw();
            canvas.restore();
        },

        dispose
    };
};
