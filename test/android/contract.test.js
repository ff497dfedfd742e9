import { XML } from "expo/config-plugins";
import path from "node:path";

import { DARK_COLORS, LIGHT_COLORS } from "@/theme/tokens";

import {
    MODULE_DIRECTORY,
    findEnumValues,
    getKotlinSignatures,
    readKotlinFile
} from "./support/kotlinSource";
import {
    findCaptures,
    readAllText,
    readProjectFile,
    readProjectFiles
} from "./support/projectFiles";

const kotlinSource = readAllText(`${MODULE_DIRECTORY}/java`);
const manifestSource = readProjectFile(`${MODULE_DIRECTORY}/AndroidManifest.xml`);
const resourceFiles = readProjectFiles(`${MODULE_DIRECTORY}/res`);
const adapterSource = readAllText("src/services");

const COMPONENT_CLASS_PATTERN =
    /^class (\w+) : (?:Activity|AppWidgetProvider|BroadcastReceiver|\w*Service)\(/gm;

// Kotlin's default imports, and members of a superclass or of the module DSL.
const IMPLICIT_NAMES = `Any AsyncFunction Boolean ByteArray Double Engine Float HashMap
    IllegalStateException Int IntArray List Long Map Name OnActivityEntersForeground Pair
    Runnable RuntimeException String Suppress Synchronized System Throwable Unit
    Volatile`.split(/\s+/);

/** Returns "type/name" for each resource that the module defines. */
const getDefinedResources = () =>
    resourceFiles.flatMap(({ filePath, text }) => {
        const { dir: directory, name } = path.parse(filePath);
        if (directory.startsWith("values")) {
            const elements = [...text.matchAll(/^ {4}<(\w+) name="(\w+)"/gm)];
            return elements.map(([, type, valueName]) => `${type}/${valueName}`);
        }
        return [`${directory}/${name}`, ...findCaptures(text, /"@\+(id\/\w+)"/g)];
    });

const getReferencedResources = () => {
    const xmlSource = [manifestSource, ...resourceFiles.map(({ text }) => text)].join(
        "\n"
    );
    return [
        ...findCaptures(xmlSource, /[">]@(\w+\/\w+)/g),
        ...findCaptures(kotlinSource, /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) =>
            reference.replace(".", "/")
        )
    ];
};

const isDeclaredInLibrary = (qualifiedName, libraryDirectory) => {
    const { dir: packagePath, name } = path.parse(qualifiedName.replaceAll(".", "/"));
    const packageSource = readAllText(
        `node_modules/${libraryDirectory}/src/main/java/${packagePath}`
    );
    return new RegExp(`\\b(?:class|interface|object|fun)\\b.*[ .]${name}\\b`).test(
        packageSource
    );
};

describe("JavaScript and Kotlin", () => {
    test("use the same module name", () => {
        const moduleIndex = readProjectFile("modules/wallpaper/index.js");
        const [, kotlinName] = kotlinSource.match(/ Name\("(\w+)"\)/);

        expect(moduleIndex).toContain(`requireNativeModule("${kotlinName}")`);
    });

    test("use the same function names", () => {
        expect(findCaptures(adapterSource, /WallpaperModule\.(\w+)\(/g)).toEqual(
            Object.keys(getKotlinSignatures()).sort()
        );
    });

    test("use the same keys in the task data", () => {
        const [, destructuredKeys] = adapterSource.match(/\{ data: \{ (.+?) \} \}/);

        expect(destructuredKeys.split(", ").sort()).toEqual(
            findCaptures(readKotlinFile("TriggerDispatcher"), /put\w+\("(\w+)"/g)
        );
    });

    test("use the same crossfade statuses", () => {
        expect(findEnumValues(readKotlinFile("LiveWallpaper"))).toEqual([
            "active",
            "needsSetup",
            "unavailable"
        ]);
    });

    test("use the same keys in a directory entry", () => {
        expect(findCaptures(readKotlinFile("DocumentTree"), /"(\w+)" to /g)).toEqual([
            "id",
            "isDirectory",
            "modifiedAt",
            "name",
            "size",
            "uri"
        ]);
    });

    test("use the same error code for lost access", () => {
        const [, errorCode] = kotlinSource.match(/class AccessLostException[^"]+"(\w+)"/);

        expect(readAllText("src/operations")).toContain(`"${errorCode}"`);
    });

    test.each([
        ["values", LIGHT_COLORS],
        ["values-night", DARK_COLORS]
    ])("use the same colours in %s", (directory, themeColors) => {
        const colorsXml = readProjectFile(
            `${MODULE_DIRECTORY}/res/${directory}/colors.xml`
        );
        const opaqueColors = findCaptures(colorsXml, />(#\w{6})</g);

        expect(Object.values(themeColors)).toEqual(expect.arrayContaining(opaqueColors));
    });
});

describe("the native module", () => {
    test("declares exactly its component classes in the manifest", () => {
        expect(
            findCaptures(manifestSource, /"app\.wallturn\.wallpaper\.(\w+)"/g)
        ).toEqual(findCaptures(kotlinSource, COMPONENT_CLASS_PATTERN));
    });

    test.each(["expo-module.config.json", "android/proguard-rules.pro"])(
        "has the class that %s names",
        (fileName) => {
            const text = readProjectFile(`modules/wallpaper/${fileName}`);
            const [className] = findCaptures(text, /app\.wallturn\.wallpaper\.(\w+)/g);

            expect(readKotlinFile(className)).toMatch(
                new RegExp(`^class ${className}\\b`, "m")
            );
        }
    );

    test("imports or declares every class that a Kotlin file names", () => {
        const declaredNames = findCaptures(kotlinSource, /\b(?:class|object) (\w+)/g);
        const unresolvedNames = readProjectFiles(`${MODULE_DIRECTORY}/java`).flatMap(
            ({ filePath, text }) => {
                const importedNames = findCaptures(text, /^import .+\.(\w+)$/gm);
                const code = text.replace(/\/\*[^]*?\*\/|\/\/.*|".*?"|^import .*/gm, "");
                const knownNames = [
                    ...IMPLICIT_NAMES,
                    ...declaredNames,
                    ...importedNames
                ];
                return findCaptures(code, /(?<![\w.])([A-Z]\w*[a-z]\w*)/g)
                    .filter((name) => !knownNames.includes(name))
                    .map((name) => `${path.basename(filePath)}: ${name}`);
            }
        );

        expect(unresolvedNames).toEqual([]);
    });

    test.each([
        ["com.facebook.react", "react-native/ReactAndroid"],
        ["expo.modules", "expo-modules-core/android"]
    ])("imports from %s only what %s declares", (packagePrefix, libraryDirectory) => {
        const importedNames = findCaptures(kotlinSource, /^import (.+)$/gm).filter(
            (name) => name.startsWith(packagePrefix)
        );

        expect(importedNames).not.toEqual([]);
        expect(
            importedNames.filter((name) => !isDeclaredInLibrary(name, libraryDirectory))
        ).toEqual([]);
    });

    test("depends on React Native, which expo-modules-core does not export", () => {
        expect(readProjectFile("modules/wallpaper/android/build.gradle")).toContain(
            "implementation 'com.facebook.react:react-android'"
        );
    });

    test("defines every resource that it references", () => {
        expect(getDefinedResources()).toEqual(
            expect.arrayContaining(getReferencedResources())
        );
    });

    test.each(resourceFiles)("has well-formed XML in $filePath", async ({ text }) => {
        expect(Object.keys(await XML.parseXMLAsync(text))).toHaveLength(1);
    });

    test("exports only services that a system permission guards", async () => {
        const { manifest } = await XML.parseXMLAsync(manifestSource);
        const [{ activity, receiver, service }] = manifest.application;

        const exportedPermissions = [...activity, ...receiver, ...service]
            .filter(({ $ }) => $["android:exported"] !== "false")
            .map(({ $ }) => $["android:permission"]);

        expect(exportedPermissions).toEqual([
            "android.permission.BIND_WALLPAPER",
            "android.permission.BIND_QUICK_SETTINGS_TILE"
        ]);
    });
});
