const preset = require("jest-expo/android/jest-preset");

const ESM_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "expo",
    "@expo",
    "@shopify",
    "@reduxjs",
    "react-redux",
    "immer",
    "reanimated-color-picker",
    "standard-navigation",
    "d3-",
    "delaunator",
    "internmap",
    "robust-predicates",
    "uuid"
];

module.exports = {
    preset: "jest-expo/android",
    testEnvironment: "<rootDir>/test/support/environment.js",
    testMatch: ["<rootDir>/test/**/*.test.js"],
    // The default leaves one core idle, which is half of a CI machine.
    maxWorkers: "100%",
    // The first screen test of a run transforms React Native with a cold cache.
    testTimeout: 180000,
    setupFiles: [
        "<rootDir>/test/support/loadCanvasKit.js",
        "@shopify/react-native-skia/jestSetup.js",
        "<rootDir>/test/support/setupScreenMocks.js"
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/failOnConsole.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`]
};
