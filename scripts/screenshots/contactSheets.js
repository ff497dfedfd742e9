const { chromium } = require("@playwright/test");
const { chunk, escape, groupBy } = require("es-toolkit");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { launchOptions } = require("../../test/e2e/support/chromium");
const { readCaptures } = require("./captureIndex");

// Wider sheets are no longer legible on one monitor.
const MAX_SHEET_WIDTH = 2600;
const GAP = 20;

const STYLE = `
    body { display: inline-flex; gap: ${GAP}px; margin: 0; padding: ${GAP}px; background: #3b3f46; }
    figure { margin: 0; color: white; font: 500 20px system-ui, sans-serif; }
    img { display: block; margin-top: 10px; border-radius: 28px; }`;

const formatFigure = ({ stateName, width, filePath }) => `
    <figure style="width: ${width}px">
        ${escape(stateName)}
        <img width="${width}" src="data:image/png;base64,${readFileSync(filePath, "base64")}">
    </figure>`;

/** Joins a run's screenshots by feature, theme and width, and returns the sheets' paths. */
exports.writeContactSheets = async ({ temporaryDirectory, outputDirectory }) => {
    const groups = groupBy(
        readCaptures(temporaryDirectory),
        ({ feature, theme, width }) => `${feature}-${theme}-${width}`
    );
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage();
    const sheetPaths = [];

    for (const [groupName, captures] of Object.entries(groups)) {
        const columnCount = Math.floor(MAX_SHEET_WIDTH / (captures[0].width + GAP));
        for (const [index, row] of chunk(captures, Math.max(columnCount, 1)).entries()) {
            const sheetPath = path.join(outputDirectory, `${groupName}-${index + 1}.png`);
            await page.setContent(
                `<!doctype html><style>${STYLE}</style>${row.map(formatFigure).join("")}`
            );
            await page.locator("body").screenshot({ path: sheetPath });
            sheetPaths.push(sheetPath);
        }
    }

    await browser.close();
    return sheetPaths;
};
