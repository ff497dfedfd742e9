import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";

import { getImageSize, runWithDisposal } from "./skiaResources";

/**
 * Draws the whole of `image` scaled into `rect`. It uses a shader because on Android
 * drawImageRectOptions ignores mipmaps, without which a large reduction aliases.
 */
export const drawImage = (canvas, { image, rect, colorFilter, blendMode }) =>
    runWithDisposal((track) => {
        const { width, height } = getImageSize(image);
        const shader = image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            FilterMode.Linear,
            MipmapMode.Nearest
        );
        const paint = track(Skia.Paint());
        paint.setShader(track(shader));
        // Antialiased edges would let the background show through at the screen's border.
        paint.setAntiAlias(false);
        if (colorFilter) {
            paint.setColorFilter(colorFilter);
        }
        if (blendMode) {
            paint.setBlendMode(blendMode);
        }

        canvas.save();
        canvas.translate(rect.x, rect.y);
        canvas.scale(rect.width / width, rect.height / height);
        canvas.drawRect({ x: 0, y: 0, width, height }, paint);
        canvas.restore();
    });
