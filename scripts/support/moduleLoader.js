const skiaEnums = require("@shopify/react-native-skia/lib/commonjs/skia/types");
const { createJiti } = require("jiti");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const BYTES_PER_PIXEL = 4;

/**
 * Returns a `MakeSurface` with premultiplied alpha, as `Skia.Surface.Make` has on Android.
 * CanvasKit's own is unpremultiplied, which takes a slower path for every shape.
 */
const createSurfaceFactory = (CanvasKit) => (width, height) => {
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    pixels.toTypedArray().fill(0);
    const imageInfo = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB
    };
    const surface = CanvasKit.MakeRasterDirectSurface(
        imageInfo,
        pixels,
        width * BYTES_PER_PIXEL
    );
    surface.dispose = () => {
        surface.delete();
        CanvasKit.Free(pixels);
    };
    return surface;
};

/** Returns the exports of React Native Skia that need no React, backed by CanvasKit. */
const loadSkia = async () => {
    const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
    const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");

    const CanvasKit = await initializeCanvasKit();
    const Skia = JsiSkApi({ ...CanvasKit, MakeSurface: createSurfaceFactory(CanvasKit) });
    return { ...skiaEnums, CanvasKit, Skia };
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
