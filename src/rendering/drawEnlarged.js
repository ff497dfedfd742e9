import { AlphaType, BlendMode, ColorType, Skia } from "@shopify/react-native-skia";

import { drawImage } from "./drawImage";
import { createSurface, runWithDisposal } from "./skiaResources";

const OPAQUE_RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
const BYTES_PER_PIXEL = 4;

/** Fills `size` with the opaque `image`, interpolating every pixel. */
export const drawEnlarged = (canvas, { image, size }) =>
    drawImage(canvas, { image, rect: { x: 0, y: 0, ...size }, blendMode: BlendMode.Src });

const doubleRows = (pixels, rowByteCount) => {
    const doubledPixels = new Uint8Array(pixels.length * 2);
    for (let offset = 0; offset < pixels.length; offset += rowByteCount) {
        const row = pixels.subarray(offset, offset + rowByteCount);
        doubledPixels.set(row, 2 * offset);
        doubledPixels.set(row, 2 * offset + rowByteCount);
    }
    return doubledPixels;
};

/**
 * Like drawEnlarged, for an image so smooth that adjacent rows look the same: it
 * interpolates every second row and copies the others, which halves the work.
 */
export const drawEnlargedByRowPairs = (canvas, { image, size }) =>
    runWithDisposal((track) => {
        const halfSize = { width: size.width, height: Math.ceil(size.height / 2) };
        const halfCanvas = track(createSurface(halfSize)).getCanvas();
        drawEnlarged(halfCanvas, { image, size: halfSize });

        const rowByteCount = size.width * BYTES_PER_PIXEL;
        const pixels = halfCanvas.readPixels(0, 0, { ...halfSize, ...OPAQUE_RGBA });
        const data = track(Skia.Data.fromBytes(doubleRows(pixels, rowByteCount)));
        const info = { width: size.width, height: halfSize.height * 2, ...OPAQUE_RGBA };
        canvas.drawImage(track(Skia.Image.MakeImage(info, data, rowByteCount)), 0, 0);
    });
