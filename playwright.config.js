const { defineConfig } = require("@playwright/test");

const { launchOptions } = require("./test/e2e/support/chromium");

const PREVIEW_URL = "http://localhost:8081";

module.exports = defineConfig({
    testDir: "test/e2e",
    testMatch: "*.spec.js",
    globalSetup: require.resolve("./test/e2e/support/buildBundle"),
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    fullyParallel: true,
    // The default is one worker on a machine with two cores.
    workers: 2,
    timeout: 180000,
    expect: { timeout: 30000 },
    use: {
        baseURL: PREVIEW_URL,
        launchOptions,
        actionTimeout: 30000,
        viewport: { width: 412, height: 915 },
        hasTouch: true,
        locale: "en-GB",
        timezoneId: "UTC",
        screenshot: "only-on-failure"
    },
    webServer: {
        command: "npm run dev",
        cwd: __dirname,
        env: { BROWSER: "none" },
        url: PREVIEW_URL,
        reuseExistingServer: true,
        timeout: 120000
    }
});
