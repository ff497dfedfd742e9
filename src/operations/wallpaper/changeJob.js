import { commit } from "@/state/persistenceThunks";
import { changeRotation } from "@/state/reducers/rotationReducer";
import { selectHoldReason } from "@/state/selectors/schedule";
import { logError } from "@/utils/errors";
import { SCREENS } from "@/utils/screens";

import { WallpaperError } from "./WallpaperError";
import { readDevice } from "./readDevice";
import { renderAhead } from "./renderAhead";
import { applyDueChange } from "./screenChanges";
import { syncSystem } from "./syncSystem";

const recordFailure = (screen, error) => async (dispatch) => {
    logError(error);
    if (!(error instanceof WallpaperError)) return;
    const changes = { errorCode: error.code };
    await dispatch(commit(changeRotation({ screen, changes }))).catch(logError);
};

const changeScreens =
    ({ trigger, deadline, manualChanges }) =>
    async (dispatch, getState) => {
        const errors = {};
        for (const screen of SCREENS) {
            const isHeld = selectHoldReason(getState(), screen) !== null;
            const isLockEvent = trigger === "lock";
            try {
                await dispatch(
                    manualChanges[screen] ??
                        applyDueChange({ screen, isHeld, isLockEvent, deadline })
                );
            } catch (error) {
                errors[screen] = error;
                await dispatch(recordFailure(screen, error));
            }
        }
        return errors;
    };

/**
 * The one job behind every wallpaper change, from the screens and the background task.
 *
 * `manualChanges` maps a screen to the thunk that the user asked for; any other screen
 * gets the change that is due. `trigger` and `deadline` come from the native event.
 * Resolves to the errors by screen. Requires hydration.
 */
export const runChangeJob =
    ({ trigger, deadline, manualChanges = {} } = {}) =>
    (dispatch, getState, { wallpaperMutex }) =>
        wallpaperMutex.runExclusive(async () => {
            await dispatch(readDevice());
            const errors = await dispatch(
                changeScreens({ trigger, deadline, manualChanges })
            );
            await dispatch(syncSystem());
            await dispatch(renderAhead(deadline)).catch(logError);
            return errors;
        });
