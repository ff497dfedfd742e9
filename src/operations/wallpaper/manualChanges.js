import { selectPicture } from "@/state/selectors/pictures";
import { selectLeadScreen } from "@/state/selectors/rotation";

import { WallpaperError } from "./WallpaperError";
import { applyPicture } from "./applyPicture";
import { runChangeJob } from "./changeJob";
import { advanceScreen, applyDueChange, rewindScreen } from "./screenChanges";

// Next and Previous resolve after a failure too, which Schedule reports in a banner.

export const showNextPicture = (screen, deadline) => (dispatch, getState) => {
    const leadScreen = selectLeadScreen(getState(), screen);
    const change = advanceScreen({ screen: leadScreen, isManual: true, deadline });
    return dispatch(runChangeJob({ deadline, manualChanges: { [leadScreen]: change } }));
};

export const showPreviousPicture = (screen, deadline) => (dispatch, getState) => {
    const leadScreen = selectLeadScreen(getState(), screen);
    const change = rewindScreen({ screen: leadScreen, deadline });
    return dispatch(runChangeJob({ deadline, manualChanges: { [leadScreen]: change } }));
};

/** Repeats the screen's failed change: the one that is still due, or else a Next. */
export const retryChange = (screen) => async (dispatch, getState) => {
    const manualChanges = { [screen]: applyDueChange({ screen }) };
    const errors = await dispatch(runChangeJob({ manualChanges }));
    if (!errors[screen] && getState().rotation[screen].errorCode) {
        await dispatch(showNextPicture(screen));
    }
};

const forcePicture = (screen, pictureId) => async (dispatch, getState) => {
    const picture = selectPicture(getState(), pictureId);
    if (!picture) throw new WallpaperError("unreadable");
    await dispatch(applyPicture({ screen, picture, isForced: true }));
};

/** Shows one picture on `screens` until their next trigger. Rejects if one fails. */
export const setPictureNow =
    ({ pictureId, screens }) =>
    async (dispatch) => {
        const manualChanges = Object.fromEntries(
            screens.map((screen) => [screen, forcePicture(screen, pictureId)])
        );
        const errors = await dispatch(runChangeJob({ manualChanges }));
        const failedScreen = screens.find((screen) => errors[screen]);
        if (failedScreen) throw errors[failedScreen];
    };
