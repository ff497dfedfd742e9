import { getReadableDarken } from "@/rendering/clockContrast";
import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { NO_EFFECTS } from "@/rendering/drawWallpaper";
import { renderWallpaperImage } from "@/rendering/renderWallpaper";
import { CLOCK_ZONE, getZoneRect } from "@/rendering/screenZones";
import { decodeImage } from "@/rendering/skiaResources";

import { createPhoto } from "../support/photos";
import { fillRect, getPixels, readBitmap } from "../support/pixels";

const SCREEN_SIZE = { width: 108, height: 240 };
const FRAMING = { screenSize: SCREEN_SIZE, crop: CENTERED_CROP };

const createPicture = (options) =>
    createPhoto({ ...SCREEN_SIZE, format: "png", ...options }).bytes;

const measureDarken = (pictureBytes, effects = NO_EFFECTS) =>
    getReadableDarken({ ...FRAMING, image: decodeImage(pictureBytes), effects });

const getWhiteContrast = (pixel) => {
    const [red, green, blue] = pixel.map((channel) =>
        channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4
    );
    return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
};

const getLowestContrast = (pictureBytes, effects) => {
    const bitmap = readBitmap(
        renderWallpaperImage({ ...FRAMING, pictureBytes, effects })
    );
    const pixels = getPixels(bitmap, getZoneRect(CLOCK_ZONE, SCREEN_SIZE));
    return Math.min(...pixels.map(getWhiteContrast));
};

test.each([
    ["white", {}],
    ["skyblue", {}],
    ["yellow", { clockShadeOnly: true }],
    ["lime", { grayscale: true, blur: 10 }]
])("returns the least darken that reaches 4.5:1 on %s with %j", (color, changes) => {
    const picture = createPicture({ color });
    const effects = { ...NO_EFFECTS, ...changes };

    const darken = measureDarken(picture, effects);

    expect(getLowestContrast(picture, { ...effects, darken })).toBeGreaterThanOrEqual(
        4.5
    );
    expect(getLowestContrast(picture, { ...effects, darken: darken - 1 })).toBeLessThan(
        4.5
    );
});

test.each([
    ["inside", 40, 54],
    ["outside", 150, 0]
])(
    "with a white area %s the clock zone at y=%d, returns %d",
    (_title, y, expectedDarken) => {
        const picture = createPicture({
            color: "navy",
            draw: (canvas) =>
                fillRect(canvas, "white", { x: 40, y, width: 10, height: 10 })
        });

        expect(measureDarken(picture)).toBe(expectedDarken);
    }
);

test("ignores the current darken", () => {
    const picture = createPicture({ color: "white" });

    expect(measureDarken(picture, { ...NO_EFFECTS, darken: 80 })).toBe(54);
});
