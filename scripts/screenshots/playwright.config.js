const { defineConfig } = require("@playwright/test");
const { mapValues } = require("es-toolkit");
const path = require("node:path");

const baseConfig = require("../../playwright.config");

const HEIGHTS_BY_WIDTH = { 320: 640, 412: 915, 840: 1180 };
const WALLPAPER_PIXELS_PER_DP = 1.3;

// The simulated display has the window's shape, as on a real device.
const createProject = (width) => {
    const viewport = { width, height: HEIGHTS_BY_WIDTH[width] ?? 915 };
    const screenSize = mapValues(viewport, (length) =>
        Math.round(length * WALLPAPER_PIXELS_PER_DP)
    );
    return { name: `${width} dp`, use: { viewport, screenSize } };
};

// Set by scripts/screenshots.js.
const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);

module.exports = defineConfig(baseConfig, {
    testDir: "scenarios",
    testMatch: "*.js",
    outputDir: path.join(options.temporaryDirectory, "results"),
    fullyParallel: true,
    timeout: 300000,
    use: {
        captureOptions: options,
        colorScheme: options.themes[0],
        deviceScaleFactor: options.scale,
        photoDirectory: options.photoDirectory,
        screenshot: "off"
    },
    projects: options.widths.map(createProject)
});
