export const GRADIENT_PRESETS = {
    fluted: [
        ["Reeded Glass", "Ultraviolet", 0.4, 0.4, 1],
        ["Amber Pane", "Eclipse", 0.25, 0.6, 9],
        ["Sea Glass", "Mint", 0.6, 0.4, 7],
        ["Cold Front", "Ocean", 0.15, 0.7, 2],
        ["Rose Window", "Peach", 0.8, 0.5, 4]
    ],
    horizon: [
        ["Orbit", "Nebula", 0.4, 0.45, 3],
        ["First Light", "Sunset", 0.8, 0.6, 10],
        ["Blue Marble", "Abyss", 0.15, 0.3, 6],
        ["Red Planet", "Canyon", 0, 0.4, 4]
    ],
    folds: [
        ["Crest", "Twilight", 0.6, 0.5, 1],
        ["Peach Folds", "Peach", 0.8, 0.35, 6],
        ["Deep Current", "Lagoon", 0.35, 0.6, 5],
        ["Graphite", "Silver", 0.7, 0.55, 3]
    ],
    eclipse: [
        ["Totality", "Eclipse", 0.5, 0.55, 2],
        ["Halo", "Aurora", 0.75, 0.8, 1],
        ["Event Horizon", "Plasma", 0.3, 0.9, 4],
        ["Blue Hour", "Porcelain", 0.7, 0.8, 7]
    ],
    conic: [
        ["Undertow", "Ocean", 0.57, 0.6, 2],
        ["Solar Wind", "Plasma", 0.3, 0.65, 10],
        ["Wave Curl", "Mint", 0.35, 0.8, 2],
        ["Mother of Pearl", "Opal", 0.15, 0.9, 9]
    ],
    orb: [
        ["Moonrise", "Twilight", 0.45, 0.6, 1],
        ["Hot Jupiter", "Ember", 0.85, 0.7, 8],
        ["Pearl", "Sorbet", 0.4, 0.9, 6],
        ["Neptune", "Neon", 0.65, 0.5, 10]
    ],
    linear: [
        ["Dusk", "Sunset", 0.7, 0.55, 1],
        ["Shallows", "Lagoon", 0.75, 0.6, 10],
        ["Morning Haze", "Sorbet", 0.7, 0.85, 6],
        ["Midnight", "Indigo", 0.9, 0.15, 4]
    ],
    glow: [
        ["Hearth", "Ember", 0.7, 0.55, 5],
        ["Violet Hour", "Orchid", 0.8, 0.5, 2],
        ["Deep Dive", "Abyss", 0.6, 0.45, 1],
        ["Apricot", "Citrus", 1, 0.3, 3]
    ]
};
