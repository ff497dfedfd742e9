import { Skia } from "@shopify/react-native-skia";

import { drawDesign } from "@/designs/drawDesign";
import { runWithDisposal } from "@/rendering/skiaResources";

/**
 * Returns the drawing commands of the design's PNG as an SkPicture, scaled by `scale`.
 * Only the geometry is computed here; the GPU fills the pixels. The caller disposes it.
 */
export const recordDesign = (design, screenSize, scale) =>
    runWithDisposal((track) => {
        const recorder = track(Skia.PictureRecorder());
        const canvas = recorder.beginRecording();
        canvas.scale(scale, scale);
        drawDesign(canvas, design, screenSize);
        return recorder.finishRecordingAsPicture();
    });
