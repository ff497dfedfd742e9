import fs from "node:fs";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../../..");

export const readProjectFile = (filePath) =>
    fs.readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), "utf8");

/** Returns `[{ filePath, text }]` for every file under `directory`, relative to it. */
export const readProjectFiles = (directory) => {
    const root = path.resolve(PROJECT_DIRECTORY, directory);
    return fs
        .readdirSync(root, { recursive: true })
        .filter((filePath) => fs.statSync(path.join(root, filePath)).isFile())
        .map((filePath) => ({
            filePath,
            text: readProjectFile(path.join(root, filePath))
        }));
};

export const readAllText = (directory) =>
    readProjectFiles(directory)
        .map(({ text }) => text)
        .join("\n");

/** Returns the first capture group of each match, sorted and without duplicates. */
export const findCaptures = (text, pattern) =>
    [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
