/** Returns the encoded result of `draw(context)` on a canvas of the given size. */
export const drawToBytes = async ({ width, height, format }, draw) => {
    const canvas = new OffscreenCanvas(width, height);
    draw(canvas.getContext("2d", { willReadFrequently: true }));
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.9 });
    return new Uint8Array(await blob.arrayBuffer());
};

/** The decoder behind the images stand-in. The browser applies the EXIF orientation. */
export const decodeImage = async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([bytes]));

    const encode = (format, size) =>
        drawToBytes({ ...size, format }, (context) => {
            context.imageSmoothingQuality = "high";
            context.drawImage(bitmap, 0, 0, size.width, size.height);
        });

    return {
        width: bitmap.width,
        height: bitmap.height,
        encode,
        release: () => bitmap.close()
    };
};
