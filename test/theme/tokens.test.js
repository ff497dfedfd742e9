import { MD3DarkTheme } from "react-native-paper";

import { createPaperTheme } from "@/theme/paperTheme";
import { DARK_COLORS, LIGHT_COLORS } from "@/theme/tokens";

const SURFACES = [
    "background",
    "surface",
    "raisedSurface",
    "accentContainer",
    "errorContainer"
];
const TEXT_PAIRS = [
    ...["text", "secondaryText", "accent", "error"].flatMap((text) =>
        SURFACES.map((surface) => [text, surface])
    ),
    ["onAccent", "accent"],
    ["onError", "error"]
];

/** Returns the WCAG relative luminance of a "#rrggbb" colour. */
const getLuminance = (color) => {
    const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
        const value = parseInt(digits, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (colors) => {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
    ["dark", DARK_COLORS],
    ["light", LIGHT_COLORS]
])("%s theme", (name, colors) => {
    test("has a contrast of at least 4.5 for every text colour on every surface", () => {
        const failingPairs = TEXT_PAIRS.filter(
            (pair) => getContrastRatio(pair.map((token) => colors[token])) < 4.5
        );

        expect(failingPairs).toEqual([]);
    });

    test("sets every MD3 colour role", () => {
        const theme = createPaperTheme({ isDark: name === "dark" });

        expect(Object.keys(theme.colors)).toEqual(
            expect.arrayContaining(Object.keys(MD3DarkTheme.colors))
        );
    });
});
