import { BlendMode, Skia, VertexMode } from "@shopify/react-native-skia";

import { toSkiaColor } from "./gradient";

/**
 * Draws a dithered surface through `rows` of vertices `{ x, y, color }`, all of one length.
 * Its outline is not antialiased, so it should lie outside the canvas or under a clip.
 */
export const drawColorMesh = (canvas, rows) => {
    const paint = Skia.Paint();
    paint.setDither(true);
    const colorRows = rows.map((row) => row.map(({ color }) => toSkiaColor(color)));

    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
        const positions = [];
        const colors = [];
        rows[rowIndex].forEach((vertex, index) => {
            positions.push(rows[rowIndex - 1][index], vertex);
            colors.push(colorRows[rowIndex - 1][index], colorRows[rowIndex][index]);
        });
        const strip = Skia.MakeVertices(
            VertexMode.TriangleStrip,
            positions,
            null,
            colors
        );
        canvas.drawVertices(strip, BlendMode.Dst, paint);
        strip.dispose();
    }
    paint.dispose();
};
