export const FRACTAL_PRESETS = {
    tree: [
        ["Lone Tree", "Twilight", 0.5, 0.5, 3],
        ["Harvest Moon", "Ember", 0.7, 0.45, 9],
        ["Winter Oak", "Mist", 0.4, 0.6, 1]
    ],
    nautilus: [
        ["Nautilus", "Aurora", 0.4, 0.45, 10],
        ["Ammonite", "Copper", 0.2, 0.2, 4],
        ["Seashell", "Porcelain", 0.55, 0.6, 6]
    ],
    fern: [
        ["Fern", "Forest", 0.6, 0.6, 1],
        ["Pressed Frond", "Sage", 0.4, 0.6, 5],
        ["Gilded Fern", "Gold", 0.8, 0.5, 10]
    ],
    julia: [
        ["Julia", "Nebula", 0.45, 0.6, 3],
        ["Seahorse", "Gilded", 0.5, 0.6, 10],
        ["Galaxies", "Plasma", 0.6, 0.6, 1],
        ["Paisley", "Porcelain", 0.3, 0.7, 2]
    ],
    koch: [
        ["Snowflake", "Glacier", 0.45, 0.45, 1],
        ["Marigold", "Ember", 0.3, 0.2, 5],
        ["Frost", "Lavender", 0.7, 0.55, 6]
    ],
    apollonian: [
        ["Gasket", "Nebula", 0.06, 0.3, 3],
        ["Sea Foam", "Mint", 0.75, 0.3, 6],
        ["Plasma Cells", "Plasma", 0.9, 0.35, 10]
    ],
    pyramid: [
        ["Pyramid", "Gold", 0.06, 0.7, 2],
        ["Prism Peak", "Synthwave", 0.75, 0.75, 9],
        ["Ice Palace", "Mist", 0.08, 0.8, 5]
    ],
    tSquare: [
        ["Jewel", "Emerald", 0.15, 0.7, 1],
        ["Kilim", "Canyon", 0.6, 0.9, 2],
        ["Sapphire", "Abyss", 0.35, 0.45, 3]
    ],
    dragon: [
        ["Dragon", "Ember", 0.1, 0.3, 2],
        ["Jade Dragon", "Phosphor", 0.45, 0.35, 5],
        ["Blue Dragon", "Porcelain", 0.25, 0.35, 7]
    ]
};
