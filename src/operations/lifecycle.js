import { millisecondsInHour } from "date-fns/constants";

import { hydrateStore } from "@/state/persistenceThunks";
import { changeSession } from "@/state/reducers/sessionReducer";
import { selectLeadScreen } from "@/state/selectors/rotation";
import { selectForecast, selectHoldReason } from "@/state/selectors/schedule";
import { logError } from "@/utils/errors";
import { TEMPORARY_DIRECTORY } from "@/utils/paths";
import { SCREENS } from "@/utils/screens";

import { rescanFollowedAlbums } from "./import/rescan";
import { removeOrphanedFiles } from "./libraryTransaction";
import { runChangeJob } from "./wallpaper/changeJob";
import { readDevice } from "./wallpaper/readDevice";

// Longer than the delays that Android ordinarily gives an idle phone's jobs.
const OVERDUE_THRESHOLD_MS = 3 * millisecondsInHour;

const selectIsFarOverdue = (state, screen, now) => {
    const { errorCode } = state.rotation[selectLeadScreen(state, screen)];
    if (errorCode || selectHoldReason(state, screen)) return false;
    const { timerDueTime } = selectForecast(state, screen, now);
    return timerDueTime !== null && now - timerDueTime > OVERDUE_THRESHOLD_MS;
};

// Checked before the job, which applies the late change and so hides the evidence.
const detectOverdueChanges =
    () =>
    (dispatch, getState, { services: { clock } }) => {
        if (
            SCREENS.some((screen) => selectIsFarOverdue(getState(), screen, clock.now()))
        ) {
            dispatch(changeSession({ wereChangesOverdue: true }));
        }
    };

const removeStaleData =
    () =>
    (dispatch, getState, { services: { files }, persistence, libraryMutex }) =>
        libraryMutex.runExclusive(async () => {
            await files.remove(TEMPORARY_DIRECTORY);
            await dispatch(removeOrphanedFiles());
            await persistence.removeUnusedKeys();
        });

/** Call on each return to the foreground. Never rejects. */
export const resumeApp = () => async (dispatch, getState) => {
    if (getState().session.hydration !== "ready") return;
    try {
        await dispatch(readDevice());
        dispatch(detectOverdueChanges());
        await dispatch(runChangeJob());
        await dispatch(rescanFollowedAlbums());
    } catch (error) {
        logError(error);
    }
};

/** Call when the screens mount, and to retry a failed read. Never rejects. */
export const openApp = () => async (dispatch) => {
    // First, so that the screens find the screen size as soon as the state is loaded.
    await dispatch(readDevice()).catch(logError);
    if (!(await dispatch(hydrateStore()))) return;
    await dispatch(removeStaleData()).catch(logError);
    await dispatch(resumeApp());
};

/** Call on going to the background: renders ahead for stars set meanwhile. */
export const leaveApp = () => async (dispatch, getState) => {
    if (getState().session.hydration !== "ready") return;
    await dispatch(runChangeJob()).catch(logError);
};
