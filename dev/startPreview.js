import { router } from "expo-router";

import App from "@/App";
import { resumeApp } from "@/operations/lifecycle";
import { registerTriggers } from "@/operations/triggers";
import { createStore } from "@/state/store";

import { addAlbum } from "./addAlbum";
import SystemBars from "./browser/SystemBars";
import { createBrowserServices } from "./browser/browserServices";
import { createSamplePhotos } from "./browser/samplePhotos";
import { openTables } from "./browser/tables";
import { findActionCreator } from "./findActionCreator";

const ALARM_POLL_INTERVAL_MS = 5000;

/**
 * Runs the app on the stand-ins, and exposes `window.preview` to the simulator and to
 * Playwright. Playwright may set `window.previewOptions` before the page loads.
 */
export const startPreview = async (root) => {
    const { getTable, flushWrites } = await openTables();
    const services = createBrowserServices({ getTable, ...window.previewOptions });
    let store;
    let launchCount = 0;

    const launchApp = () => {
        launchCount += 1;
        store = createStore(services);
        store.dispatch(registerTriggers());
        root.render(
            <>
                <App key={launchCount} store={store} services={services} />
                <SystemBars clock={services.clock} />
            </>
        );
    };

    launchApp();
    setInterval(services.wallpaper.fireDueAlarm, ALARM_POLL_INTERVAL_MS);

    window.preview = {
        services,
        flushWrites,
        launchApp,
        createSamplePhotos,
        resumeApp: () => store.dispatch(resumeApp()),
        getState: () => store.getState(),
        dispatch: (name, ...args) => store.dispatch(findActionCreator(name)(...args)),
        navigate: (url) => router.navigate(url),
        addAlbum: (options) => addAlbum({ store, services }, options)
    };
};
