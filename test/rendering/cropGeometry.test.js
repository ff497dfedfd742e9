import fc from "fast-check";

import {
    CENTERED_CROP,
    getCropRect,
    getPictureRect,
    transformCrop
} from "@/rendering/cropGeometry";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const TOLERANCE = 1e-4;
const LANDSCAPE = {
    pictureSize: { width: 4000, height: 2000 },
    screenSize: { width: 500, height: 1000 }
};

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const createSizeArbitrary = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

const framingArbitrary = fc.record({
    pictureSize: createSizeArbitrary(1, 20000),
    screenSize: createSizeArbitrary(200, 4000),
    crop: fc.record({
        fit: fc.constant("fill"),
        scale: createNumberArbitrary(1, 5),
        offsetX: createNumberArbitrary(-1, 1),
        offsetY: createNumberArbitrary(-1, 1)
    })
});

const assertProperty = (...parameters) =>
    fc.assert(fc.property(framingArbitrary, ...parameters), PROPERTY_OPTIONS);

describe("getCropRect", () => {
    test("stays inside the picture", () => {
        assertProperty((framing) => {
            const { x, y, width, height } = getCropRect(framing);

            expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
            expect(x + width).toBeLessThanOrEqual(framing.pictureSize.width + TOLERANCE);
            expect(y + height).toBeLessThanOrEqual(
                framing.pictureSize.height + TOLERANCE
            );
        });
    });

    test("has the screen's aspect ratio", () => {
        assertProperty((framing) => {
            const { width, height } = getCropRect(framing);

            const { screenSize } = framing;
            expect(width / height).toBeCloseTo(screenSize.width / screenSize.height, 6);
        });
    });

    test.each([
        [{}, { x: 1500, y: 0, width: 1000, height: 2000 }],
        [{ offsetX: -1 }, { x: 0, y: 0, width: 1000, height: 2000 }],
        [{ offsetX: 1 }, { x: 3000, y: 0, width: 1000, height: 2000 }],
        [{ scale: 2 }, { x: 1750, y: 500, width: 500, height: 1000 }],
        [
            { scale: 2, offsetY: 1 },
            { x: 1750, y: 1000, width: 500, height: 1000 }
        ],
        [
            { scale: 9, offsetX: -3 },
            { x: 0, y: 800, width: 200, height: 400 }
        ],
        [
            { fit: "blurFit", scale: 3, offsetX: 1 },
            { x: 0, y: 0, width: 4000, height: 2000 }
        ]
    ])("maps crop %j to %j", (changes, expectedRect) => {
        const crop = { ...CENTERED_CROP, ...changes };

        expect(getCropRect({ ...LANDSCAPE, crop })).toEqual(expectedRect);
    });
});

describe("getPictureRect", () => {
    test("covers the screen when fit is fill", () => {
        assertProperty((framing) => {
            const { x, y, width, height } = getPictureRect(framing);

            expect(Math.max(x, y)).toBeLessThanOrEqual(TOLERANCE);
            expect(x + width).toBeGreaterThanOrEqual(
                framing.screenSize.width - TOLERANCE
            );
            expect(y + height).toBeGreaterThanOrEqual(
                framing.screenSize.height - TOLERANCE
            );
        });
    });

    test("centres the whole picture when fit is blurFit", () => {
        const crop = { fit: "blurFit", scale: 2, offsetX: 1, offsetY: 1 };

        const rect = getPictureRect({ ...LANDSCAPE, crop });

        expect(rect).toEqual({ x: 0, y: 375, width: 500, height: 250 });
    });
});

describe("transformCrop", () => {
    test("keeps scale and offsets in range", () => {
        const distance = createNumberArbitrary(-5000, 5000);
        const gestureArbitrary = fc.record({
            scaleFactor: createNumberArbitrary(0.01, 100),
            translation: fc.record({ x: distance, y: distance })
        });

        assertProperty(gestureArbitrary, (framing, gesture) => {
            const { scale, offsetX, offsetY } = transformCrop({ ...framing, ...gesture });

            expect(scale).toBeGreaterThanOrEqual(1);
            expect(scale).toBeLessThanOrEqual(5);
            expect(Math.max(Math.abs(offsetX), Math.abs(offsetY))).toBeLessThanOrEqual(1);
        });
    });

    test("moves the picture by translation", () => {
        const translation = { x: 100, y: 0 };

        const crop = transformCrop({ ...LANDSCAPE, crop: CENTERED_CROP, translation });

        expect(getPictureRect({ ...LANDSCAPE, crop }).x).toBeCloseTo(-750 + 100);
    });

    test("keeps the picture point under focalPoint fixed", () => {
        const gesture = { scaleFactor: 2, focalPoint: { x: 0, y: 0 } };

        const crop = transformCrop({ ...LANDSCAPE, crop: CENTERED_CROP, ...gesture });

        const rect = getCropRect({ ...LANDSCAPE, crop });
        expect([rect.x, rect.y]).toEqual([expect.closeTo(1500), expect.closeTo(0)]);
    });
});
