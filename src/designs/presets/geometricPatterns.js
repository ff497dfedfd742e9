export const GEOMETRIC_PATTERN_PRESETS = {
    dots: [
        ["Moonstones", "Twilight", 0.7, 0.8, 4],
        ["Rose Pearls", "Blossom", 0.8, 0.7, 5],
        ["Gold Beads", "Gold", 0.6, 0.9, 7]
    ],
    rings: [
        ["Star Trails", "Nebula", 0.45, 0.55, 5],
        ["Vinyl", "Plasma", 0.6, 0.8, 8],
        ["Tree Rings", "Sand", 0.75, 0.85, 9]
    ],
    ripples: [
        ["Raindrops", "Ocean", 0.5, 0.7, 1],
        ["Still Pond", "Mint", 0.7, 0.8, 9],
        ["Evening Rain", "Twilight", 0.4, 0.6, 6]
    ],
    scallops: [
        ["Seigaiha", "Ocean", 0.6, 0.45, 1],
        ["Koi Pond", "Sunset", 0.7, 0.4, 10],
        ["Willow Ware", "Porcelain", 0.65, 0.5, 2],
        ["Mermaid", "Lagoon", 0.9, 0.6, 22]
    ],
    stripes: [
        ["Mixtape", "Sunset", 0.7, 0.9, 1],
        ["Roller Disco", "Synthwave", 0.5, 0.8, 12],
        ["Surf Shop", "Seaside", 0.9, 1, 2],
        ["Racing Line", "Eclipse", 0.4, 0.9, 23]
    ],
    chevrons: [
        ["Pleats", "Lagoon", 0.5, 0.5, 1],
        ["Mesa", "Sand", 0.8, 0.7, 14],
        ["Zigzag", "Synthwave", 0.35, 0.6, 5]
    ],
    herringbone: [
        ["Fired Tile", "Ember", 0.6, 0.45, 1],
        ["Delft", "Porcelain", 0.7, 0.4, 15],
        ["Parquet", "Emerald", 0.55, 0.6, 6]
    ],
    checkerboard: [
        ["Wonderland", "Twilight", 0.55, 0.5, 1],
        ["Peppermint", "Mint", 0.8, 0.7, 2],
        ["Grand Prix", "Silver", 0.6, 0.85, 5]
    ],
    gingham: [
        ["Picnic", "Blossom", 0.55, 0.7, 2],
        ["Flannel", "Lagoon", 0.6, 0.8, 1],
        ["Sunday Linen", "Porcelain", 0.4, 0.6, 5]
    ],
    tartan: [
        ["Highland", "Emerald", 0.6, 0.4, 1],
        ["Cashmere", "Sand", 0.8, 0.6, 23],
        ["Black Watch", "Abyss", 0.5, 0.3, 3]
    ],
    argyle: [
        ["Clubhouse", "Indigo", 0.55, 0.4, 1],
        ["Harlequin", "Orchid", 0.65, 0.5, 25],
        ["Cardigan", "Sage", 0.7, 0.5, 2]
    ],
    houndstooth: [
        ["Starlings", "Plasma", 0.55, 0.6, 3],
        ["Tailored", "Ink", 0.65, 0.5, 27],
        ["Tweed", "Emerald", 0.7, 0.7, 1]
    ],
    basketWeave: [
        ["Satin Weave", "Merlot", 0.65, 0.85, 1],
        ["Rattan", "Sand", 0.8, 0.95, 5],
        ["Carbon", "Slate", 0.6, 0.95, 4]
    ],
    bricks: [
        ["Open Late", "Orchid", 0.55, 0.4, 3],
        ["Back Alley", "Abyss", 0.65, 0.5, 8],
        ["Jazz Club", "Ember", 0.6, 0.3, 1]
    ],
    hexagons: [
        ["Reactor", "Abyss", 0.55, 0.5, 1],
        ["Honeycomb", "Citrus", 0.7, 0.5, 9],
        ["Forge", "Ember", 0.65, 0.7, 4],
        ["Hive Mind", "Phosphor", 0.5, 0.35, 21]
    ],
    triangles: [
        ["Gold Seam", "Gold", 0.55, 0.4, 3],
        ["Ice Floe", "Glacier", 0.65, 0.4, 10],
        ["Kites", "Sorbet", 0.7, 0.5, 2]
    ],
    cubes: [
        ["Causeway", "Sunset", 0.55, 0.7, 3],
        ["Sugar Cubes", "Lavender", 0.75, 0.6, 12],
        ["Voxels", "Synthwave", 0.65, 0.9, 1],
        ["Basalt", "Lagoon", 0.6, 1, 23]
    ],
    truchetArcs: [
        ["Jade Pipes", "Forest", 0.55, 0.7, 1],
        ["Candy Floss", "Blossom", 0.7, 0.9, 14],
        ["Neon Tubes", "Neon", 0.6, 0.35, 4]
    ],
    truchetTriangles: [
        ["Patchwork", "Ultraviolet", 0.45, 0.95, 3],
        ["Saddle Blanket", "Canyon", 0.55, 1, 15],
        ["Snow Quilt", "Mist", 0.6, 0.9, 1]
    ],
    maze: [
        ["Labyrinth", "Nebula", 0.55, 0.5, 1],
        ["Hedge Maze", "Sage", 0.7, 0.6, 21],
        ["Minotaur", "Eclipse", 0.55, 0.4, 3]
    ],
    quatrefoil: [
        ["Lanterns", "Canyon", 0.5, 0.4, 1],
        ["Riad", "Lagoon", 0.6, 0.5, 22],
        ["Cloister", "Lavender", 0.7, 0.4, 2]
    ],
    ogee: [
        ["Peacock", "Aurora", 0.55, 0.6, 3],
        ["Candlelight", "Ember", 0.65, 0.55, 23],
        ["Damask", "Sage", 0.7, 0.7, 2]
    ],
    asanoha: [
        ["Kumiko", "Copper", 0.5, 0.35, 1],
        ["Origami", "Blossom", 0.7, 0.2, 25],
        ["Red Lacquer", "Ember", 0.35, 0.4, 3]
    ],
    shippo: [
        ["Seven Treasures", "Sunset", 0.5, 0.6, 1],
        ["Blue China", "Porcelain", 0.65, 0.55, 27],
        ["Brocade", "Gold", 0.4, 0.5, 3]
    ],
    starTiles: [
        ["Alhambra", "Emerald", 0.55, 0.4, 1],
        ["Marrakesh", "Terracotta", 0.7, 0.5, 5],
        ["Samarkand", "Ocean", 0.6, 0.5, 3]
    ],
    greekKey: [
        ["Olympus", "Gilded", 0.7, 0.6, 1],
        ["Aegean", "Porcelain", 0.85, 0.7, 8],
        ["Amphora", "Eclipse", 0.95, 0.7, 3]
    ],
    bauhaus: [
        ["Dessau", "Bauhaus", 0.45, 0.45, 1],
        ["Weimar", "Primary", 0.7, 0.5, 9],
        ["Mid-Century", "Retro", 0.4, 0.6, 4],
        ["Atelier", "Terracotta", 0.45, 0.35, 21]
    ],
    mondrian: [
        ["De Stijl", "Primary", 0.55, 0.6, 2],
        ["Stained Glass", "Sunset", 0.3, 0.2, 10],
        ["Gallery", "Nordic", 0.7, 0.3, 5]
    ],
    memphis: [
        ["Milano", "Playful", 0.55, 0.6, 2],
        ["Arcade", "Carnival", 0.6, 0.6, 12],
        ["Gelato", "Peach", 0.8, 0.8, 5]
    ],
    arches: [
        ["Portal", "Sunset", 0.55, 0.4, 1],
        ["Santorini", "Porcelain", 0.7, 0.6, 14],
        ["Casbah", "Peach", 0.45, 0.5, 6],
        ["Moon Gate", "Aurora", 0.6, 0.25, 25]
    ],
    terrazzo: [
        ["Venetian", "Terracotta", 0.55, 0.7, 2],
        ["Beachcomber", "Seaside", 0.7, 0.8, 15],
        ["Night Stone", "Harbour", 0.5, 0.7, 1]
    ],
    confetti: [
        ["Fiesta", "Carnival", 0.6, 0.5, 1],
        ["New Year", "Gold", 0.5, 0.6, 21],
        ["Birthday", "Playful", 0.7, 0.4, 2]
    ],
    sunburst: [
        ["Gatsby", "Gilded", 0.45, 0.3, 2],
        ["Solstice", "Ember", 0.6, 0.5, 22],
        ["High Noon", "Citrus", 0.7, 0.6, 1]
    ],
    moire: [
        ["Interference", "Neon", 0.3, 0.5, 3],
        ["Gramophone", "Gilded", 0.2, 0.4, 23],
        ["Sonar", "Mist", 0.45, 0.6, 2]
    ],
    opArt: [
        ["Illusion", "Silver", 0.35, 0.55, 1],
        ["Bonbon", "Peach", 0.55, 0.6, 25],
        ["Gas Giant", "Ultraviolet", 0.45, 0.6, 4]
    ],
    crosses: [
        ["Cross Stitch", "Plasma", 0.45, 0.7, 3],
        ["Alpine", "Mist", 0.6, 0.8, 27],
        ["Sampler", "Lagoon", 0.5, 0.5, 1]
    ],
    capsules: [
        ["Meteor Shower", "Ultraviolet", 0.4, 0.8, 3],
        ["Spearmint", "Mint", 0.45, 0.85, 5],
        ["Warp Speed", "Abyss", 0.15, 0.5, 1],
        ["Drizzle", "Aurora", 0.55, 0.9, 14]
    ],
    penrose: [
        ["Quasicrystal", "Nebula", 0.55, 0.3, 3],
        ["Camellia", "Blossom", 0.65, 0.35, 8],
        ["Cut Amber", "Eclipse", 0.6, 0.3, 1]
    ],
    circuit: [
        ["Mainframe", "Phosphor", 0.45, 0.45, 1],
        ["Silicon", "Neon", 0.6, 0.5, 9],
        ["Motherboard", "Gilded", 0.35, 0.55, 5]
    ],
    leaves: [
        ["Fern Gully", "Forest", 0.55, 0.55, 1],
        ["Tropicana", "Synthwave", 0.6, 0.5, 10],
        ["Herbarium", "Sage", 0.65, 0.45, 2],
        ["Gold Leaf", "Gold", 0.5, 0.35, 22]
    ]
};
