export const CURVE_PRESETS = {
    hilbert: [
        ["Hilbert", "Sunset", 0.55, 0.6, 8],
        ["Coolant", "Abyss", 0.3, 0.3, 1],
        ["Piping", "Mint", 0.85, 0.85, 3]
    ],
    gosper: [
        ["Flowsnake", "Nebula", 0.4, 0.55, 2],
        ["Inlay", "Gold", 0.25, 0.3, 8],
        ["Hedge", "Sage", 0.7, 0.9, 4]
    ],
    moore: [
        ["Coral Reef", "Aurora", 0.3, 0.5, 8],
        ["Jigsaw", "Porcelain", 0.55, 0.5, 4],
        ["Magma", "Ember", 0.05, 0.6, 9]
    ],
    peano: [
        ["Peano", "Ultraviolet", 0.6, 0.5, 8],
        ["Filament", "Eclipse", 0.45, 0.25, 6],
        ["Knitwear", "Blossom", 0.9, 0.95, 3]
    ],
    sierpinski: [
        ["Fretwork", "Orchid", 0.3, 0.35, 1],
        ["Lattice", "Lagoon", 0.65, 0.3, 9],
        ["Doily", "Lavender", 0.1, 0.45, 3]
    ],
    adaptiveHilbert: [
        ["Focus", "Neon", 0.7, 0.55, 9],
        ["Heartbeat", "Ruby", 0.9, 0.85, 8],
        ["Doodle", "Seaside", 0.8, 0.7, 6]
    ],
    terdragon: [
        ["Coastline", "Ocean", 0.6, 0.5, 8],
        ["Lichen", "Moss", 0.8, 0.9, 6],
        ["Wildfire", "Plasma", 0.45, 0.55, 3]
    ]
};
