const skiaEnums = require("@shopify/react-native-skia/lib/commonjs/skia/types");
const { createJiti } = require("jiti");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Returns the exports of React Native Skia that need no React, backed by CanvasKit. */
const loadSkia = async () => {
    const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
    const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");

    const CanvasKit = await initializeCanvasKit();
    return { ...skiaEnums, CanvasKit, Skia: JsiSkApi(CanvasKit) };
};

/**
 * Returns a synchronous `loadModule(modulePath)` for the project's ES modules, with
 * `modulePath` relative to the project root. `skia` is the result of `loadSkia()`; omit it
 * under `node --jitless`, which has no WebAssembly.
 */
const createModuleLoader = ({ skia = skiaEnums } = {}) => {
    const jiti = createJiti(__filename, {
        alias: { "@": path.join(PROJECT_DIRECTORY, "src") },
        virtualModules: { "@shopify/react-native-skia": skia },
        // The interop proxy would add its cost to every measured call.
        interopDefault: false
    });

    return (modulePath) => jiti(path.join(PROJECT_DIRECTORY, modulePath));
};

module.exports = { PROJECT_DIRECTORY, createModuleLoader, loadSkia };
