import { isChangeDue } from "@/rotation/dueTimes";
import { commit } from "@/state/persistenceThunks";
import { changeRotation } from "@/state/reducers/rotationReducer";
import { selectPicture } from "@/state/selectors/pictures";
import { selectSource } from "@/state/selectors/schedule";

import { isNearDeadline } from "../deadline";
import { applyPicture, refreshCurrentPicture } from "./applyPicture";
import { getNextCandidates, getPreviousCandidates } from "./candidates";

// What a job can do to one screen. The thunks here require `wallpaperMutex`.

const applyFirstReadable =
    ({ screen, candidates, deadline }) =>
    async (dispatch, getState, { services: { clock } }) => {
        let lastError = null;
        for (const { pictureId, ...options } of candidates) {
            const picture = selectPicture(getState(), pictureId);
            try {
                await dispatch(applyPicture({ screen, picture, ...options }));
                return;
            } catch (error) {
                const canSkip =
                    error.code === "unreadable" && !isNearDeadline(clock, deadline);
                if (!canSkip) throw error;
                lastError = error;
            }
        }
        if (lastError) throw lastError;
    };

export const advanceScreen =
    ({ screen, isManual, deadline }) =>
    async (dispatch, getState, { services: { clock, random } }) => {
        const source = selectSource(getState(), screen, clock.now());
        const candidates = getNextCandidates(getState(), {
            screen,
            source,
            isManual,
            random
        });
        await dispatch(applyFirstReadable({ screen, candidates, deadline }));
    };

export const rewindScreen =
    ({ screen, deadline }) =>
    (dispatch, getState) => {
        const candidates = getPreviousCandidates(getState(), screen);
        return dispatch(applyFirstReadable({ screen, candidates, deadline }));
    };

/** Advances the screen if a change is due, else keeps its current picture up to date. */
export const applyDueChange =
    ({ screen, isHeld = false, isLockEvent = false, deadline }) =>
    async (dispatch, getState, { services: { clock } }) => {
        const now = clock.now();
        const commitChanges = (changes) =>
            dispatch(commit(changeRotation({ screen, changes })));
        const source = selectSource(getState(), screen, now);
        const { lastChangedAt, sourceId } = getState().rotation[screen];

        // Stored, or a clock that was set back would postpone the timer at every job.
        if (Date.parse(lastChangedAt) > now) {
            await commitChanges({ lastChangedAt: new Date(now).toISOString() });
        }
        // The same album counts as a new source when it resolves again after a gap.
        if (!source && sourceId) await commitChanges({ sourceId: null });

        const config = getState().screens[screen];
        const rotation = getState().rotation[screen];
        // A hold stops Home, and a mirrored Lock only catches up with Home.
        const isDue =
            source &&
            (!isHeld || config.mirrorHome) &&
            isChangeDue({ source, config, rotation, now, isLockEvent });
        await dispatch(
            isDue
                ? advanceScreen({ screen, isManual: false, deadline })
                : refreshCurrentPicture(screen)
        );
    };
