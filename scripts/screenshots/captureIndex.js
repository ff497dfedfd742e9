const { appendFileSync, existsSync, readFileSync } = require("node:fs");
const path = require("node:path");

// Playwright's workers list their screenshots here for the contact sheets.
const getIndexPath = (directory) => path.join(directory, "captures.jsonl");

exports.appendCapture = (directory, capture) =>
    appendFileSync(getIndexPath(directory), `${JSON.stringify(capture)}\n`);

exports.readCaptures = (directory) => {
    const indexPath = getIndexPath(directory);
    const lines = existsSync(indexPath)
        ? readFileSync(indexPath, "utf8").trim().split("\n")
        : [];
    return lines.map((line) => JSON.parse(line));
};
