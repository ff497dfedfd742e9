/** The designs that open the catalog, in order. */
export const FEATURED_NAMES = ["Dunes"];

/** The designs of the album that "Start with designs" creates. */
export const STARTER_NAMES = ["Dunes", "Afterglow", "Blue Hills"];
