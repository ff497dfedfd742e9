import { hydrateStore } from "@/state/persistenceThunks";
import { logError } from "@/utils/errors";

import { rescanFollowedAlbums } from "./import/rescan";
import { activateManualMode } from "./modes";
import { runChangeJob } from "./wallpaper/changeJob";
import { showNextPicture, showPreviousPicture } from "./wallpaper/manualChanges";

// A tap's job skips the rescan, because the next tap has to wait for it.
const handleTrigger =
    ({ trigger, deadline, modeId }) =>
    async (dispatch) => {
        if (!(await dispatch(hydrateStore()))) return;
        switch (trigger) {
            case "next":
                await dispatch(showNextPicture("home", deadline));
                break;
            case "previous":
                await dispatch(showPreviousPicture("home", deadline));
                break;
            case "mode":
                await dispatch(activateManualMode(modeId ?? null, deadline));
                break;
            default:
                await dispatch(runChangeJob({ trigger, deadline }));
                await dispatch(rescanFollowedAlbums(deadline));
        }
    };

/** Connects the native triggers to the store. Call it once at every process start. */
export const registerTriggers =
    () =>
    (dispatch, getState, { services: { wallpaper } }) => {
        const handleEvent = (event) => dispatch(handleTrigger(event)).catch(logError);
        wallpaper.onLock(handleEvent);
        wallpaper.onTrigger(handleEvent);
        wallpaper.registerBackgroundTasks().catch(logError);
    };
