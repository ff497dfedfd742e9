import fc from "fast-check";

import { getImportSize } from "@/rendering/importSize";

const SCREEN_SIZE = { width: 1080, height: 2400 };

const createSizeArbitrary = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

const assertProperty = (predicate) => {
    const sizesArbitrary = fc.record({
        pictureSize: createSizeArbitrary(1, 30000),
        screenSize: createSizeArbitrary(200, 4000)
    });
    fc.assert(
        fc.property(sizesArbitrary, (sizes) => predicate(getImportSize(sizes), sizes)),
        { seed: 5, numRuns: 500 }
    );
};

test.each([
    ["keeps a small picture", [640, 480], [640, 480]],
    ["keeps a 12 MP photo", [4000, 3000], [4000, 3000]],
    ["reduces the long edge to twice the screen's", [16000, 12000], [4800, 3600]],
    ["keeps a panorama tall enough to cover the screen", [12000, 4000], [7200, 2400]],
    ["caps a long panorama at 24 MP", [40000, 2400], [20000, 1200]]
])("%s", (_title, [width, height], expectedSize) => {
    const size = getImportSize({
        pictureSize: { width, height },
        screenSize: SCREEN_SIZE
    });

    expect([size.width, size.height]).toEqual(expectedSize);
});

test("never enlarges", () => {
    assertProperty((size, { pictureSize }) => {
        expect(size.width).toBeLessThanOrEqual(pictureSize.width);
        expect(size.height).toBeLessThanOrEqual(pictureSize.height);
    });
});

test("returns between 1 pixel and 24 megapixels", () => {
    assertProperty(({ width, height }) => {
        expect(width * height).toBeGreaterThanOrEqual(1);
        expect(width * height).toBeLessThanOrEqual(24_000_000);
    });
});

test("keeps the aspect ratio to within one pixel on each edge", () => {
    assertProperty((size, { pictureSize: { width, height } }) => {
        const scaleDifference = Math.abs(size.width / width - size.height / height);

        expect(scaleDifference).toBeLessThanOrEqual(1 / width + 1 / height);
    });
});

test("covers the screen wherever the picture did, below the megapixel cap", () => {
    assertProperty((size, { pictureSize, screenSize }) => {
        fc.pre(size.width * size.height < 23_900_000);

        ["width", "height"].forEach((edge) => {
            const expectedMinimum = Math.min(pictureSize[edge], screenSize[edge]);
            expect(size[edge]).toBeGreaterThanOrEqual(expectedMinimum);
        });
    });
});
