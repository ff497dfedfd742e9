export const GEOMETRIC_PATTERN_PRESETS = {
    dots: [
        ["Pearls", "Twilight", 0.7, 0.8, 4],
        ["Rose Pearls", "Blossom", 0.8, 0.7, 2],
        ["Gold Beads", "Gold", 0.6, 0.9, 7]
    ],
    rings: [
        ["Star Trails", "Nebula", 0.45, 0.55, 5],
        ["Vinyl", "Plasma", 0.6, 0.8, 3],
        ["Tree Rings", "Sand", 0.75, 0.85, 9]
    ],
    ripples: [
        ["Raindrops", "Ocean", 0.5, 0.7, 1],
        ["Still Pond", "Mint", 0.7, 0.8, 2],
        ["Evening Rain", "Twilight", 0.4, 0.6, 6]
    ],
    scallops: [
        ["Seigaiha", "Ocean", 0.6, 0.45, 1],
        ["Koi Pond", "Sunset", 0.7, 0.4, 3],
        ["Willow Ware", "Porcelain", 0.65, 0.5, 2],
        ["Mermaid", "Lagoon", 0.9, 0.6, 8]
    ],
    stripes: [
        ["Mixtape", "Retro", 0.7, 0.9, 1],
        ["Roller Disco", "Synthwave", 0.5, 0.8, 4],
        ["Surf Shop", "Seaside", 0.9, 1, 2],
        ["Racing Line", "Eclipse", 0.4, 0.9, 7]
    ],
    chevrons: [
        ["Pleats", "Lagoon", 0.5, 0.5, 1],
        ["Mesa", "Sand", 0.8, 0.7, 2],
        ["Zigzag", "Synthwave", 0.35, 0.6, 5]
    ],
    herringbone: [
        ["Fired Tile", "Ember", 0.6, 0.45, 1],
        ["Delft", "Porcelain", 0.7, 0.4, 2],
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
        ["Cashmere", "Sand", 0.8, 0.6, 2],
        ["Black Watch", "Abyss", 0.5, 0.3, 3]
    ],
    argyle: [
        ["Clubhouse", "Gilded", 0.55, 0.4, 1],
        ["Harlequin", "Orchid", 0.65, 0.5, 3],
        ["Cardigan", "Sage", 0.7, 0.5, 2]
    ],
    houndstooth: [
        ["Starlings", "Plasma", 0.55, 0.6, 3],
        ["Tailored", "Ink", 0.65, 0.5, 2],
        ["Tweed", "Emerald", 0.7, 0.7, 1]
    ],
    basketWeave: [
        ["Satin Weave", "Merlot", 0.65, 0.85, 1],
        ["Rattan", "Sand", 0.8, 0.95, 2],
        ["Carbon", "Slate", 0.6, 0.95, 4]
    ],
    bricks: [
        ["Open Late", "Orchid", 0.55, 0.4, 1],
        ["Back Alley", "Abyss", 0.65, 0.5, 3],
        ["Jazz Club", "Ember", 0.6, 0.3, 5]
    ],
    hexagons: [
        ["Reactor", "Abyss", 0.55, 0.5, 1],
        ["Honeycomb", "Citrus", 0.7, 0.5, 2],
        ["Forge", "Ember", 0.65, 0.7, 4],
        ["Hive Mind", "Phosphor", 0.5, 0.35, 9]
    ],
    triangles: [
        ["Gold Seam", "Gold", 0.55, 0.4, 3],
        ["Ice Floe", "Glacier", 0.65, 0.4, 1],
        ["Kites", "Sorbet", 0.7, 0.5, 2]
    ],
    cubes: [
        ["Causeway", "Sunset", 0.55, 0.7, 3],
        ["Sugar Cubes", "Lavender", 0.75, 0.6, 2],
        ["Voxels", "Synthwave", 0.65, 0.9, 1],
        ["Basalt", "Lagoon", 0.6, 1, 6]
    ],
    truchetArcs: [
        ["Jade Pipes", "Forest", 0.55, 0.7, 1],
        ["Candy Floss", "Blossom", 0.7, 0.9, 2],
        ["Neon Tubes", "Neon", 0.6, 0.35, 4]
    ],
    truchetTriangles: [
        ["Patchwork", "Ultraviolet", 0.45, 0.95, 3],
        ["Kilim", "Canyon", 0.55, 1, 5],
        ["Snow Quilt", "Mist", 0.6, 0.9, 2]
    ],
    maze: [
        ["Labyrinth", "Nebula", 0.55, 0.5, 1],
        ["Hedge Maze", "Sage", 0.7, 0.6, 2],
        ["Minotaur", "Eclipse", 0.55, 0.4, 3]
    ],
    quatrefoil: [
        ["Lanterns", "Canyon", 0.5, 0.4, 1],
        ["Riad", "Lagoon", 0.6, 0.5, 3],
        ["Cloister", "Lavender", 0.7, 0.4, 2]
    ],
    ogee: [
        ["Peacock", "Aurora", 0.55, 0.6, 3],
        ["Candlelight", "Ember", 0.65, 0.55, 1],
        ["Damask", "Peach", 0.7, 0.7, 2]
    ],
    asanoha: [
        ["Kumiko", "Gilded", 0.5, 0.35, 1],
        ["Origami", "Blossom", 0.7, 0.2, 2],
        ["Red Lacquer", "Ember", 0.35, 0.4, 3]
    ],
    shippo: [
        ["Seven Treasures", "Sunset", 0.5, 0.6, 1],
        ["Blue China", "Porcelain", 0.65, 0.55, 2],
        ["Brocade", "Gold", 0.4, 0.5, 3]
    ],
    starTiles: [
        ["Alhambra", "Emerald", 0.55, 0.4, 1],
        ["Marrakesh", "Terracotta", 0.7, 0.5, 2],
        ["Samarkand", "Ocean", 0.6, 0.5, 3]
    ],
    greekKey: [
        ["Olympus", "Gilded", 0.7, 0.6, 1],
        ["Aegean", "Porcelain", 0.85, 0.7, 2],
        ["Amphora", "Eclipse", 0.95, 0.7, 3]
    ],
    bauhaus: [
        ["Dessau", "Bauhaus", 0.45, 0.45, 1],
        ["Weimar", "Primary", 0.7, 0.5, 2],
        ["Mid-Century", "Retro", 0.4, 0.6, 4],
        ["Atelier", "Terracotta", 0.45, 0.35, 7]
    ],
    mondrian: [
        ["De Stijl", "Primary", 0.55, 0.6, 2],
        ["Stained Glass", "Gilded", 0.4, 0.25, 1],
        ["Gallery", "Nordic", 0.7, 0.3, 5]
    ],
    memphis: [
        ["Milano", "Playful", 0.55, 0.6, 2],
        ["Arcade", "Carnival", 0.6, 0.6, 1],
        ["Gelato", "Sorbet", 0.8, 0.8, 5]
    ],
    arches: [
        ["Portal", "Sunset", 0.55, 0.4, 1],
        ["Santorini", "Porcelain", 0.7, 0.6, 2],
        ["Casbah", "Peach", 0.45, 0.5, 6],
        ["Moon Gate", "Aurora", 0.6, 0.25, 3]
    ],
    terrazzo: [
        ["Venetian", "Terracotta", 0.55, 0.7, 2],
        ["Sea Glass", "Seaside", 0.7, 0.8, 4],
        ["Night Stone", "Harbour", 0.5, 0.7, 1]
    ],
    confetti: [
        ["Fiesta", "Carnival", 0.6, 0.5, 1],
        ["New Year", "Gold", 0.5, 0.6, 3],
        ["Birthday", "Playful", 0.7, 0.4, 2]
    ],
    sunburst: [
        ["Gatsby", "Gilded", 0.45, 0.3, 2],
        ["Solstice", "Ember", 0.6, 0.5, 5],
        ["Marigold", "Citrus", 0.7, 0.6, 1]
    ],
    moire: [
        ["Interference", "Neon", 0.3, 0.5, 3],
        ["Gold Thread", "Gilded", 0.2, 0.4, 1],
        ["Sonar", "Mist", 0.45, 0.6, 2]
    ],
    opArt: [
        ["Illusion", "Silver", 0.35, 0.55, 1],
        ["Bonbon", "Peach", 0.55, 0.6, 2],
        ["Gas Giant", "Ultraviolet", 0.45, 0.6, 4]
    ],
    crosses: [
        ["Cross Stitch", "Plasma", 0.45, 0.7, 3],
        ["Alpine", "Mist", 0.6, 0.8, 2],
        ["Sampler", "Lagoon", 0.5, 0.5, 1]
    ],
    capsules: [
        ["Meteor Shower", "Ultraviolet", 0.4, 0.8, 3],
        ["Sprinkles", "Sorbet", 0.6, 0.9, 2],
        ["Warp Speed", "Abyss", 0.15, 0.5, 1],
        ["Drizzle", "Aurora", 0.55, 0.9, 6]
    ],
    penrose: [
        ["Quasicrystal", "Nebula", 0.55, 0.3, 3],
        ["Rose Window", "Blossom", 0.65, 0.35, 2],
        ["Cut Amber", "Eclipse", 0.6, 0.3, 1]
    ],
    circuit: [
        ["Mainframe", "Phosphor", 0.45, 0.45, 1],
        ["Silicon", "Neon", 0.6, 0.5, 3],
        ["Motherboard", "Gilded", 0.35, 0.55, 5]
    ],
    leaves: [
        ["Fern Gully", "Forest", 0.55, 0.55, 1],
        ["Tropicana", "Synthwave", 0.6, 0.5, 4],
        ["Herbarium", "Sage", 0.65, 0.45, 2],
        ["Gold Leaf", "Gold", 0.5, 0.35, 3]
    ]
};
