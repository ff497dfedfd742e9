import { configureStore } from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";
import { memoize } from "es-toolkit";

import { createPersistence } from "./persistence";
import rootReducer from "./reducers";

/**
 * Creates the one store that the screens and the background task share.
 *
 * Code that needs several mutexes takes them in this order: an album's import mutex,
 * `libraryMutex`, `wallpaperMutex`. None is reentrant.
 */
export const createStore = (services) => {
    const extraArgument = {
        services,
        persistence: createPersistence(services.storage, () => store),
        getImportMutex: memoize(() => new Mutex()),
        libraryMutex: new Mutex(),
        wallpaperMutex: new Mutex()
    };
    const store = configureStore({
        reducer: rootReducer,
        // Both checks walk the whole library on every action.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false
            })
    });
    return store;
};
