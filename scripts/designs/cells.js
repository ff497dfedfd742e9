// Each function returns contact sheet cells, `{ design, labels }`.

const SLIDER_EXTREMES = [
    { size: 0, weight: 0 },
    { size: 0, weight: 1 },
    { size: 1, weight: 0 },
    { size: 1, weight: 1 }
];
const VARIATION_COUNT = 10;

const createCatalogCell = (design) => ({
    design,
    labels: [design.name, design.template]
});

/** The slider extremes, the middle, 2 to 5 colors and one light palette. */
const createSliderCells = (design, palettes) => {
    const { colors } = palettes.find((palette) => palette.colors.length === 5);
    const lightColors = palettes.find(({ tone }) => tone === "light").colors;
    const changes = [
        ...SLIDER_EXTREMES,
        { size: 0.5, weight: 0.5 },
        ...[2, 3, 4, 5].map((colorCount) => ({
            colors: [colors[0], ...colors.slice(1 - colorCount)]
        })),
        { colors: lightColors }
    ];
    return changes.map((change) => {
        const variant = { ...design, ...change };
        const { size, weight, colors } = variant;
        const label = `size ${size}, weight ${weight}, ${colors.length} colors`;
        return { design: variant, labels: [design.template, label] };
    });
};

/** Seeds from 1, each with another palette; `paletteOffset` selects the first palette. */
const createVariationCells = (design, palettes, paletteOffset) =>
    Array.from({ length: VARIATION_COUNT }, (_, index) => {
        const step = Math.floor(palettes.length / VARIATION_COUNT);
        const { name, colors } =
            palettes[(paletteOffset + index * step) % palettes.length];
        const seed = index + 1;
        return {
            design: { ...design, colors, seed },
            labels: [design.template, `${name}, seed ${seed}`]
        };
    });

module.exports = {
    SLIDER_EXTREMES,
    createCatalogCell,
    createSliderCells,
    createVariationCells
};
