import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useThumbnailCache } from "./useThumbnailCache";

/**
 * Returns the path of the design's thumbnail, or null until it is stored. A covered screen
 * requests nothing, which leaves the JavaScript thread to the viewer and the editor.
 */
export const useThumbnailPath = (design) => {
    const cache = useThumbnailCache();
    const isFocused = useIsFocused();
    const subscribe = useCallback(
        (onReady) => (isFocused ? cache.requestThumbnail(design, onReady) : () => {}),
        [cache, design, isFocused]
    );

    return useSyncExternalStore(subscribe, () => cache.getStoredPath(design));
};
