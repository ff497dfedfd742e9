import { commit } from "@/state/persistenceThunks";
import {
    addManualMode,
    changeMode,
    removeManualMode,
    reorderMode,
    setActiveManualMode
} from "@/state/reducers/modesReducer";
import { MAX_MANUAL_MODE_COUNT } from "@/utils/limits";
import { parseName } from "@/utils/names";

import { assertAlbumExists, assertBelowLimit } from "./preconditions";
import { applyEdit } from "./wallpaper/applyEdit";

const selectManualModes = (state) => state.modes.filter(({ kind }) => kind === "manual");

/**
 * Changes `name`, `enabled`, `homeAlbumId` or `lockAlbumId` of the mode with `id`, or
 * without one adds a manual mode with the highest priority. Resolves to the mode's id.
 */
export const saveMode =
    ({ id, ...changes }) =>
    async (dispatch, getState, { services: { random } }) => {
        const mode = { ...changes, id: id ?? random.createId() };
        if (!id || "name" in changes) mode.name = parseName(changes.name);
        assertAlbumExists(getState(), mode.homeAlbumId);
        assertAlbumExists(getState(), mode.lockAlbumId);
        if (!id) {
            const modeCount = selectManualModes(getState()).length;
            assertBelowLimit(modeCount, MAX_MANUAL_MODE_COUNT, "modes of your own");
        }
        await dispatch(applyEdit(commit(id ? changeMode(mode) : addManualMode(mode))));
        return mode.id;
    };

export const deleteMode = (modeId) => applyEdit(commit(removeManualMode(modeId)));

/** An `offset` of -1 moves the mode one step up, towards winning. */
export const moveMode = ({ modeId, offset }) =>
    applyEdit(commit(reorderMode({ modeId, offset })));

/** Makes one manual mode the active one; null returns to the normal schedule. */
export const activateManualMode = (modeId, deadline) => async (dispatch, getState) => {
    // A pinned shortcut or a routine can outlive its mode.
    const isKnown = selectManualModes(getState()).some(({ id }) => id === modeId);
    if (modeId !== null && !isKnown) return;
    await dispatch(applyEdit(commit(setActiveManualMode(modeId)), deadline));
};
