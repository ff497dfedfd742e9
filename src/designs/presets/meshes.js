export const MESH_PRESETS = {
    lights: [
        ["Northern Glow", "Ultraviolet", 0.35, 0.75, 1],
        ["Night Swim", "Neon", 0.3, 0.7, 5],
        ["Cotton Candy", "Sorbet", 0.7, 0.8, 2],
        ["Fairground", "Carnival", 0.45, 0.7, 7],
        ["Frosted", "Ocean", 0.55, 0.7, 4]
    ],
    silk: [
        ["Emerald Silk", "Emerald", 0.6, 0.55, 1],
        ["Satin", "Blossom", 0.8, 0.4, 6],
        ["Black Velvet", "Silver", 0.7, 0.6, 8],
        ["Royal Drape", "Indigo", 0.5, 0.6, 3]
    ],
    aurora: [
        ["Aurora", "Aurora", 0.45, 0.55, 1],
        ["Polar Night", "Nebula", 0.7, 0.4, 5],
        ["Solar Storm", "Orchid", 0.3, 0.6, 3],
        ["Green Lady", "Phosphor", 0.5, 0.5, 9]
    ],
    liquid: [
        ["Ink Drop", "Abyss", 0.5, 0.6, 9],
        ["Lava Lamp", "Synthwave", 0.4, 0.5, 5],
        ["Oil Slick", "Opal", 0.2, 0.9, 8],
        ["Lilac Smoke", "Lavender", 0.4, 0.6, 9]
    ],
    blend: [
        ["Daydream", "Ultraviolet", 0.75, 0.55, 8],
        ["Mango", "Citrus", 0.6, 0.6, 9],
        ["Lagoon", "Lagoon", 0.5, 0.6, 3],
        ["Nightclub", "Plasma", 0.45, 0.55, 10]
    ],
    swirl: [
        ["Whirlpool", "Ocean", 0.7, 0.5, 5],
        ["Berry Swirl", "Ultraviolet", 0.85, 0.35, 9],
        ["Mint Twist", "Mint", 0.9, 0.6, 2]
    ]
};
