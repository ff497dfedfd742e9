import { useMemo } from "react";
import { PixelRatio } from "react-native";
import { useSelector } from "react-redux";

import { STARTER_DESIGNS } from "@/designs/catalog";
import { renderDesign } from "@/designs/renderDesign";
import { useDisposal } from "@/hooks/useDisposal";
import { useFramedImage } from "@/hooks/useFramedImage";
import { useScreenSize } from "@/hooks/useScreenSize";
import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { limitWidth } from "@/rendering/preview";
import { selectCurrentPicture } from "@/state/selectors/rotation";

/**
 * Returns `{ image, notice }`: the screen's current picture as framed, for a view of
 * `viewWidth` dp. When there is none, `image` is a design and `notice` says why.
 */
export const usePreviewImage = (screen, viewWidth) => {
    const picture = useSelector((state) => selectCurrentPicture(state, screen));
    const defaultFit = useSelector((state) => state.screens[screen].defaultFit);
    const screenSize = useScreenSize();
    const { width, height } = limitWidth(screenSize, viewWidth * PixelRatio.get());

    const { image, hasFailed } = useFramedImage({
        path: picture?.localPath,
        crop: picture?.crops[screen] ?? { ...CENTERED_CROP, fit: defaultFit },
        size: { width, height }
    });

    const needsExample = !picture || hasFailed;
    const exampleImage = useMemo(
        () => (needsExample ? renderDesign(STARTER_DESIGNS[0], { width, height }) : null),
        [needsExample, width, height]
    );
    useDisposal(exampleImage);

    if (!needsExample) return { image, notice: null };
    return {
        image: exampleImage,
        notice: hasFailed
            ? "The current picture can’t be opened, so this is an example."
            : "This is an example. Effects apply once this screen has a wallpaper."
    };
};
