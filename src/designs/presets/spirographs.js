export const SPIROGRAPH_PRESETS = {
    harmonograph: [
        ["Pendulum", "Aurora", 0.5, 0.45, 9],
        ["Echo", "Plasma", 0.45, 0.5, 3],
        ["Smoke Ring", "Silver", 0.5, 0.35, 8],
        ["Pen Study", "Porcelain", 0.4, 0.5, 1]
    ],
    epicycles: [
        ["Anemone", "Neon", 0.45, 0.45, 10],
        ["Hibiscus", "Blossom", 0.7, 0.55, 5],
        ["Pinwheel", "Eclipse", 0.15, 0.4, 9],
        ["Sea Star", "Lagoon", 0.7, 0.6, 1]
    ],
    guilloche: [
        ["Banknote", "Emerald", 0.08, 0.3, 1],
        ["Rosette", "Synthwave", 0.6, 0.5, 8],
        ["Lace", "Porcelain", 0.75, 0.45, 2],
        ["Medallion", "Gold", 0.1, 0.25, 5]
    ],
    hypotrochoid: [
        ["Iris", "Neon", 0.12, 0.3, 3],
        ["Dandelion", "Gilded", 0.6, 0.4, 6],
        ["Sunflower", "Citrus", 0.8, 0.7, 1],
        ["Spectrum", "Prism", 0.14, 0.35, 9]
    ],
    stringArt: [
        ["Cardioid", "Lagoon", 0.12, 0.4, 10],
        ["Trefoil", "Ruby", 0.14, 0.4, 3],
        ["Loom", "Twilight", 0.13, 0.35, 9]
    ]
};
