import { uniq } from "es-toolkit";

import { parseManifest, serializeManifest } from "@/operations/backup/manifest";
import { isChangeDue } from "@/rotation/dueTimes";
import { getStorageKeys, readStoredState, selectStoredState } from "@/state/records";
import { selectAlbumPictures, selectAllPictures } from "@/state/selectors/pictures";
import { selectRenderedPath } from "@/state/selectors/rendering";
import { selectCurrentPicture } from "@/state/selectors/rotation";
import {
    selectForecast,
    selectHoldReason,
    selectSource
} from "@/state/selectors/schedule";
import { SCREENS } from "@/utils/screens";

const MAX_RENDERED_FILE_COUNT = 10;

/** Holds at any moment, also right after a kill. */
export const expectValidStorage = async ({ storage, files }) => {
    const state = await readStoredState(storage);
    const createdAt = new Date(0).toISOString();
    expect(parseManifest(serializeManifest({ state, createdAt })).state).toEqual(state);

    const paths = selectAllPictures(state).map(({ localPath }) => localPath);
    expect(files.getPaths("pictures")).toEqual(expect.arrayContaining(paths));

    for (const { id } of state.albums) {
        const pictures = selectAlbumPictures(state, id);
        const sourceKeys = pictures.map(({ sourceKey }) => sourceKey);
        const times = pictures.map(({ addedAt }) => addedAt);
        expect(sourceKeys).toEqual(uniq(sourceKeys));
        expect(times).toEqual(uniq(times).sort());
    }
};

/** Holds once every operation has settled. */
export const expectIdleStore = async ({ storage }, state) => {
    expect(await readStoredState(storage)).toEqual(selectStoredState(state));
    expect(state.session.imports).toEqual({});
};

/** Holds after a job without a fault, for the screens in `recordedScreens`. */
export const expectWallpapersToMatch = ({ wallpaper }, state, recordedScreens) => {
    for (const screen of recordedScreens) {
        const picture = selectCurrentPicture(state, screen);
        if (!picture) continue;
        const expectedPath = selectRenderedPath(state, picture, screen);
        expect(state.rotation[screen].renderedPath).toBe(expectedPath);
        expect(wallpaper.getDeviceState()[screen].path).toBe(expectedPath);
    }
};

/** Holds after a job without a fault: nothing is due, and the next trigger is armed. */
export const expectRotationToContinue = ({ clock, files, wallpaper }, state) => {
    const now = clock.now();
    const { alarm, isLockMonitorRunning } = wallpaper.getDeviceState();
    for (const screen of SCREENS) {
        const config = state.screens[screen];
        const rotation = state.rotation[screen];
        const source = selectSource(state, screen, now);
        const isHeld = selectHoldReason(state, screen) !== null;
        if (source && (!isHeld || config.mirrorHome)) {
            const job = { source, config, rotation, now, isLockEvent: false };
            expect(isChangeDue(job)).toBe(false);
        }
        if (isHeld) continue;

        const forecast = selectForecast(state, screen, now);
        const dueTimes = [forecast.timerDueTime, forecast.nextBoundary?.time];
        for (const dueTime of dueTimes.filter(Boolean)) {
            expect(alarm.time).toBeLessThanOrEqual(dueTime);
        }
        if (forecast.changesOnLock) expect(isLockMonitorRunning).toBe(true);
    }
    expect(files.getPaths("rendered").length).toBeLessThanOrEqual(
        MAX_RENDERED_FILE_COUNT
    );
};

/** Holds after a launch without a fault. */
export const expectNoStaleData = async ({ storage, files }, state) => {
    const picturePaths = selectAllPictures(state).map(({ localPath }) => localPath);
    expect(files.getPaths().filter((path) => !path.startsWith("rendered/"))).toEqual(
        picturePaths.sort()
    );
    expect((await storage.getKeys()).sort()).toEqual(getStorageKeys(state).sort());
};
