// The first color is the background; the others run from the nearest tone to the farthest.
const COLORS_BY_TONE = {
    dark: {
        Sunset: ["#2b1b3d", "#7b2d5e", "#e0566b", "#ffa96b", "#ffe0b0"],
        Aurora: ["#0a1128", "#173f73", "#12a19a", "#74e8ad", "#e4ffd6"],
        Ultraviolet: ["#171043", "#5b34e0", "#f0569f", "#ffc27a"],
        Neon: ["#0a0c1e", "#3d4ffe", "#19c8f0", "#e6c4ff"],
        Ocean: ["#081f3d", "#174a8b", "#3f93cf", "#a8dcf0", "#f4f1de"],
        Forest: ["#0a2222", "#1a5750", "#3f8f74", "#b0d6a6"],
        Ember: ["#1a0a10", "#6e1423", "#d9381e", "#ff9430", "#ffe08a"],
        Twilight: ["#12142e", "#353a7a", "#7e68b5", "#e69ab8", "#ffdcc8"],
        Lagoon: ["#04222e", "#07586b", "#13a3a8", "#8ae0cc", "#fdf0c8"],
        Orchid: ["#1c0d2b", "#55207f", "#a83fb8", "#f58ac8", "#ffe0ec"],
        Gilded: ["#0d1524", "#27395a", "#a8803c", "#e8c377", "#fff1cf"],
        Emerald: ["#04191a", "#0a4a3f", "#17896a", "#d8b865", "#fbeec2"],
        Merlot: ["#1f0a17", "#5c1436", "#a82a4f", "#ec7d7d", "#ffd9c2"],
        Slate: ["#12161d", "#2e3947", "#5f7389", "#a9bccd", "#eef3f7"],
        Copper: ["#161113", "#4a2a24", "#a3563a", "#e59b6a", "#fbe2c4"],
        Glacier: ["#0e1c2f", "#2a4d73", "#6a9cc0", "#c2e0ec", "#ffffff"],
        Synthwave: ["#12082e", "#4a1a9e", "#e0249a", "#ff7a59", "#ffe066"],
        Moss: ["#141c12", "#36492a", "#71873e", "#c3c876", "#f4efc6"],
        Indigo: ["#0c1238", "#1f2f86", "#4f6fe0", "#a9c1ff"],
        Nebula: ["#0b0820", "#3b1d82", "#2f6fe4", "#3fe0d0", "#fff3c4"],
        Canyon: ["#2a1420", "#7a2f2c", "#c9603a", "#eda564", "#fae3b4"],
        Harbour: ["#0d2233", "#1f5468", "#e2725b", "#f5b87e", "#faecd2"],
        Bauhaus: ["#1d2a44", "#2f6d9e", "#d9472b", "#f2b134", "#f2e9d5"],
        Retro: ["#22303c", "#2a8c82", "#e76f51", "#f4a261", "#f1dc9c"],
        Carnival: ["#1b1740", "#4f55e8", "#ff5c8a", "#ffbe3d", "#6fe8d0"]
    },
    light: {
        Peach: ["#fff0e2", "#ffcba4", "#fa9484", "#cf5b7c", "#63305f"],
        Mist: ["#eef2f4", "#c3d3db", "#89a7b8", "#4c7089", "#203a52"],
        Sage: ["#f2f0e4", "#cdd8b8", "#92b08e", "#507a66", "#22423c"],
        Blossom: ["#fff3f3", "#fccfd9", "#f296b4", "#b85a94", "#522a63"],
        Lavender: ["#f5f1ff", "#d6c9fa", "#a795ee", "#6e62cc", "#302d78"],
        Sand: ["#f8efe0", "#ebd1a9", "#d6a273", "#a8663f", "#57301f"],
        Porcelain: ["#f7f5ee", "#bcd2ec", "#5f8fd0", "#234d9e", "#10235a"],
        Mint: ["#effaf3", "#b8ead6", "#66c7b4", "#248f96", "#124b63"],
        Citrus: ["#fff8dc", "#ffe07a", "#ffae42", "#f2673a", "#a32842"],
        Sorbet: ["#fff4e6", "#ffd0b0", "#ff9eb5", "#b79cf2", "#6cb8f0"],
        Opal: ["#f4f6ff", "#bfe8f2", "#b7b9fa", "#f5b0dc", "#ffd9b3"],
        Terracotta: ["#f5e9da", "#e3b58c", "#c96f4a", "#5f7a68", "#2c3b3a"],
        Ink: ["#f4f1ea", "#bfbab0", "#6b6966", "#1c1c20"],
        Seaside: ["#fbf3e2", "#f4c98a", "#7ccbc4", "#2c8aa8", "#174266"],
        Primary: ["#f4efe4", "#f2bd2c", "#d9382b", "#1f4e9e", "#1a1a22"],
        Playful: ["#fdf3e7", "#ffc845", "#ff7b7b", "#2ec4b6", "#2d2f5e"],
        Nordic: ["#ece9e2", "#d9b8a0", "#9db0ac", "#58727f", "#2b3442"]
    },
    black: {
        Eclipse: ["#000000", "#5a1a08", "#e8641b", "#ffd08a"],
        Abyss: ["#000000", "#0a2a6b", "#1479e0", "#8ce8ff"],
        Phosphor: ["#000000", "#06402e", "#14b87a", "#c8ffb0"],
        Plasma: ["#000000", "#4318a8", "#e0309a", "#ffb35c"],
        Silver: ["#000000", "#34383f", "#8d949e", "#f2f4f8"],
        Prism: ["#000000", "#6a3df5", "#1fb6ff", "#4df0a8", "#ffe45c"],
        Ruby: ["#000000", "#520a22", "#d41e4c", "#ffa3a8"],
        Gold: ["#000000", "#4d3510", "#c4922f", "#ffe9a8"]
    }
};

/** `{ name, tone, colors }`, where `tone` is "dark", "light" or "black" (true black). */
export const PALETTES = Object.entries(COLORS_BY_TONE).flatMap(([tone, colorsByName]) =>
    Object.entries(colorsByName).map(([name, colors]) => ({ name, tone, colors }))
);
