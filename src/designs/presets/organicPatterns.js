export const ORGANIC_PATTERN_PRESETS = {
    dunes: [
        ["Dunes", "Sunset", 0.6, 0.45, 1],
        ["Blue Hills", "Glacier", 0.2, 0.5, 5],
        ["Mojave", "Canyon", 0.5, 0.6, 3],
        ["Tea Terraces", "Sage", 0.1, 0.45, 6],
        ["Dreamland", "Twilight", 0.45, 0.6, 9]
    ],
    marble: [
        ["Malachite", "Emerald", 0.5, 0.35, 1],
        ["Agate", "Ocean", 0.7, 0.4, 9],
        ["Carrara", "Mist", 0.4, 0.15, 4],
        ["Molten", "Ember", 0.6, 0.5, 10],
        ["Black and Gold", "Gold", 0.3, 0.2, 2]
    ],
    phyllotaxis: [
        ["Dahlia", "Merlot", 0.55, 0.6, 8],
        ["Succulent", "Lagoon", 0.9, 0.8, 10],
        ["Peony", "Blossom", 0.75, 0.9, 4],
        ["Night Bloom", "Abyss", 0.12, 0.4, 7]
    ],
    paperCut: [
        ["Grotto", "Mint", 0.45, 0.6, 5],
        ["Geode", "Ultraviolet", 0.3, 0.55, 9],
        ["Slot Canyon", "Canyon", 0.6, 0.7, 2],
        ["Ice Cave", "Porcelain", 0.7, 0.5, 4]
    ],
    ridgelines: [
        ["Pulsar", "Neon", 0.3, 0.45, 10],
        ["Foothills", "Sage", 0.55, 0.45, 6],
        ["Seismic", "Eclipse", 0.15, 0.35, 9],
        ["Unknown Peaks", "Silver", 0.45, 0.3, 2]
    ],
    waves: [
        ["Tide", "Lagoon", 0.5, 0.6, 9],
        ["Heatwave", "Synthwave", 0.3, 0.8, 2],
        ["Shoreline", "Seaside", 0.8, 0.5, 5],
        ["Night Sea", "Abyss", 0.6, 0.45, 6]
    ],
    halftone: [
        ["Afterglow", "Sunset", 0.4, 0.45, 1],
        ["Newsprint", "Porcelain", 0.7, 0.7, 7],
        ["Signal", "Aurora", 0.45, 0.5, 4]
    ],
    topography: [
        ["Summit", "Aurora", 0.45, 0.4, 8],
        ["Survey", "Sand", 0.25, 0.35, 6],
        ["Night Hike", "Silver", 0.35, 0.35, 7],
        ["Caldera", "Ember", 0.5, 0.45, 9]
    ],
    ribbons: [
        ["Streamers", "Nebula", 0.7, 0.55, 2],
        ["Gold Thread", "Gold", 0.8, 0.35, 1],
        ["Chiffon", "Lavender", 0.9, 0.8, 5],
        ["Red Ribbon", "Ruby", 0.65, 0.95, 10]
    ],
    lowPoly: [
        ["Facets", "Sunset", 0.5, 0.7, 9],
        ["Iceberg", "Glacier", 0.75, 0.9, 2],
        ["Crystal", "Opal", 0.35, 0.8, 6],
        ["Flint", "Slate", 0.95, 1, 4]
    ],
    bokeh: [
        ["City Lights", "Ember", 0.7, 0.8, 4],
        ["Fireflies", "Emerald", 0.3, 0.9, 2],
        ["Winter Lights", "Nebula", 0.9, 0.7, 3]
    ],
    voronoi: [
        ["Pebbles", "Twilight", 0.5, 0.35, 9],
        ["River Bed", "Mint", 0.7, 0.3, 4],
        ["Embers", "Eclipse", 0.3, 0.25, 6]
    ],
    flowField: [
        ["Current", "Ocean", 0.4, 0.7, 10],
        ["Meadow", "Sage", 0.7, 0.9, 3],
        ["Starry Night", "Nebula", 0.25, 0.6, 7]
    ],
    constellations: [
        ["Star Chart", "Twilight", 0.5, 0.4, 1],
        ["Zodiac", "Gilded", 0.8, 0.5, 3],
        ["Deep Field", "Abyss", 0.2, 0.3, 9]
    ],
    woodGrain: [
        ["Walnut", "Copper", 0.3, 0.45, 10],
        ["Birch", "Sand", 0.45, 0.3, 3],
        ["Driftwood", "Slate", 0.6, 0.6, 6]
    ],
    circlePacking: [
        ["Bubbles", "Lagoon", 0.55, 0.7, 10],
        ["Grapes", "Orchid", 0.8, 0.8, 3],
        ["Pearls", "Opal", 0.45, 0.7, 6]
    ]
};
