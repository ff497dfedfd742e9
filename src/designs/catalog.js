import { PALETTES } from "./palettes";
import { PRESETS } from "./presets";
import { FEATURED_NAMES, STARTER_NAMES } from "./presets/featured";

const ID_PREFIX = "6f1d3c52-8a47-4b0e-9c35-d27e";
const COLORS_BY_PALETTE = new Map(PALETTES.map(({ name, colors }) => [name, colors]));

/** Returns a uuid that ends in the FNV-1a hash of `name`; uuid v5 is too slow for startup. */
const createDesignId = (name) => {
    let hash = 0x811c9dc5;
    for (let index = 0; index < name.length; index++) {
        hash = Math.imul(hash ^ name.charCodeAt(index), 0x01000193);
    }
    return ID_PREFIX + (hash >>> 0).toString(16).padStart(8, "0");
};

const createDesign = (family, template, [name, paletteName, size, weight, seed]) => ({
    id: createDesignId(name),
    name,
    family,
    template,
    colors: COLORS_BY_PALETTE.get(paletteName),
    size,
    weight,
    seed
});

/** Merges `lists` so that the items of each keep their order and spread over the result. */
const interleaveLists = (lists) =>
    lists
        .flatMap((list, listIndex) => {
            const offset = (listIndex + 0.5) / lists.length;
            return list.map((item, index) => ({
                item,
                position: (index + offset) / list.length
            }));
        })
        .sort((a, b) => a.position - b.position)
        .map(({ item }) => item);

const createFamilyDesigns = ([family, rowsByTemplate]) =>
    interleaveLists(
        Object.entries(rowsByTemplate).map(([template, rows]) =>
            rows.map((row) => createDesign(family, template, row))
        )
    );

const designs = interleaveLists(Object.entries(PRESETS).map(createFamilyDesigns));
const designsByName = new Map(designs.map((design) => [design.name, design]));

/** Every built-in design: the featured ones, then the rest with families mixed. */
export const DESIGN_CATALOG = [
    ...FEATURED_NAMES.map((name) => designsByName.get(name)),
    ...designs.filter(({ name }) => !FEATURED_NAMES.includes(name))
];

export const STARTER_DESIGNS = STARTER_NAMES.map((name) => designsByName.get(name));
