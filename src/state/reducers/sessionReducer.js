import { createSlice, nanoid } from "@reduxjs/toolkit";

import { removeAlbum } from "../actions";

/** State that lasts as long as the process and is never stored. */
const sessionSlice = createSlice({
    name: "session",
    initialState: {
        hydration: "loading",
        message: null,
        screenSize: null,
        device: {
            isCharging: false,
            isBatterySaver: false,
            isDoNotDisturb: false,
            isDarkTheme: false
        },
        isLockMonitorStopped: false,
        wereChangesOverdue: false,
        // True where a wallpaper was set but the write that records it failed.
        unrecordedScreens: { home: false, lock: false },
        imports: {},
        importResults: {}
    },
    reducers: {
        changeSession: (session, { payload: changes }) => {
            Object.assign(session, changes);
        },
        setScreenUnrecorded: (session, { payload: { screen, isUnrecorded } }) => {
            session.unrecordedScreens[screen] = isUnrecorded;
        },
        showMessage: {
            prepare: (text) => ({ payload: { id: nanoid(), text } }),
            reducer: (session, { payload: message }) => {
                session.message = message;
            }
        },
        dismissMessage: (session) => {
            session.message = null;
        },
        startImport: (session, { payload: { albumId, phase } }) => {
            session.imports[albumId] = {
                phase,
                processedCount: 0,
                totalCount: 0,
                isCancelled: false,
                isSuperseded: false
            };
        },
        changeImport: (session, { payload: { albumId, changes } }) => {
            if (session.imports[albumId]) {
                Object.assign(session.imports[albumId], changes);
            }
        },
        finishImport: (session, { payload: { albumId, result } }) => {
            const { isSuperseded } = session.imports[albumId];
            delete session.imports[albumId];
            if (result && !isSuperseded) session.importResults[albumId] = result;
        },
        // A running import chose its files for the library that was just replaced.
        finishRestore: (session) => {
            session.hydration = "ready";
            session.importResults = {};
            for (const progress of Object.values(session.imports)) {
                progress.isCancelled = true;
                progress.isSuperseded = true;
            }
        },
        dismissImportResult: (session, { payload: albumId }) => {
            delete session.importResults[albumId];
        }
    },
    extraReducers: (builder) =>
        builder.addCase(removeAlbum, (session, { payload: { albumId } }) => {
            delete session.importResults[albumId];
        })
});

export const {
    changeImport,
    changeSession,
    dismissImportResult,
    dismissMessage,
    finishImport,
    finishRestore,
    setScreenUnrecorded,
    showMessage,
    startImport
} = sessionSlice.actions;

export default sessionSlice.reducer;
