import { selectSource } from "@/state/selectors/schedule";
import { SCREENS } from "@/utils/screens";

import { runChangeJob } from "./changeJob";
import { applyDueChange } from "./screenChanges";

/**
 * Runs the thunk `edit`, then the change job. A screen changes at once, even during a
 * hold, when the edit gave it another source or removed its current picture.
 */
export const applyEdit =
    (edit, deadline) =>
    async (dispatch, getState, { services: { clock } }) => {
        const stateBefore = getState();
        const result = await dispatch(edit);
        const state = getState();
        const now = clock.now();

        const isAffected = (screen) =>
            selectSource(state, screen, now)?.id !==
                selectSource(stateBefore, screen, now)?.id ||
            (!state.rotation[screen].currentPictureId &&
                stateBefore.rotation[screen].currentPictureId !== null);
        const manualChanges = Object.fromEntries(
            SCREENS.filter(isAffected).map((screen) => [
                screen,
                applyDueChange({ screen, deadline })
            ])
        );
        await dispatch(runChangeJob({ deadline, manualChanges }));
        return result;
    };
