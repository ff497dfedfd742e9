/** The designs that open the catalog, ordered so that neighbors contrast. */
export const FEATURED_NAMES = [
    "Reeded Glass",
    "Seigaiha",
    "Dunes",
    "Malachite",
    "Portal",
    "Aurora",
    "Dessau",
    "Pendulum",
    "Dahlia",
    "Flowsnake",
    "Lone Tree",
    "Grotto",
    "Tropicana",
    "Orbit",
    "Mixtape",
    "Pulsar",
    "Santorini",
    "Northern Glow",
    "Gold Seam",
    "Causeway",
    "Tide",
    "Totality",
    "Quasicrystal",
    "Peach Folds",
    "Emerald Silk",
    "Meteor Shower",
    "Julia"
];

/** The album of "Start with designs". None has a light background behind the clock. */
export const STARTER_NAMES = [
    "Reeded Glass",
    "Seigaiha",
    "Dunes",
    "Malachite",
    "Portal",
    "Aurora",
    "Dahlia",
    "Orbit",
    "Tropicana",
    "Tide",
    "Lone Tree",
    "Causeway"
];
