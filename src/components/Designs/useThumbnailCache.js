import { useStore } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { createThumbnailCache } from "@/operations/designs/thumbnailCache";
import { showMessage } from "@/state/reducers/sessionReducer";

const ERROR_MESSAGE = "Some previews couldn’t be saved. Check your free storage.";

// Two caches would write and delete each other's files.
const cachesByStore = new WeakMap();

const getThumbnailCache = (store, services) => {
    if (!cachesByStore.has(store)) {
        const cache = createThumbnailCache({
            services,
            screenSize: store.getState().session.screenSize,
            onError: () => store.dispatch(showMessage(ERROR_MESSAGE))
        });
        cachesByStore.set(store, cache);
    }
    return cachesByStore.get(store);
};

/** Returns the app's one cache of design thumbnails. */
export const useThumbnailCache = () => getThumbnailCache(useStore(), useServices());
