const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// A layer may import only the layers below it.
const LAYERS = [
    ["app", "src/App.js"],
    ["src/components"],
    ["src/hooks", "src/theme"],
    ["src/operations"],
    ["src/state"],
    ["src/rotation", "src/rendering", "src/designs"],
    ["src/services"],
    ["src/utils"]
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports run downwards only; see docs/architecture.md."
}));

const serviceZone = {
    target: LAYERS.flat().filter((path) => path !== "src/services"),
    from: ["src/services", "modules"],
    message: "Only index.js imports src/services; use the injected services."
};

const toolingZone = {
    target: ["index.js", "app", "src"],
    from: ["dev", "test", "scripts"],
    message: "Shipped code must not import development tooling."
};

module.exports = defineConfig([
    { ignores: ["android", "dist", "output", "test-results", ".ci/tools", "**/.expo"] },
    expoConfig,
    {
        settings: {
            "import/resolver": { typescript: { project: "jsconfig.json" } },
            "import/ignore": ["node_modules"]
        },
        rules: {
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                { zones: [...layerZones, serviceZone, toolingZone] }
            ],
            curly: ["error", "multi-line"],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error"
        }
    },
    {
        files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "test/**"],
        languageOptions: { globals: globals.node }
    },
    { files: ["test/**"], languageOptions: { globals: globals.jest } }
]);
