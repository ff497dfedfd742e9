import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useStore } from "react-redux";

import NotFoundScreen from "@/components/Shell/NotFoundScreen";
import { EVERY_DAY } from "@/rotation/timeRules";
import { SCREENS } from "@/utils/screens";

import RuleEditor from "./RuleEditor";
import { DEFAULT_WINDOW } from "./WindowFields";

const findInitialRule = (state, { target: screen, ruleId }) => {
    if (ruleId) return state.timeRules.find(({ id }) => id === ruleId);
    if (!SCREENS.includes(screen)) return undefined;
    return { screen, albumId: null, ...DEFAULT_WINDOW, weekdays: EVERY_DAY };
};

/** Edits the rule `ruleId`, or without one adds a rule to the screen `target`. */
const RuleEditorScreen = () => {
    const params = useLocalSearchParams();
    const store = useStore();
    // Read once, so that the form stays up while a deleted rule's screen closes.
    const [initialRule] = useState(() => findInitialRule(store.getState(), params));

    return initialRule ? <RuleEditor initialRule={initialRule} /> : <NotFoundScreen />;
};

export default RuleEditorScreen;
