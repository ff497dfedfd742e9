import { Skia, TileMode } from "@shopify/react-native-skia";
import { range } from "es-toolkit";

import { CENTERED_CROP } from "@/rendering/cropGeometry";
import { NO_EFFECTS } from "@/rendering/drawWallpaper";
import { renderWallpaper } from "@/rendering/renderWallpaper";
import { CLOCK_ZONE, getZoneRect } from "@/rendering/screenZones";
import { decodeImage, renderImage } from "@/rendering/skiaResources";

import { createPhoto } from "../support/photos";
import {
    decodeBitmap,
    drawColorGrid,
    fillRect,
    getColors,
    getMeanDifference,
    getPixel,
    getPixels,
    readBitmap
} from "../support/pixels";

const SCREEN_SIZE = { width: 108, height: 240 };
const WHITE = [255, 255, 255, 255];

const createPicture = (options) =>
    createPhoto({ ...SCREEN_SIZE, format: "png", color: "white", ...options }).bytes;

const createHalvedPicture = (leftColor, rightColor) =>
    createPicture({
        width: 480,
        color: rightColor,
        draw: (canvas) =>
            fillRect(canvas, leftColor, { x: 0, y: 0, width: 240, height: 240 })
    });

const renderBytes = (pictureBytes, { crop, effects, ...options } = {}) =>
    renderWallpaper({
        pictureBytes,
        screenSize: SCREEN_SIZE,
        crop: { ...CENTERED_CROP, ...crop },
        effects: { ...NO_EFFECTS, ...effects },
        format: "png",
        ...options
    });

const renderBitmap = (...parameters) => decodeBitmap(renderBytes(...parameters));

describe("crop", () => {
    test.each(["fill", "blurFit"])(
        "keeps all four border lines of a screen-sized picture with fit %s",
        (fit) => {
            const picture = createPicture({
                color: "red",
                draw: (canvas) =>
                    fillRect(canvas, "blue", { x: 1, y: 1, width: 106, height: 238 })
            });

            const bitmap = renderBitmap(picture, { crop: { fit } });

            expect(getMeanDifference(bitmap, decodeBitmap(picture))).toBe(0);
        }
    );

    test.each([
        [-1, "255,0,0,255"],
        [1, "0,0,255,255"]
    ])("shows only one half at offsetX %d", (offsetX, expectedColor) => {
        const bitmap = renderBitmap(createHalvedPicture("red", "blue"), {
            crop: { offsetX }
        });

        expect(getColors(bitmap)).toEqual([expectedColor]);
    });

    describe.each([
        ["a panorama", { width: 3001, height: 97 }, SCREEN_SIZE],
        ["a tall strip", { width: 7, height: 1999 }, SCREEN_SIZE],
        ["a single pixel", { width: 1, height: 1 }, SCREEN_SIZE],
        ["a portrait tablet", { width: 301, height: 199 }, { width: 100, height: 160 }],
        ["a landscape tablet", { width: 199, height: 301 }, { width: 160, height: 100 }]
    ])("with %s", (_title, pictureSize, screenSize) => {
        test.each([
            CENTERED_CROP,
            { scale: 5, offsetX: 1, offsetY: 1 },
            { scale: 1.37, offsetX: -1, offsetY: -1 }
        ])("leaves no gap for crop %j", (crop) => {
            const bitmap = renderBitmap(createPicture(pictureSize), { screenSize, crop });

            expect(getColors(bitmap)).toEqual([String(WHITE)]);
        });

        test("leaves no gap around the whole picture", () => {
            const options = { screenSize, crop: { fit: "blurFit" } };

            const bitmap = renderBitmap(createPicture(pictureSize), options);

            expect(getPixels(bitmap).filter(([red]) => red < 200)).toEqual([]);
        });
    });

    test("shows both edges of the picture, sharp, with fit blurFit", () => {
        const options = { crop: { fit: "blurFit" } };

        const bitmap = renderBitmap(createHalvedPicture("red", "blue"), options);

        const colors = getColors(bitmap, { x: 0, y: 120, width: 108, height: 1 });
        expect([colors[0], colors.at(-1)]).toEqual(["255,0,0,255", "0,0,255,255"]);
        expect(colors.length).toBeLessThanOrEqual(4);
    });

    test("fills the rest with a blurred copy with fit blurFit", () => {
        const options = { crop: { fit: "blurFit" } };

        const bitmap = renderBitmap(createHalvedPicture("red", "blue"), options);

        const [red, , blue] = getPixel(bitmap, 50, 10);
        expect(red).toBeGreaterThan(blue);
        expect(blue).toBeGreaterThan(30);
    });

    test("draws transparency over the neutral background", () => {
        const bitmap = renderBitmap(createPicture({ color: "transparent" }));

        expect(getColors(bitmap)).toEqual(["107,107,107,255"]);
    });

    test("averages one-pixel stripes when reducing 8.3 times", () => {
        const size = { width: 900, height: 2000 };
        const picture = createPicture({
            ...size,
            draw: (canvas) =>
                range(0, size.width, 2).forEach((x) =>
                    fillRect(canvas, "black", { x, y: 0, width: 1, height: size.height })
                )
        });

        const pixels = getPixels(renderBitmap(picture));

        expect(pixels.filter(([red]) => Math.abs(red - 127) > 4)).toEqual([]);
    });
});

describe("effects", () => {
    test("darken scales every channel", () => {
        const picture = createPicture({ color: "rgb(200, 100, 50)" });

        const bitmap = renderBitmap(picture, { effects: { darken: 40 } });

        expect(getColors(bitmap)).toEqual(["120,60,30,255"]);
    });

    test("grayscale replaces a colour with its luma", () => {
        const bitmap = renderBitmap(createPicture({ color: "lime" }), {
            effects: { grayscale: true }
        });

        expect(getColors(bitmap)).toEqual(["182,182,182,255"]);
    });

    test("grayscale includes the blurred copy", () => {
        const bitmap = renderBitmap(createHalvedPicture("red", "blue"), {
            crop: { fit: "blurFit" },
            effects: { grayscale: true }
        });

        expect(getPixels(bitmap).filter(([red, , blue]) => red !== blue)).toEqual([]);
    });

    test("blur leaves no dark edges", () => {
        const bitmap = renderBitmap(createPicture(), { effects: { blur: 25 } });

        expect(getColors(bitmap)).toEqual([String(WHITE)]);
    });

    test("a blurred copy fills the last row of an odd screen height", () => {
        const options = {
            screenSize: { width: 320, height: 801 },
            crop: { fit: "blurFit" }
        };

        const bitmap = renderBitmap(createHalvedPicture("white", "white"), options);

        const lastRow = { x: 0, y: 800, width: 320, height: 1 };
        expect(getColors(bitmap, lastRow)).toEqual(["204,204,204,255"]);
    });

    test("blur takes no colour from outside the crop", () => {
        const bitmap = renderBitmap(createHalvedPicture("red", "blue"), {
            crop: { offsetX: -108 / 372 },
            effects: { blur: 25 }
        });

        expect(getColors(bitmap)).toEqual(["255,0,0,255"]);
    });

    test.each([
        [{ width: 540, height: 540 }, 12.5],
        [{ width: 756, height: 757 }, 17.5],
        [{ width: 1080, height: 1081 }, 25]
    ])(
        "blur 25 at %j matches a full-resolution blur of sigma %d",
        (screenSize, sigma) => {
            const picture = createPicture({
                ...screenSize,
                draw: (canvas) => drawColorGrid(canvas, screenSize)
            });
            const paint = Skia.Paint();
            paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp));
            const expectedBitmap = readBitmap(
                renderImage(screenSize, (canvas) =>
                    canvas.drawImage(decodeImage(picture), 0, 0, paint)
                )
            );

            const bitmap = renderBitmap(picture, { screenSize, effects: { blur: 25 } });

            expect(getMeanDifference(bitmap, expectedBitmap)).toBeLessThan(2);
        }
    );

    describe.each([0, 25])("with blur %d, the clock shade", (blur) => {
        const effects = { darken: 40, clockShadeOnly: true, blur };

        test("darkens the clock zone by darken", () => {
            const bitmap = renderBitmap(createPicture(), { effects });

            const zoneRect = getZoneRect(CLOCK_ZONE, SCREEN_SIZE);
            expect(getColors(bitmap, zoneRect)).toEqual(["153,153,153,255"]);
        });

        test("leaves the lower half unchanged", () => {
            const bitmap = renderBitmap(createPicture(), { effects });

            const lowerHalf = { x: 0, y: 120, width: 108, height: 120 };
            expect(getColors(bitmap, lowerHalf)).toEqual([String(WHITE)]);
        });

        test("fades out without an edge", () => {
            const bitmap = renderBitmap(createPicture(), { effects });

            const steps = range(239).map((y) =>
                Math.abs(getPixel(bitmap, 0, y + 1)[0] - getPixel(bitmap, 0, y)[0])
            );
            expect(Math.max(...steps)).toBeLessThanOrEqual(6);
        });
    });
});

describe("input and output", () => {
    test.each([
        ["jpeg", [0xff, 0xd8]],
        ["png", [0x89, 0x50]]
    ])("encodes format %s", (format, expectedSignature) => {
        const bytes = renderBytes(createPicture(), { format });

        expect([bytes[0], bytes[1]]).toEqual(expectedSignature);
    });

    test.each([[[]], [[1, 2, 3]]])("throws for pictureBytes %j", (bytes) => {
        expect(() => renderBytes(Uint8Array.from(bytes))).toThrow(
            "not a decodable image"
        );
    });

    test.each([0, 25])("disposes every Skia object with blur %d", (blur) => {
        const picture = createHalvedPicture("red", "blue");
        const disposeSpies = [];
        const spyOnFactory = (owner, name) => {
            const create = owner[name].bind(owner);
            jest.spyOn(owner, name).mockImplementation((...parameters) => {
                const resource = create(...parameters);
                disposeSpies.push(jest.spyOn(resource, "dispose"));
                ["makeImageSnapshot", "makeShaderOptions"]
                    .filter((method) => method in resource)
                    .forEach((method) => spyOnFactory(resource, method));
                return resource;
            });
        };
        spyOnFactory(Skia, "Paint");
        spyOnFactory(Skia.Data, "fromBytes");
        spyOnFactory(Skia.Image, "MakeImageFromEncoded");
        spyOnFactory(Skia.Image, "MakeImage");
        spyOnFactory(Skia.Surface, "Make");
        spyOnFactory(Skia.Shader, "MakeLinearGradient");
        spyOnFactory(Skia.ImageFilter, "MakeBlur");
        spyOnFactory(Skia.ColorFilter, "MakeMatrix");

        renderBytes(picture, {
            screenSize: { width: 320, height: 320 },
            crop: { fit: "blurFit" },
            effects: { darken: 40, blur, grayscale: true, clockShadeOnly: true }
        });

        const callCounts = new Set(disposeSpies.map((spy) => spy.mock.calls.length));
        jest.restoreAllMocks();
        expect(callCounts).toEqual(new Set([1]));
    });
});
