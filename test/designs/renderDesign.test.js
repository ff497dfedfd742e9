import { Skia } from "@shopify/react-native-skia";

import { DESIGN_CATALOG } from "@/designs/catalog";
import { drawDesign } from "@/designs/drawDesign";
import { renderDesign } from "@/designs/renderDesign";

import { SMALL_SIZE, getChangedRatio, renderPixels } from "./pixels";

const findDesign = (template) =>
    DESIGN_CATALOG.find((design) => design.template === template);

afterEach(() => jest.restoreAllMocks());

test("returns an image of outputSize", () => {
    const image = renderDesign(findDesign("dunes"), { width: 30, height: 70 });

    expect([image.width(), image.height()]).toEqual([30, 70]);
});

test("throws a RangeError for an unknown template", () => {
    const design = { ...findDesign("dunes"), template: "missing" };

    expect(() => renderDesign(design, SMALL_SIZE)).toThrow(RangeError);
});

test("draws another composition for another seed", () => {
    const design = findDesign("marble");

    const changedRatio = getChangedRatio(
        renderPixels(design),
        renderPixels({ ...design, seed: 2 ** 31 - 1 })
    );

    expect(changedRatio).toBeGreaterThan(0.3);
});

test.each([
    ["Paint", Skia, "dunes"],
    ["MakeVertices", Skia, "silk"],
    ["Make", Skia.Surface, "dunes"],
    ["MakeFromCmds", Skia.Path, "folds"],
    ["MakeLinearGradient", Skia.Shader, "dunes"],
    ["MakeRadialGradient", Skia.Shader, "bokeh"]
])("disposes every object from %s", (methodName, factory, template) => {
    const createObject = factory[methodName].bind(factory);
    const disposeSpies = [];
    jest.spyOn(factory, methodName).mockImplementation((...args) => {
        const object = createObject(...args);
        disposeSpies.push(jest.spyOn(object, "dispose"));
        return object;
    });

    renderDesign(findDesign(template), SMALL_SIZE);

    expect(new Set(disposeSpies.map(({ mock }) => mock.calls.length))).toEqual(
        new Set([1])
    );
});

test("drawDesign leaves the pixels outside outputSize untouched", () => {
    const surface = Skia.Surface.Make(20, 20);

    drawDesign(surface.getCanvas(), findDesign("halftone"), { width: 20, height: 10 });

    const lowerHalf = surface
        .makeImageSnapshot()
        .readPixels()
        .slice(20 * 10 * 4);
    expect(new Set(lowerHalf)).toEqual(new Set([0]));
});
