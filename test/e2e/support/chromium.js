const { existsSync } = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const findChromium = () => {
    const directories = process.env.PATH.split(path.delimiter);
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name))
    ).find(existsSync);
    if (!executablePath) {
        throw new Error(`PATH holds none of: ${EXECUTABLE_NAMES.join(", ")}`);
    }
    return executablePath;
};

exports.launchOptions = {
    executablePath: findChromium(),
    // Skia's on-screen canvas needs WebGL, also without a GPU.
    args: ["--enable-unsafe-swiftshader"]
};
