import { commit } from "@/state/persistenceThunks";
import { changeRotation } from "@/state/reducers/rotationReducer";
import { changeScreen, setSource } from "@/state/reducers/screensReducer";
import { changeSession } from "@/state/reducers/sessionReducer";
import { changeSettings } from "@/state/reducers/settingsReducer";
import { selectCurrentPicture } from "@/state/selectors/rotation";
import { selectSource } from "@/state/selectors/schedule";

import { assertAlbumExists, assertPictureExists } from "./preconditions";
import { applyEdit } from "./wallpaper/applyEdit";
import { runChangeJob } from "./wallpaper/changeJob";
import { advanceScreen, applyDueChange } from "./wallpaper/screenChanges";

/** Shows the chosen source if it wins, also when Set now or Previous had replaced it. */
const showChosenSource =
    (screen, chosenId) =>
    (dispatch, getState, { services: { clock } }) => {
        const picture = selectCurrentPicture(getState(), screen);
        const isShown = [picture?.id, picture?.albumId].includes(chosenId);
        const isWinning = selectSource(getState(), screen, clock.now())?.id === chosenId;
        return dispatch(
            isWinning && !isShown
                ? advanceScreen({ screen, isManual: false })
                : applyDueChange({ screen, isHeld: !isWinning })
        );
    };

/**
 * Sets the default album or the single picture of `screens`; neither clears the source.
 * Choosing for Lock alone ends its mirroring. See `selectSource` for what wins.
 */
export const chooseSource =
    ({ screens, albumId = null, pictureId = null }) =>
    async (dispatch, getState) => {
        assertAlbumExists(getState(), albumId);
        assertPictureExists(getState(), pictureId);
        await dispatch(commit(setSource({ screens, albumId, pictureId })));
        const manualChanges = Object.fromEntries(
            screens.map((screen) => [
                screen,
                showChosenSource(screen, albumId ?? pictureId)
            ])
        );
        await dispatch(runChangeJob({ manualChanges }));
    };

/** `changes` holds ScreenConfig fields: trigger, interval, mirror, pause or effects. */
export const updateScreen = ({ screen, changes }) =>
    applyEdit(commit(changeScreen({ screen, changes })));

export const updateSettings = (changes) => applyEdit(commit(changeSettings(changes)));

export const dismissScreenError = (screen) =>
    commit(changeRotation({ screen, changes: { errorCode: null } }));

export const dismissOverdueWarning = () => changeSession({ wereChangesOverdue: false });
