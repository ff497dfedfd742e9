import { AlphaType, BlendMode, ColorType, Skia } from "@shopify/react-native-skia";

import { drawImage } from "./drawImage";
import { createSurface, runWithDisposal } from "./skiaResources";

const OPAQUE_RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
const BYTES_PER_PIXEL = 4;

/** Fills `size` with the opaque `image`, interpolating every pixel. */
export const drawEnlarged = (canvas, { image, size }) =>
    drawImage(canvas, { image, rect: { x: 0, y: 0, ...size }, blendMode: BlendMode.Src });

const repeatRows = (pixels, rowByteCount, repeatCount) => {
    const repeatedPixels = new Uint8Array(pixels.length * repeatCount);
    for (let offset = 0; offset < pixels.length; offset += rowByteCount) {
        const row = pixels.subarray(offset, offset + rowByteCount);
        for (let copyIndex = 0; copyIndex < repeatCount; copyIndex += 1) {
            repeatedPixels.set(row, offset * repeatCount + copyIndex * rowByteCount);
        }
    }
    return repeatedPixels;
};

/**
 * Like drawEnlarged, for an image so smooth that adjacent rows look the same: it
 * interpolates one row in `repeatCount` and copies it, which divides the work.
 */
export const drawEnlargedWithRepeatedRows = (canvas, { image, size, repeatCount }) =>
    runWithDisposal((track) => {
        const { width } = size;
        const shortSize = { width, height: Math.ceil(size.height / repeatCount) };
        const shortCanvas = track(createSurface(shortSize)).getCanvas();
        drawEnlarged(shortCanvas, { image, size: shortSize });

        const rowByteCount = width * BYTES_PER_PIXEL;
        const pixels = shortCanvas.readPixels(0, 0, { ...shortSize, ...OPAQUE_RGBA });
        const data = track(
            Skia.Data.fromBytes(repeatRows(pixels, rowByteCount, repeatCount))
        );
        const info = { width, height: shortSize.height * repeatCount, ...OPAQUE_RGBA };
        canvas.drawImage(track(Skia.Image.MakeImage(info, data, rowByteCount)), 0, 0);
    });
