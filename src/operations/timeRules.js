import { commit } from "@/state/persistenceThunks";
import {
    addTimeRule,
    changeTimeRule,
    removeTimeRule,
    reorderTimeRule
} from "@/state/reducers/timeRulesReducer";
import { UserFacingError } from "@/utils/errors";
import { MAX_TIME_RULE_COUNT } from "@/utils/limits";

import { assertAlbumExists, assertBelowLimit } from "./preconditions";
import { applyEdit } from "./wallpaper/applyEdit";

/** Returns the on-screen error for each invalid field of a rule. */
export const getTimeRuleErrors = ({ albumId, weekdays }) => ({
    ...(!albumId && { albumId: "Choose an album" }),
    ...(weekdays === 0 && { weekdays: "Choose at least one day" })
});

/** Changes the rule with `id`, or without one adds a rule with the lowest priority. */
export const saveTimeRule =
    ({ id, screen, albumId, start, end, weekdays }) =>
    async (dispatch, getState, { services: { random } }) => {
        const rule = {
            id: id ?? random.createId(),
            screen,
            albumId,
            start,
            end,
            weekdays
        };
        const [[field, userMessage] = []] = Object.entries(getTimeRuleErrors(rule));
        if (field) {
            throw new UserFacingError(`rule.${field} is invalid: ${rule[field]}`, {
                userMessage
            });
        }
        assertAlbumExists(getState(), albumId);
        if (!id) {
            assertBelowLimit(
                getState().timeRules.length,
                MAX_TIME_RULE_COUNT,
                "time rules"
            );
        }
        await dispatch(applyEdit(commit(id ? changeTimeRule(rule) : addTimeRule(rule))));
        return rule.id;
    };

export const deleteTimeRule = (ruleId) => applyEdit(commit(removeTimeRule(ruleId)));

/** An `offset` of -1 moves the rule one step up, towards winning. */
export const moveTimeRule = ({ ruleId, offset }) =>
    applyEdit(commit(reorderTimeRule({ ruleId, offset })));
