import { FONTS } from "./tokens";

const REGULAR_FONT = { fontFamily: FONTS.regular, fontWeight: "normal" };
const MEDIUM_FONT = { fontFamily: FONTS.medium, fontWeight: "normal" };

/** Returns the navigator's theme for a theme made by `createPaperTheme`. */
export const createNavigationTheme = ({ dark, colors }) => ({
    dark,
    colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.raisedSurface,
        notification: colors.error
    },
    fonts: {
        regular: REGULAR_FONT,
        medium: MEDIUM_FONT,
        bold: MEDIUM_FONT,
        heavy: MEDIUM_FONT
    }
});
