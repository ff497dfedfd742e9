const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TextDecoder } = require("node:util");

// CanvasKit must load inside the test realm: it rejects typed arrays from any other.
module.exports = async () => {
    global.TextDecoder = TextDecoder;
    global.CanvasKit = await initializeCanvasKit();
};
