import { getImportSize } from "@/rendering/importSize";

const PROBE_BOX = { maxWidth: 512, maxHeight: 512 };

// Large enough that `getImportSize` reduces a picture of any aspect ratio.
const PROBE_ENLARGEMENT = 1000;

/** Returns the box that holds the import size of any picture with the probe's shape. */
const getDecodeBox = (probe, screenSize) => {
    const pictureSize = {
        width: probe.width * PROBE_ENLARGEMENT,
        height: probe.height * PROBE_ENLARGEMENT
    };
    const { width, height } = getImportSize({ pictureSize, screenSize });
    // The probe's edges are rounded to whole pixels, so its aspect ratio is inexact.
    const tolerance = 1 + 1 / Math.min(probe.width, probe.height);
    return {
        maxWidth: Math.ceil(width * tolerance),
        maxHeight: Math.ceil(height * tolerance)
    };
};

/**
 * Decodes `uri` subsampled to about its import size. A decode does not tell the source's
 * size, so a small first decode supplies the aspect ratio.
 */
export const decodeForImport = async (images, uri, screenSize) => {
    const probe = await images.decode(uri, PROBE_BOX);
    const box = getDecodeBox(probe, screenSize);
    probe.release();
    return images.decode(uri, box);
};

/** Writes and releases a decoded `image`. Resolves to the stored size. */
export const saveImportedImage = async (image, { path, format, screenSize }) => {
    const pictureSize = { width: image.width, height: image.height };
    const size = getImportSize({ pictureSize, screenSize });
    try {
        await image.save(path, { format, size });
    } finally {
        image.release();
    }
    return size;
};
