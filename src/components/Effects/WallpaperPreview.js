import { useMemo } from "react";

import RecordedPicture from "@/components/Common/RecordedPicture";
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

    return <RecordedPicture picture={picture} width={width} height={height} />;
};

export default WallpaperPreview;
