import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useDisposal } from "@/hooks/useDisposal";

import { recordDesign } from "./recordDesign";

/**
 * Returns an SkPicture of the design, or null before the first one is recorded. Changes
 * are coalesced, and each recording is followed by a pause of its own duration, so a
 * dragged slider leaves half of the JavaScript thread free on any template.
 */
export const useDesignPicture = (design, screenSize, scale) => {
    const [picture, setPicture] = useState(null);
    const timeoutIdRef = useRef(null);
    const nextStartTimeRef = useRef(0);

    const recordLatestDesign = useEffectEvent(() => {
        timeoutIdRef.current = null;
        const startTime = performance.now();
        setPicture(recordDesign(design, screenSize, scale));
        const endTime = performance.now();
        nextStartTimeRef.current = endTime + (endTime - startTime);
    });

    useEffect(() => {
        const delayMs = Math.max(0, nextStartTimeRef.current - performance.now());
        timeoutIdRef.current ??= setTimeout(() => recordLatestDesign(), delayMs);
    }, [design, screenSize, scale]);

    useEffect(
        () => () => {
            clearTimeout(timeoutIdRef.current);
            timeoutIdRef.current = null;
        },
        []
    );

    useDisposal(picture);

    return picture;
};
