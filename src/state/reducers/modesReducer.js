import { createSlice } from "@reduxjs/toolkit";

import { assignPriorities, moveByPriority, sortByPriority } from "@/rotation/priority";

import { removeAlbum } from "../actions";

const MODE_DEFAULTS = {
    enabled: false,
    active: false,
    homeAlbumId: null,
    lockAlbumId: null
};

const DEVICE_MODES = [
    { id: "6d1f0c52-3b7e-4c1a-9f64-0a5d2e8b7c01", kind: "dnd", name: "Do Not Disturb" },
    { id: "6d1f0c52-3b7e-4c1a-9f64-0a5d2e8b7c02", kind: "dark", name: "Dark theme" },
    { id: "6d1f0c52-3b7e-4c1a-9f64-0a5d2e8b7c03", kind: "charging", name: "Charging" }
];

const modesSlice = createSlice({
    name: "modes",
    initialState: assignPriorities(
        DEVICE_MODES.map((mode) => ({ ...MODE_DEFAULTS, ...mode }))
    ),
    reducers: {
        // A new mode goes first: switching by hand should outrank the device state.
        addManualMode: (modes, { payload: mode }) =>
            assignPriorities([
                { ...MODE_DEFAULTS, ...mode, kind: "manual", enabled: true },
                ...sortByPriority(modes)
            ]),
        changeMode: (modes, { payload: changes }) =>
            modes.map((mode) =>
                mode.id === changes.id ? { ...mode, ...changes } : mode
            ),
        removeManualMode: (modes, { payload: modeId }) =>
            modes.filter(({ id, kind }) => id !== modeId || kind !== "manual"),
        reorderMode: (modes, { payload: { modeId, offset } }) =>
            moveByPriority(modes, modeId, offset),
        setActiveManualMode: (modes, { payload: modeId }) => {
            for (const mode of modes) {
                mode.active = mode.kind === "manual" && mode.id === modeId;
            }
        }
    },
    extraReducers: (builder) =>
        builder.addCase(removeAlbum, (modes, { payload: { albumId } }) => {
            for (const mode of modes) {
                if (mode.homeAlbumId === albumId) mode.homeAlbumId = null;
                if (mode.lockAlbumId === albumId) mode.lockAlbumId = null;
            }
        })
});

export const {
    addManualMode,
    changeMode,
    removeManualMode,
    reorderMode,
    setActiveManualMode
} = modesSlice.actions;

export default modesSlice.reducer;
