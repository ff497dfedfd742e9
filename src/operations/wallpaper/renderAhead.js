import { advanceQueue } from "@/rotation/queue";
import { storeQueue } from "@/state/actions";
import { commit } from "@/state/persistenceThunks";
import { selectPicture } from "@/state/selectors/pictures";
import { selectRenderedPath } from "@/state/selectors/rendering";
import { selectLeadScreen, selectQueue } from "@/state/selectors/rotation";
import { selectForecast } from "@/state/selectors/schedule";
import { logError } from "@/utils/errors";
import { SCREENS } from "@/utils/screens";

import { isNearDeadline } from "../deadline";
import { selectQueueContext } from "./candidates";
import { ensureRenderedFile, pruneRenderedFiles } from "./renderCache";

/** Resolves to the id that `source` gives next, storing a shuffle that decides it. */
const peekPictureId =
    (screen, { albumId, pictureId }) =>
    async (dispatch, getState, { services: { random } }) => {
        if (pictureId) return pictureId;
        const context = selectQueueContext(getState(), { screen, albumId, random });
        const pick = advanceQueue(selectQueue(getState(), screen, albumId), {
            ...context,
            isManual: false
        });
        // A sequential cycle that started early would postpone a picture added meanwhile.
        if (context.album.order === "shuffle") {
            const queue = { ...pick.queue, position: pick.queue.position - 1 };
            await dispatch(commit(storeQueue({ screen, albumId, queue })));
        }
        return pick.pictureId;
    };

/** Returns the current source and, if no timer comes first, that of the next boundary. */
const selectUpcomingSources = (state, screen, now) => {
    const { source, timerDueTime, nextBoundary } = selectForecast(state, screen, now);
    const isBoundaryNext =
        nextBoundary && nextBoundary.time <= (timerDueTime ?? Infinity);
    return [source, isBoundaryNext && nextBoundary.source].filter(Boolean);
};

/**
 * Renders what the next trigger will show, and evicts all else but the current and the
 * adjacent history pictures: at most five files a screen. Requires `wallpaperMutex`.
 */
export const renderAhead =
    (deadline) =>
    async (dispatch, getState, { services: { clock } }) => {
        const retainedPaths = [];
        const retainPicture = (picture, screen) => {
            if (picture) {
                retainedPaths.push(selectRenderedPath(getState(), picture, screen));
            }
        };

        for (const screen of SCREENS) {
            const leadScreen = selectLeadScreen(getState(), screen);
            const { history, forwardHistory } = getState().rotation[leadScreen];
            retainPicture(selectPicture(getState(), history.at(-1)), screen);
            retainPicture(selectPicture(getState(), forwardHistory.at(-1)), screen);

            for (const source of selectUpcomingSources(getState(), screen, clock.now())) {
                const pictureId = await dispatch(peekPictureId(leadScreen, source));
                const picture = selectPicture(getState(), pictureId);
                retainPicture(picture, screen);
                if (isNearDeadline(clock, deadline)) continue;
                // A failure is reported by the change that needs this file.
                await dispatch(ensureRenderedFile(picture, screen)).catch(logError);
            }
        }
        await dispatch(pruneRenderedFiles(retainedPaths));
    };
