import { useEffect, useState } from "react";

import { NO_EFFECTS } from "@/rendering/drawWallpaper";
import { renderWallpaperImage } from "@/rendering/renderWallpaper";
import { logError } from "@/utils/errors";

import { useDisposal } from "./useDisposal";
import { useServices } from "./useServices";

/**
 * Returns `{ image, hasFailed }` for the file at `path`, cropped to `size` pixels without
 * effects. `image` is null without a `path`, and stays the previous one during a load.
 */
export const useFramedImage = ({ path, crop, size }) => {
    const { files } = useServices();
    const [result, setResult] = useState({ image: null, hasFailed: false });
    const { fit, scale, offsetX, offsetY } = crop;
    const { width, height } = size;
    useDisposal(result.image);

    useEffect(() => {
        if (!path) return undefined;
        let isCurrent = true;

        const loadImage = async () => {
            const pictureBytes = await files.readBytes(path);
            if (!isCurrent) return;
            const image = renderWallpaperImage({
                pictureBytes,
                screenSize: { width, height },
                crop: { fit, scale, offsetX, offsetY },
                effects: NO_EFFECTS
            });
            setResult({ image, hasFailed: false });
        };
        loadImage().catch((error) => {
            logError(error);
            if (isCurrent) setResult({ image: null, hasFailed: true });
        });

        return () => {
            isCurrent = false;
        };
    }, [files, path, fit, scale, offsetX, offsetY, width, height]);

    return path ? result : { image: null, hasFailed: false };
};
