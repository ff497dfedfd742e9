import { Skia } from "@shopify/react-native-skia";

/**
 * Calls `callback(track)` and returns its result. Every Skia object passed through
 * `track` is disposed afterwards, also when the callback throws.
 */
export const runWithDisposal = (callback) => {
    const resources = [];
    const track = (resource) => {
        resources.push(resource);
        return resource;
    };

    try {
        return callback(track);
    } finally {
        resources.reverse().forEach((resource) => resource.dispose());
    }
};

/** Returns a CPU surface, which works without an activity. The caller disposes it. */
export const createSurface = ({ width, height }) => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
        throw new Error(`Skia.Surface.Make failed for ${width}x${height}`);
    }
    return surface;
};

/** Returns what `draw(canvas)` draws as an SkImage. The caller disposes it. */
export const renderImage = (size, draw) =>
    runWithDisposal((track) => {
        const surface = track(createSurface(size));
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
    });

/** Returns encoded bytes as an SkImage. The caller disposes it. */
export const decodeImage = (bytes) =>
    runWithDisposal((track) => {
        // On Android, fromBytes reads a view's whole buffer and ignores its bounds.
        const isSubarray = bytes.byteLength !== bytes.buffer.byteLength;
        const data = track(
            Skia.Data.fromBytes(isSubarray ? new Uint8Array(bytes) : bytes)
        );
        const image = Skia.Image.MakeImageFromEncoded(data);
        if (!image) {
            throw new Error(`bytes (length ${bytes.length}) is not a decodable image`);
        }
        return image;
    });

export const getImageSize = (image) => ({ width: image.width(), height: image.height() });
