import { createSlice } from "@reduxjs/toolkit";
import { partition } from "es-toolkit";

import { assignPriorities, moveByPriority, sortByPriority } from "@/rotation/priority";

import { removeAlbum } from "../actions";

/** Applies `update` to one screen's rules, since priorities compare within a screen. */
const updateScreenRules = (timeRules, screen, update) => {
    const [screenRules, otherRules] = partition(
        timeRules,
        (rule) => rule.screen === screen
    );
    return [...otherRules, ...update(screenRules)];
};

const timeRulesSlice = createSlice({
    name: "timeRules",
    initialState: [],
    reducers: {
        addTimeRule: (timeRules, { payload: rule }) =>
            updateScreenRules(timeRules, rule.screen, (screenRules) =>
                assignPriorities([...sortByPriority(screenRules), rule])
            ),
        changeTimeRule: (timeRules, { payload: changes }) =>
            timeRules.map((rule) =>
                rule.id === changes.id ? { ...rule, ...changes } : rule
            ),
        removeTimeRule: (timeRules, { payload: ruleId }) =>
            timeRules.filter(({ id }) => id !== ruleId),
        reorderTimeRule: (timeRules, { payload: { ruleId, offset } }) =>
            updateScreenRules(
                timeRules,
                timeRules.find(({ id }) => id === ruleId)?.screen,
                (screenRules) => moveByPriority(screenRules, ruleId, offset)
            )
    },
    extraReducers: (builder) =>
        builder.addCase(removeAlbum, (timeRules, { payload: { albumId } }) =>
            timeRules.filter((rule) => rule.albumId !== albumId)
        )
});

export const { addTimeRule, changeTimeRule, removeTimeRule, reorderTimeRule } =
    timeRulesSlice.actions;

export default timeRulesSlice.reducer;
