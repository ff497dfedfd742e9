import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useDisposal } from "@/hooks/useDisposal";

import { recordDesign } from "./recordDesign";

const FRAME_MS = 17;
// Frames stop in the background, which must not count as a slow update.
const MAX_PAUSE_MS = 500;

/**
 * Returns an SkPicture of the design, or undefined before the first one is recorded.
 *
 * Recording blocks the JavaScript thread and drawing blocks the main thread. An update that
 * overruns a frame is followed by a pause of the same length, and the changes made meanwhile
 * are coalesced, so that a slider keeps moving on the slowest template.
 */
export const useDesignPicture = (design, screenSize, scale) => {
    const [recording, setRecording] = useState(null);
    const nextStartTimeRef = useRef(0);
    const isStale = recording?.design !== design || recording.scale !== scale;
    useDisposal(recording?.picture);

    const recordLatestDesign = useEffectEvent(() => {
        const startTime = performance.now();
        const picture = recordDesign(design, screenSize, scale);
        setRecording({ design, scale, picture, startTime });
    });

    // The next frame begins only after the main thread has drawn the picture.
    useEffect(() => {
        if (!recording) return;
        const requestId = requestAnimationFrame(() => {
            const now = performance.now();
            const overrunMs = now - recording.startTime - FRAME_MS;
            nextStartTimeRef.current = now + Math.min(overrunMs, MAX_PAUSE_MS);
        });
        return () => cancelAnimationFrame(requestId);
    }, [recording]);

    useEffect(() => {
        if (!isStale) return;
        const recordWhenDue = () => {
            if (performance.now() >= nextStartTimeRef.current) recordLatestDesign();
            else requestId = requestAnimationFrame(recordWhenDue);
        };
        let requestId = requestAnimationFrame(recordWhenDue);
        return () => cancelAnimationFrame(requestId);
    }, [isStale, recording]);

    return recording?.picture;
};
