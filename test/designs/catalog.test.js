import { countBy, uniq, uniqBy } from "es-toolkit";
import { validate as isUuid } from "uuid";

import { DESIGN_CATALOG, STARTER_DESIGNS } from "@/designs/catalog";
import { PALETTES } from "@/designs/palettes";
import { createRandomDesign } from "@/designs/randomDesign";
import { TEMPLATES } from "@/designs/templates";

import {
    SMALL_SIZE,
    downsamplePixels,
    getChangedRatio,
    getContentRatio,
    isOpaque,
    renderPixels
} from "./pixels";

const HEX_COLOR = /^#[0-9a-f]{6}$/;

const getNames = (designs) => designs.map(({ name }) => name);

const isUnitValue = (value) => value >= 0 && value <= 1;

const isValidDesign = ({ family, template, colors, size, weight, seed }) =>
    template in TEMPLATES[family] &&
    colors.length >= 2 &&
    colors.length <= 5 &&
    colors.every((color) => HEX_COLOR.test(color)) &&
    isUnitValue(size) &&
    isUnitValue(weight) &&
    Number.isInteger(seed);

describe("PALETTES", () => {
    test("has at least 40 distinct names", () => {
        expect(uniq(getNames(PALETTES)).length).toBeGreaterThanOrEqual(40);
    });

    test("has dark, light and black tones", () => {
        expect(uniq(PALETTES.map(({ tone }) => tone))).toEqual([
            "dark",
            "light",
            "black"
        ]);
    });

    test("gives each black palette a #000000 background", () => {
        const blackPalettes = PALETTES.filter(({ tone }) => tone === "black");

        expect(uniq(blackPalettes.map(({ colors }) => colors[0]))).toEqual(["#000000"]);
    });
});

describe("DESIGN_CATALOG", () => {
    test("has at least 280 designs", () => {
        expect(DESIGN_CATALOG.length).toBeGreaterThanOrEqual(280);
    });

    test.each([
        ["gradient", 6],
        ["mesh", 4],
        ["pattern", 56],
        ["curve", 6],
        ["fractal", 8],
        ["spirograph", 4]
    ])("uses every %s template, at least %i of them", (family, minCount) => {
        const designs = DESIGN_CATALOG.filter((design) => design.family === family);
        const templates = uniq(designs.map(({ template }) => template));

        expect(templates.sort()).toEqual(Object.keys(TEMPLATES[family]).sort());
        expect(templates.length).toBeGreaterThanOrEqual(minCount);
    });

    test("has only valid designs", () => {
        expect(DESIGN_CATALOG.filter((design) => !isValidDesign(design))).toEqual([]);
    });

    test("has no repeated name", () => {
        const counts = Object.entries(countBy(DESIGN_CATALOG, ({ name }) => name));

        expect(counts.filter(([, count]) => count > 1)).toEqual([]);
    });

    test("gives each design its own uuid", () => {
        const ids = uniq(DESIGN_CATALOG.map(({ id }) => id));

        expect(ids.filter(isUuid)).toHaveLength(DESIGN_CATALOG.length);
    });

    test("keeps the id of a released design", () => {
        const design = DESIGN_CATALOG.find(({ name }) => name === "Dunes");

        expect(design.id).toBe("6f1d3c52-8a47-4b0e-9c35-d27e12c8f950");
    });

    test("shows all six families among the first 12 designs", () => {
        expect(uniqBy(DESIGN_CATALOG.slice(0, 12), ({ family }) => family)).toHaveLength(
            6
        );
    });

    test("never has two adjacent designs of one template", () => {
        const repeats = DESIGN_CATALOG.filter(
            ({ template }, index) => template === DESIGN_CATALOG[index + 1]?.template
        );

        expect(getNames(repeats)).toEqual([]);
    });
});

describe("rendered catalog", () => {
    let renders;

    beforeAll(() => {
        renders = DESIGN_CATALOG.map((design) => ({
            ...design,
            pixels: renderPixels(design)
        }));
    });

    test("is identical when rendered again", () => {
        const changedDesigns = renders.filter(
            ({ pixels, ...design }) => Buffer.compare(renderPixels(design), pixels) !== 0
        );

        expect(getNames(changedDesigns)).toEqual([]);
    });

    test("is opaque", () => {
        expect(getNames(renders.filter(({ pixels }) => !isOpaque(pixels)))).toEqual([]);
    });

    test("has no blank design", () => {
        const blankDesigns = renders.filter(
            ({ pixels }) => getContentRatio(pixels) < 0.1
        );

        expect(getNames(blankDesigns)).toEqual([]);
    });

    test("has no two designs that differ in under 15% of their pixels", () => {
        const thumbnails = renders.map(({ name, pixels }) => ({
            name,
            pixels: downsamplePixels(pixels, SMALL_SIZE.width, 5)
        }));

        const similarPairs = thumbnails.flatMap((first, index) =>
            thumbnails
                .slice(index + 1)
                .filter((second) => getChangedRatio(first.pixels, second.pixels) < 0.15)
                .map((second) => [first.name, second.name])
        );

        expect(similarPairs).toEqual([]);
    });
});

describe("STARTER_DESIGNS", () => {
    test("has only catalog designs", () => {
        expect(DESIGN_CATALOG).toEqual(expect.arrayContaining(STARTER_DESIGNS));
    });

    test("has 12 different templates", () => {
        expect(uniqBy(STARTER_DESIGNS, ({ template }) => template)).toHaveLength(12);
    });
});

describe("createRandomDesign", () => {
    test.each([0, 0.25, 0.5, 0.999999])(
        "returns a valid design for the number %d",
        (number) => {
            const design = createRandomDesign({
                id: "id",
                getRandomNumber: () => number
            });

            expect(isValidDesign(design)).toBe(true);
        }
    );

    test("returns different designs for different numbers", () => {
        const first = createRandomDesign({ id: "id", getRandomNumber: () => 0.2 });
        const second = createRandomDesign({ id: "id", getRandomNumber: () => 0.7 });

        expect(
            getChangedRatio(renderPixels(first), renderPixels(second))
        ).toBeGreaterThan(0.5);
    });
});
