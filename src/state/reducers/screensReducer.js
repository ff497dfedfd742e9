import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { discardPictures, removeAlbum } from "../actions";

const DEFAULT_CLOCK_SHADE_DARKEN = 40;

const createScreenConfig = (screen) => ({
    screen,
    mirrorHome: false,
    defaultAlbumId: null,
    singlePictureId: null,
    trigger: "onLock",
    intervalMin: 60,
    darken: 0,
    blur: 0,
    grayscale: false,
    clockShadeOnly: false,
    crossfade: false,
    defaultFit: "fill",
    paused: false
});

const screensSlice = createSlice({
    name: "screens",
    initialState: { home: createScreenConfig("home"), lock: createScreenConfig("lock") },
    reducers: {
        changeScreen: (configs, { payload: { screen, changes } }) => {
            const config = Object.assign(configs[screen], changes);
            // A shade of 0 is invisible, so switching it on would seem to do nothing.
            if (changes.clockShadeOnly && config.darken === 0) {
                config.darken = DEFAULT_CLOCK_SHADE_DARKEN;
            }
        },
        setSource: (configs, { payload: { screens, albumId, pictureId } }) => {
            for (const screen of screens) {
                configs[screen].defaultAlbumId = albumId;
                configs[screen].singlePictureId = pictureId;
            }
            // A source chosen for Lock alone would stay hidden behind the mirror.
            if (!screens.includes("home")) configs.lock.mirrorHome = false;
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(removeAlbum, (configs, { payload: { albumId } }) => {
                for (const config of Object.values(configs)) {
                    if (config.defaultAlbumId === albumId) config.defaultAlbumId = null;
                }
            })
            .addMatcher(isAnyOf(discardPictures, removeAlbum), (configs, { payload }) => {
                for (const config of Object.values(configs)) {
                    if (payload.pictureIds.has(config.singlePictureId)) {
                        config.singlePictureId = null;
                    }
                }
            })
});

export const { changeScreen, setSource } = screensSlice.actions;

export default screensSlice.reducer;
