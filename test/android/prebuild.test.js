import { XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { PROJECT_DIRECTORY, readProjectFile } from "./support/projectFiles";

const COPIED_PATHS = ["app.json", "package.json", "assets", "modules", "plugins"];

let temporaryDirectory;

const runCommand = (name, args) =>
    execFileSync(path.join(PROJECT_DIRECTORY, "node_modules/.bin", name), args, {
        cwd: temporaryDirectory,
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        encoding: "utf8",
        stdio: "pipe"
    });

const runAutolinking = (command) =>
    JSON.parse(
        runCommand("expo-modules-autolinking", [command, "-p", "android", "--json"])
    );

const getGeneratedPath = (filePath) => path.join(temporaryDirectory, "android", filePath);

const readGeneratedXml = (filePath) =>
    XML.readXMLAsync({ path: getGeneratedPath(`app/src/${filePath}`) });

const readApplication = async () =>
    (await readGeneratedXml("main/AndroidManifest.xml")).manifest.application[0];

const readPermissions = async (sourceSetDirectory) => {
    const manifestPath = path.join(sourceSetDirectory, "AndroidManifest.xml");
    if (!fs.existsSync(manifestPath)) return [];
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    return (manifest["uses-permission"] ?? []).map(({ $: attributes }) => ({
        name: attributes["android:name"].replace("android.permission.", ""),
        isRemoved: attributes["tools:node"] === "remove",
        maxSdkVersion: attributes["android:maxSdkVersion"]
    }));
};

let libraryDirectories;

/** Merges the app's and the autolinked libraries' manifests; Maven's are not on disk. */
const getMergedPermissions = async (buildType) => {
    const sourceSetDirectories = [
        ...libraryDirectories.map((directory) => path.join(directory, "src/main")),
        getGeneratedPath("app/src/main"),
        getGeneratedPath(`app/src/${buildType}`)
    ];
    const permissions = (
        await Promise.all(sourceSetDirectories.map(readPermissions))
    ).flat();
    // A later manifest has the higher priority.
    const permissionsByName = new Map(permissions.map((entry) => [entry.name, entry]));
    return [...permissionsByName.values()].filter(({ isRemoved }) => !isRemoved);
};

const getNames = (permissions) => permissions.map(({ name }) => name).sort();

beforeAll(() => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "wallturn-prebuild-"));
    for (const name of COPIED_PATHS) {
        fs.cpSync(
            path.join(PROJECT_DIRECTORY, name),
            path.join(temporaryDirectory, name),
            {
                recursive: true
            }
        );
    }
    fs.symlinkSync(
        path.join(PROJECT_DIRECTORY, "node_modules"),
        path.join(temporaryDirectory, "node_modules")
    );
    runCommand("expo", ["prebuild", "--platform", "android", "--no-install"]);

    const expoProjects = runAutolinking("resolve").modules.flatMap(
        ({ projects }) => projects
    );
    const reactNativeProjects = Object.values(
        runAutolinking("react-native-config").dependencies
    ).map(({ platforms }) => platforms.android);
    libraryDirectories = [...expoProjects, ...reactNativeProjects].map(
        ({ sourceDir }) => sourceDir
    );
}, 180000);

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

test("a release build requests only the permissions that a feature needs", async () => {
    expect(getNames(await getMergedPermissions("release"))).toEqual([
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_SPECIAL_USE",
        "RECEIVE_BOOT_COMPLETED",
        "SET_WALLPAPER",
        "VIBRATE",
        "WAKE_LOCK",
        "WRITE_EXTERNAL_STORAGE"
    ]);
});

test("docs/android.md has a table row for each release permission", async () => {
    const documentation = readProjectFile("docs/android.md");

    for (const name of getNames(await getMergedPermissions("release"))) {
        expect(documentation).toContain(`| \`${name}\``);
    }
});

test("a debug build keeps INTERNET for Metro", async () => {
    expect(getNames(await getMergedPermissions("debug"))).toContain("INTERNET");
});

test("removes ACCESS_NETWORK_STATE, which WorkManager also declares", async () => {
    expect(await readPermissions(getGeneratedPath("app/src/main"))).toContainEqual({
        name: "ACCESS_NETWORK_STATE",
        isRemoved: true
    });
});

test("limits WRITE_EXTERNAL_STORAGE to API 29 and below", async () => {
    expect(await getMergedPermissions("release")).toContainEqual(
        expect.objectContaining({ name: "WRITE_EXTERNAL_STORAGE", maxSdkVersion: "29" })
    );
});

test("disables backup and references the data extraction rules", async () => {
    expect((await readApplication()).$).toMatchObject({
        "android:allowBackup": "false",
        "android:dataExtractionRules": "@xml/data_extraction_rules"
    });
});

test("does not mirror the layout on a right-to-left phone", async () => {
    expect((await readApplication()).$["android:supportsRtl"]).toBe("false");
});

test.each(["cloud-backup", "device-transfer"])(
    "%s excludes all app data",
    async (section) => {
        const rules = await readGeneratedXml("main/res/xml/data_extraction_rules.xml");

        const [{ exclude }] = rules["data-extraction-rules"][section];

        expect(exclude.map(({ $ }) => `${$.domain}:${$.path}`)).toEqual(
            expect.arrayContaining(["root:.", "file:.", "database:.", "sharedpref:."])
        );
    }
);

test("raises the AsyncStorage limit in gradle.properties", () => {
    expect(readProjectFile(getGeneratedPath("gradle.properties"))).toMatch(
        /^AsyncStorage_db_size_in_MB=256$/m
    );
});

test("MainActivity is not recreated when the wallpaper changes the theme", async () => {
    const [activity] = (await readApplication()).activity;

    expect(activity.$["android:configChanges"].split("|")).toContain("assetsPaths");
});

test.each(["SEND", "SEND_MULTIPLE"])(
    "MainActivity accepts %s for images",
    async (action) => {
        const [activity] = (await readApplication()).activity;

        expect(activity["intent-filter"]).toContainEqual(
            expect.objectContaining({
                action: [{ $: { "android:name": `android.intent.action.${action}` } }],
                data: [{ $: { "android:mimeType": "image/*" } }]
            })
        );
    }
);

test.each(["modules/wallpaper", "react-native-zip-archive", "material-design-icons"])(
    "autolinks %s",
    (name) => {
        expect(libraryDirectories).toContainEqual(
            expect.stringContaining(`/${name}/android`)
        );
    }
);
