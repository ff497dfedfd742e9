import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { WallpaperModule } from "../../modules/wallpaper";
import { prepareTargetUri } from "./documentPaths";

const SAVE_OPTIONS = {
    jpeg: { format: SaveFormat.JPEG, compress: 0.92 },
    webp: { format: SaveFormat.WEBP, compress: 0.92 }
};

/** Encodes from the bitmap, so no EXIF data of the source is written. */
const saveImage = async (image, path, { format, size }) => {
    const context = ImageManipulator.manipulate(image);
    let resizedImage;
    try {
        if (size.width !== image.width || size.height !== image.height) {
            context.resize(size);
        }
        resizedImage = await context.renderAsync();
        const { uri } = await resizedImage.saveAsync(SAVE_OPTIONS[format]);
        await new File(uri).move(new File(prepareTargetUri(path)), { overwrite: true });
    } finally {
        resizedImage?.release();
        context.release();
    }
};

// Import decodes each file twice in a row, and the check costs a decode of its own.
let lastCompleteUri;

// BitmapFactory, and therefore Glide, pads a truncated file instead of failing.
const assertImageComplete = async (uri) => {
    if (uri !== lastCompleteUri && (await WallpaperModule.isImageTruncated(uri))) {
        throw new Error(`Image data ends early in uri ${uri}`);
    }
    lastCompleteUri = uri;
};

// Glide's decoder for animated files ignores the box; saveImage resizes those.
const fitInsideBox = ({ width, height }, { maxWidth, maxHeight }) => {
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale))
    };
};

export const images = {
    /**
     * Decodes the first frame of `uri` upright and subsampled, inside `box`
     * (`{ maxWidth, maxHeight }` in pixels) and never enlarged. Call `release` afterwards.
     */
    decode: async (uri, box) => {
        await assertImageComplete(uri);
        const image = await Image.loadAsync({ uri }, box);
        const decodedSize = fitInsideBox(image, box);
        return {
            ...decodedSize,
            save: (path, { format, size = decodedSize }) =>
                saveImage(image, path, { format, size }),
            release: () => image.release()
        };
    }
};
