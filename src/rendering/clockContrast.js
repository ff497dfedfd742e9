import { AlphaType, ColorType } from "@shopify/react-native-skia";
import { mapValues } from "es-toolkit";

import { drawWallpaper } from "./drawWallpaper";
import { CLOCK_ZONE, getZoneRect } from "./screenZones";
import { createSurface, runWithDisposal } from "./skiaResources";

// One sample is about as wide as a digit's stroke, so a star or a speck does not count.
const SAMPLE_WIDTH = 108;
// WCAG contrast is (1 + 0.05) / (luminance + 0.05) for white text.
const MAX_LUMINANCE = 1.05 / 4.5 - 0.05;

const linearizeChannel = (channel) => {
    const value = Math.round(channel) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
};

const getLuminance = ([red, green, blue], darken) => {
    const factor = 1 - darken / 100;
    return (
        0.2126 * linearizeChannel(red * factor) +
        0.7152 * linearizeChannel(green * factor) +
        0.0722 * linearizeChannel(blue * factor)
    );
};

const readClockZone = ({ image, screenSize, crop, effects }) =>
    runWithDisposal((track) => {
        const size = {
            width: SAMPLE_WIDTH,
            height: Math.round((SAMPLE_WIDTH * screenSize.height) / screenSize.width)
        };
        const canvas = track(createSurface(size)).getCanvas();
        drawWallpaper(canvas, { image, screenSize: size, crop, effects });

        const { x, y, width, height } = mapValues(
            getZoneRect(CLOCK_ZONE, size),
            Math.round
        );
        return canvas.readPixels(x, y, {
            width,
            height,
            colorType: ColorType.RGBA_8888,
            alphaType: AlphaType.Unpremul
        });
    });

/**
 * Returns the least `darken` that gives white text a 4.5:1 contrast everywhere in the
 * clock zone. It takes the options of drawWallpaper and ignores `effects.darken`.
 */
export const getReadableDarken = ({ effects, ...options }) => {
    const pixels = readClockZone({ ...options, effects: { ...effects, darken: 0 } });

    let darken = 0;
    for (let index = 0; index < pixels.length; index += 4) {
        while (getLuminance(pixels.subarray(index, index + 3), darken) > MAX_LUMINANCE) {
            darken += 1;
        }
    }
    return darken;
};
