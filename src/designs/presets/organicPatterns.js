export const ORGANIC_PATTERN_PRESETS = {
    dunes: [
        ["Dunes", "Sunset", 0.6, 0.35, 1],
        ["Blue Hills", "Mist", 0.3, 0.5, 2]
    ],
    halftone: [
        ["Afterglow", "Sunset", 0.4, 0.5, 1],
        ["Newsprint", "Porcelain", 0.3, 0.6, 2]
    ]
};
