import { SkiaPictureView } from "@shopify/react-native-skia";
import { useMemo } from "react";

import { useDisposal } from "@/hooks/useDisposal";
import { recordPreview } from "@/rendering/preview";

/** Shows an already cropped SkImage with `effects`, at `width` by `height` dp. */
const WallpaperPreview = ({ image, effects, width, height }) => {
    const { darken, blur, grayscale, clockShadeOnly } = effects;
    const picture = useMemo(
        () =>
            recordPreview({
                image,
                effects: { darken, blur, grayscale, clockShadeOnly },
                viewSize: { width, height }
            }),
        [image, darken, blur, grayscale, clockShadeOnly, width, height]
    );
    useDisposal(picture);

    // Not Canvas, which reads its children later, when `picture` may be disposed.
    return (
        <SkiaPictureView
            testID="wallpaper-preview"
            picture={picture}
            style={{ width, height }}
        />
    );
};

export default WallpaperPreview;
