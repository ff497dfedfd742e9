// Colours for content over a picture, which is the same in both themes.
const PICTURE_COLORS = {
    onPicture: "#ffffff",
    starOnPicture: "#ffc27a",
    pictureOverlay: "rgba(16, 20, 27, 0.64)",
    backdrop: "rgba(0, 0, 0, 0.6)"
};

export const DARK_COLORS = {
    ...PICTURE_COLORS,
    background: "#10141b",
    surface: "#1a202a",
    raisedSurface: "#283140",
    panel: "rgba(16, 20, 27, 0.94)",
    outline: "#717d90",
    text: "#f2f4f8",
    secondaryText: "#a6b0c0",
    accent: "#ffc27a",
    onAccent: "#2a1700",
    accentContainer: "#3a2c1a",
    error: "#ffb4ab",
    onError: "#4a0a06",
    errorContainer: "#42201f"
};

export const LIGHT_COLORS = {
    ...PICTURE_COLORS,
    background: "#ffffff",
    surface: "#f2f4f8",
    raisedSurface: "#dfe4ec",
    panel: "rgba(255, 255, 255, 0.94)",
    outline: "#737e90",
    text: "#10141b",
    secondaryText: "#535d6d",
    accent: "#8f4e00",
    onAccent: "#ffffff",
    accentContainer: "#ffeedb",
    error: "#b3261e",
    onError: "#ffffff",
    errorContainer: "#fdeceb"
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { thumbnail: 12, tile: 16, card: 24, sheet: 28, full: 999 };

export const FONTS = { regular: "Roboto_400Regular", medium: "Roboto_500Medium" };

export const TYPOGRAPHY = {
    display: { fontFamily: FONTS.medium, fontSize: 32, lineHeight: 40 },
    title: { fontFamily: FONTS.medium, fontSize: 20, lineHeight: 26 },
    label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    labelSmall: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
    bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 }
};

/** Minimum width and height of a control, in dp. */
export const TOUCH_TARGET = 48;

/** Maximum width of forms, lists and sheets on a tablet, in dp. */
export const CONTENT_MAX_WIDTH = 640;

/** Height of the tab bar above the bottom inset, in dp. */
export const TAB_BAR_HEIGHT = 76;

export const DISABLED_OPACITY = 0.38;

export const CROSSFADE_MS = 600;
