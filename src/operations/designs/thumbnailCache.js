import { delay, once } from "es-toolkit";

import { logError } from "@/utils/errors";

import { createThumbnailFiles } from "./thumbnailFiles";

// Rows that come into view more often than this belong to a fast scroll.
const SCROLL_SETTLE_MS = 100;

/**
 * Renders the requested thumbnails one per task, so that touch and scroll events run in
 * between. `onError` is called for the first failure; a later request tries again.
 */
export const createThumbnailCache = ({ services, screenSize, onError }) => {
    const { getPath, removeStaleFiles, writeFile } = createThumbnailFiles(
        services,
        screenSize
    );
    const storedPaths = new Set();
    const requests = new Set();
    const reportError = once(onError);
    let visibleDesigns = [];
    let hasScrolled = false;
    let isRunning = false;

    const markStored = (path) => {
        storedPaths.add(path);
        for (const request of requests) {
            if (request.path !== path) continue;
            requests.delete(request);
            request.onReady();
        }
    };

    const loadStoredPaths = once(async () =>
        (await removeStaleFiles()).forEach(markStored)
    );

    const waitUntilIdle = async () => {
        await delay(0);
        while (hasScrolled) {
            hasScrolled = false;
            await delay(SCROLL_SETTLE_MS);
        }
    };

    const renderNextRequest = async () => {
        const pendingRequests = [...requests];
        const request =
            pendingRequests.find(({ design }) => visibleDesigns.includes(design)) ??
            pendingRequests[0];
        try {
            await writeFile(request.design);
            markStored(request.path);
        } catch (error) {
            requests.delete(request);
            reportError(error);
        }
    };

    const processRequests = async () => {
        isRunning = true;
        await loadStoredPaths().catch(logError);
        while (requests.size > 0) {
            await waitUntilIdle();
            if (requests.size > 0) await renderNextRequest();
        }
        isRunning = false;
    };

    return {
        /** Returns the path of the design's thumbnail, or null until it is stored. */
        getStoredPath: (design) => {
            const path = getPath(design);
            return storedPaths.has(path) ? path : null;
        },

        /** Calls `onReady` once a missing thumbnail is stored. Returns a cancel function. */
        requestThumbnail: (design, onReady) => {
            const request = { design, path: getPath(design), onReady };
            if (!storedPaths.has(request.path)) requests.add(request);
            if (!isRunning) processRequests();
            return () => requests.delete(request);
        },

        /** Gives `designs` priority, and postpones rendering while they keep changing. */
        setVisibleDesigns: (designs) => {
            visibleDesigns = designs;
            hasScrolled = true;
        }
    };
};
