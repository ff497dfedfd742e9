import { pick } from "es-toolkit";

import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { FILE_EXTENSIONS, RENDERED_DIRECTORY } from "@/utils/paths";

/** Returns a new { screenSize, crop, effects, format } for `renderWallpaper`. */
export const selectRenderOptions = (state, picture, screen) => {
    const config = state.screens[screen];
    return {
        screenSize: state.session.screenSize,
        crop: picture.crops[screen] ?? { ...CENTERED_CROP, fit: config.defaultFit },
        effects: pick(config, ["darken", "blur", "grayscale", "clockShadeOnly"]),
        format: picture.origin === "design" ? "png" : "jpeg"
    };
};

/** Returns the cache path of a render. Its name holds every input of the render. */
export const selectRenderedPath = (state, picture, screen) => {
    const { screenSize, crop, effects, format } = selectRenderOptions(
        state,
        picture,
        screen
    );
    const name = [
        picture.id,
        screenSize.width,
        screenSize.height,
        crop.fit,
        crop.scale,
        crop.offsetX,
        crop.offsetY,
        ...Object.values(effects).map(Number)
    ].join("_");
    return `${RENDERED_DIRECTORY}/${name}.${FILE_EXTENSIONS[format]}`;
};
