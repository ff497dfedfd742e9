export const SCREEN_LABELS = { home: "Home", lock: "Lock" };
