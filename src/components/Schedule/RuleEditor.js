import { isEqual } from "es-toolkit";
import { useState } from "react";
import { useSelector } from "react-redux";

import AlbumField from "@/components/Common/AlbumField";
import EditorScreen from "@/components/Common/EditorScreen";
import FieldNote from "@/components/Common/FieldNote";
import RowGroup from "@/components/Common/RowGroup";
import SectionHeader from "@/components/Common/SectionHeader";
import { deleteTimeRule, getTimeRuleErrors, saveTimeRule } from "@/operations/timeRules";
import { selectFilledAlbumIds } from "@/state/selectors/albums";
import { selectTimeRules } from "@/state/selectors/schedule";
import { SCREEN_NAMES } from "@/utils/screens";

import OverlapWarnings from "./OverlapWarnings";
import WeekdayChips from "./WeekdayChips";
import WindowFields from "./WindowFields";
import { useTextContext } from "./useTextContext";
import { describeWindowEnd } from "./wording/ruleText";

/** `initialRule` has no `id` when the rule is new. */
const RuleEditor = ({ initialRule }) => {
    const { id, screen } = initialRule;
    const context = useTextContext();
    const [rule, setRule] = useState(initialRule);
    const [showsErrors, setShowsErrors] = useState(false);
    const filledAlbumIds = useSelector(selectFilledAlbumIds);
    const currentRules = useSelector((state) => selectTimeRules(state, screen));
    // A snapshot, or a new rule would overlap its own saved copy while the screen closes.
    const [savedRules] = useState(currentRules);

    const errors = getTimeRuleErrors(rule);
    const isAlbumEmpty = rule.albumId && !filledAlbumIds.has(rule.albumId);
    const rulesAfterSave = id
        ? savedRules.map((savedRule) => (savedRule.id === id ? rule : savedRule))
        : [...savedRules, rule];

    const changeRule = (changes) => setRule((current) => ({ ...current, ...changes }));

    const getSaveOperation = () => {
        setShowsErrors(true);
        return Object.keys(errors).length === 0 ? saveTimeRule(rule) : null;
    };

    const deletion = id && {
        label: "Delete time rule",
        title: "Delete this time rule?",
        message: "Its album and pictures are kept.",
        operation: deleteTimeRule(id)
    };

    return (
        <EditorScreen
            title={id ? "Edit time rule" : "New time rule"}
            hasEdits={!isEqual(rule, initialRule)}
            getSaveOperation={getSaveOperation}
            deletion={deletion}
        >
            <RowGroup>
                <AlbumField
                    label={`Album for ${SCREEN_NAMES[screen]}`}
                    albumId={rule.albumId}
                    onChange={(albumId) => changeRule({ albumId })}
                />
            </RowGroup>
            <FieldNote
                error={showsErrors && errors.albumId}
                hint={
                    isAlbumEmpty && "This rule is skipped until the album has pictures."
                }
            />
            <SectionHeader title="Hours" />
            <WindowFields rule={rule} onChange={changeRule} />
            <FieldNote hint={describeWindowEnd(rule, context)} />
            <SectionHeader title="Days" />
            <WeekdayChips
                weekdays={rule.weekdays}
                onChange={(weekdays) => changeRule({ weekdays })}
            />
            <FieldNote error={errors.weekdays} />
            <OverlapWarnings rules={rulesAfterSave} focusRule={rule} />
        </EditorScreen>
    );
};

export default RuleEditor;
