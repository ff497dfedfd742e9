import { mapValues } from "es-toolkit";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_COLORS, FONTS, LIGHT_COLORS } from "./tokens";

const mapColorRoles = (colors, inverseColors) => ({
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentContainer,
    onPrimaryContainer: colors.accent,
    secondary: colors.secondaryText,
    onSecondary: colors.background,
    secondaryContainer: colors.raisedSurface,
    onSecondaryContainer: colors.text,
    tertiary: colors.accent,
    onTertiary: colors.onAccent,
    tertiaryContainer: colors.accentContainer,
    onTertiaryContainer: colors.accent,
    onErrorContainer: colors.text,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.raisedSurface,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: `${colors.text}1f`,
    onSurfaceDisabled: `${colors.text}61`,
    outlineVariant: colors.raisedSurface,
    inverseSurface: inverseColors.raisedSurface,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.accent,
    shadow: "#000000",
    scrim: "#000000",
    elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.raisedSurface,
        level5: colors.raisedSurface
    }
});

// Each weight is its own font family; a fontWeight on top would synthesize bold.
const mapFontRoles = (fonts) =>
    mapValues(fonts, (font, role) => ({
        ...font,
        fontFamily: /^(body|default)/.test(role) ? FONTS.regular : FONTS.medium,
        fontWeight: "normal",
        letterSpacing: 0
    }));

/** Returns Paper's MD3 theme, whose `colors` hold both the MD3 roles and the tokens. */
export const createPaperTheme = ({ isDark, isMotionReduced }) => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
    const inverseColors = isDark ? LIGHT_COLORS : DARK_COLORS;
    return {
        ...baseTheme,
        colors: { ...colors, ...mapColorRoles(colors, inverseColors) },
        fonts: mapFontRoles(baseTheme.fonts),
        animation: { scale: isMotionReduced ? 0 : 1 }
    };
};
