import { createAlbum } from "@/operations/albums";
import { importPhotos } from "@/operations/import/importPhotos";
import { openApp } from "@/operations/lifecycle";
import { chooseSource } from "@/operations/schedule";
import { registerTriggers } from "@/operations/triggers";
import { createStore } from "@/state/store";

import { createFakeServices } from "./fakeServices";
import { createPhotos } from "./photos";

/** Creates an album of picked photos through the real import, and returns its id. */
export const addTestAlbum = async (
    { store, services },
    { name = "Album", order = "shuffle", pictureCount = 0, photos } = {}
) => {
    const albumId = await store.dispatch(createAlbum({ name, order, directory: null }));
    const cachedPhotos = services.pickers.cachePhotos(
        photos ?? createPhotos(pictureCount)
    );
    if (cachedPhotos.length > 0) {
        await store.dispatch(importPhotos({ albumId, photos: cachedPhotos }));
    }
    return albumId;
};

/** Starts a process the way a native trigger does: nothing is read until it fires. */
export const startBackgroundStore = (services) => {
    const store = createStore(services);
    store.dispatch(registerTriggers());
    return { store, services };
};

/**
 * Starts the app without its screens. Passing the `services` of an earlier store
 * restarts it on the same phone. With `pictureCount`, an album is created and chosen
 * for `screens`.
 */
export const createTestStore = async ({
    services = createFakeServices(),
    pictureCount = 0,
    screens = ["home"],
    ...albumOptions
} = {}) => {
    const { store } = startBackgroundStore(services);
    await store.dispatch(openApp());
    if (pictureCount === 0) {
        return { store, services };
    }

    const albumId = await addTestAlbum(
        { store, services },
        { pictureCount, ...albumOptions }
    );
    if (screens.length > 0) {
        await store.dispatch(chooseSource({ screens, albumId }));
    }
    return { store, services, albumId };
};
