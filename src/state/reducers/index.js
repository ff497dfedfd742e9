import { combineReducers } from "@reduxjs/toolkit";

import { replaceStoredState } from "../actions";
import albums from "./albumsReducer";
import ignoredFiles from "./ignoredFilesReducer";
import modes from "./modesReducer";
import pictures from "./picturesReducer";
import queues from "./queuesReducer";
import rotation from "./rotationReducer";
import screens from "./screensReducer";
import session from "./sessionReducer";
import settings from "./settingsReducer";
import timeRules from "./timeRulesReducer";

const slicesReducer = combineReducers({
    albums,
    ignoredFiles,
    modes,
    pictures,
    queues,
    rotation,
    screens,
    session,
    settings,
    timeRules
});

const rootReducer = (state, action) =>
    replaceStoredState.match(action)
        ? { ...state, ...action.payload }
        : slicesReducer(state, action);

export default rootReducer;
