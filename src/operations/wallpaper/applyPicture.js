import { commit } from "@/state/persistenceThunks";
import { changeRotation, recordChange } from "@/state/reducers/rotationReducer";
import { setScreenUnrecorded } from "@/state/reducers/sessionReducer";
import { selectRenderedPath } from "@/state/selectors/rendering";
import { selectCurrentPicture } from "@/state/selectors/rotation";
import { selectSource } from "@/state/selectors/schedule";

import { WallpaperError } from "./WallpaperError";
import { ensureRenderedFile } from "./renderCache";

// The thunks here require `wallpaperMutex`.

const selectIsAlreadySet = (state, screen, path) =>
    state.rotation[screen].renderedPath === path &&
    !state.session.unrecordedScreens[screen];

/** Sets `picture` on the phone, then stores the actions that `getActions(path)` returns. */
const setAndRecord =
    ({ screen, picture, isForced, getActions }) =>
    async (dispatch, getState, { services: { wallpaper } }) => {
        const path = await dispatch(ensureRenderedFile(picture, screen));
        if (isForced || !selectIsAlreadySet(getState(), screen, path)) {
            const { crossfade } = getState().screens[screen];
            try {
                await wallpaper.setWallpaper(screen, path, { crossfade });
            } catch (cause) {
                throw new WallpaperError("setFailed", cause);
            }
            dispatch(setScreenUnrecorded({ screen, isUnrecorded: true }));
        }
        await dispatch(commit(...getActions(path)));
        dispatch(setScreenUnrecorded({ screen, isUnrecorded: false }));
    };

/**
 * Makes `picture` the screen's current picture and restarts its timer. `direction` is
 * that of `getHistoryAfterChange`; `extraActions` are stored in the same write.
 */
export const applyPicture =
    ({ screen, picture, direction = "new", extraActions = [], isForced = false }) =>
    (dispatch, getState, { services: { clock } }) => {
        const now = clock.now();
        const change = {
            screen,
            pictureId: picture.id,
            direction,
            sourceId: selectSource(getState(), screen, now)?.id ?? null,
            changedAt: new Date(now).toISOString()
        };
        const getActions = (renderedPath) => [
            recordChange({ ...change, renderedPath }),
            ...extraActions
        ];
        return dispatch(setAndRecord({ screen, picture, isForced, getActions }));
    };

/** Sets the current picture again if its crop, effects or the screen size changed. */
export const refreshCurrentPicture = (screen) => async (dispatch, getState) => {
    const state = getState();
    const picture = selectCurrentPicture(state, screen);
    if (!picture) return;
    if (selectIsAlreadySet(state, screen, selectRenderedPath(state, picture, screen))) {
        return;
    }
    const getActions = (renderedPath) => [
        changeRotation({ screen, changes: { renderedPath, errorCode: null } })
    ];
    await dispatch(setAndRecord({ screen, picture, getActions }));
};
