import { createSlice } from "@reduxjs/toolkit";

const settingsSlice = createSlice({
    name: "settings",
    initialState: { pauseOnBatterySaver: false },
    reducers: {
        changeSettings: (settings, { payload: changes }) => ({ ...settings, ...changes })
    }
});

export const { changeSettings } = settingsSlice.actions;

export default settingsSlice.reducer;
