import "./browser/disablePerformanceTracks";
import "@expo/metro-runtime";
import "expo";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { createRoot } from "react-dom/client";

import Simulator from "./simulator/Simulator";

// A narrower window, such as the simulator's own frame, shows the app alone.
const MIN_SIMULATOR_WIDTH = 900;

const root = createRoot(document.getElementById("root"));

if (window.innerWidth >= MIN_SIMULATOR_WIDTH) {
    root.render(<Simulator />);
} else {
    // Skia's modules read CanvasKit as they are evaluated, so the app is required late.
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() =>
        require("./startPreview").startPreview(root)
    );
}
