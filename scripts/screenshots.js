const { spawnSync } = require("node:child_process");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { parseArgs } = require("node:util");

const { writeContactSheets } = require("./screenshots/contactSheets");

const USAGE = `Usage: npm run screenshots -- [FEATURE...] [options]

  FEATURE                 a file in scripts/screenshots/scenarios/ (default: all)
  --scenario PATTERN      only scenarios whose title matches
  --theme LIST            default: dark,light
  --width LIST            in dp; default: 320,412,840
  --scale NUMBER          pixels per dp; default: 1
  --photo-directory PATH  fill albums with these photos instead of generated ones
  --axe                   also check each state with axe
  --workers NUMBER        default: 1`;

const { values, positionals: features } = parseArgs({
    allowPositionals: true,
    options: {
        scenario: { type: "string", default: "." },
        theme: { type: "string", default: "dark,light" },
        width: { type: "string", default: "320,412,840" },
        scale: { type: "string", default: "1" },
        "photo-directory": { type: "string" },
        axe: { type: "boolean", default: false },
        workers: { type: "string", default: "1" },
        help: { type: "boolean" }
    }
});

const takeScreenshots = async () => {
    const options = {
        themes: values.theme.split(","),
        widths: values.width.split(",").map(Number),
        scale: Number(values.scale),
        photoDirectory:
            values["photo-directory"] && path.resolve(values["photo-directory"]),
        runsAxe: values.axe,
        outputDirectory: path.resolve(__dirname, "../output/screenshots"),
        temporaryDirectory: mkdtempSync(path.join(tmpdir(), "wallturn-screenshots-"))
    };

    // Scenarios are Playwright tests, so that they share its server and fixtures.
    const { status } = spawnSync(
        process.execPath,
        [
            require.resolve("@playwright/test/cli"),
            "test",
            `--config=${path.join(__dirname, "screenshots/playwright.config.js")}`,
            `--grep=${values.scenario}`,
            `--workers=${values.workers}`,
            ...features.map((feature) => `scenarios/${feature}.js`)
        ],
        {
            stdio: "inherit",
            env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) }
        }
    );

    const sheetPaths = await writeContactSheets(options);
    console.log(sheetPaths.join("\n"));
    rmSync(options.temporaryDirectory, { recursive: true });
    process.exitCode = status;
};

if (values.help) {
    console.log(USAGE);
} else {
    takeScreenshots();
}
