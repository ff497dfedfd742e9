const { defineConfig } = require("@playwright/test");
const path = require("node:path");

const baseConfig = require("../../playwright.config");

const HEIGHTS_BY_WIDTH = { 320: 640, 412: 915, 840: 1180 };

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
        screenSize: { width: 540, height: 1200 },
        screenshot: "off"
    },
    projects: options.widths.map((width) => ({
        name: `${width} dp`,
        use: { viewport: { width, height: HEIGHTS_BY_WIDTH[width] ?? 915 } }
    }))
});
