import { readProjectFile, readProjectFiles } from "./support/projectFiles";

const patches = readProjectFiles("patches").map(({ filePath, text }) => {
    const [packageName, version] = filePath.replace(/\.patch$/, "").split("+");
    return { packageName, version, text };
});

/** Returns the text that each hunk leaves in the file: its context and added lines. */
const getPatchedFragments = (patchText) =>
    patchText
        .split(/^@@.*\n/m)
        .slice(1)
        .map((hunk) => hunk.replace(/^-.*\n/gm, "").replace(/^[ +]/gm, ""));

test("patches the three libraries that background changes and import depend on", () => {
    expect(patches.map(({ packageName }) => packageName).sort()).toEqual([
        "expo-background-task",
        "expo-image",
        "expo-task-manager"
    ]);
});

describe.each(patches)("$packageName", ({ packageName, version, text }) => {
    test("is installed at the patched version", () => {
        const packageJson = readProjectFile(`node_modules/${packageName}/package.json`);

        expect(JSON.parse(packageJson).version).toBe(version);
    });

    test("has the patch applied", () => {
        const [, patchedPath] = text.match(/^\+\+\+ b\/(.+)$/m);
        const source = readProjectFile(patchedPath);

        expect(
            getPatchedFragments(text).filter((part) => !source.includes(part))
        ).toEqual([]);
    });

    test("is built from source, not from its prebuilt AAR", () => {
        const { expo } = JSON.parse(readProjectFile("package.json"));

        expect(expo.autolinking.android.buildFromSource).toContain(packageName);
    });
});
