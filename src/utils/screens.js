/** In the order in which wallpapers are set: a mirrored Lock depends on Home. */
export const SCREENS = ["home", "lock"];

export const SCREEN_NAMES = { home: "Home", lock: "Lock" };
