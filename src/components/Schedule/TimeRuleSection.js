import { useRouter } from "expo-router";
import { memo } from "react";
import { useSelector } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import PriorityList from "@/components/Common/PriorityList";
import SectionHeader from "@/components/Common/SectionHeader";
import { useOperation } from "@/hooks/useOperation";
import { moveTimeRule } from "@/operations/timeRules";
import { selectSource, selectTimeRules } from "@/state/selectors/schedule";
import { SCREEN_NAMES } from "@/utils/screens";

import DayTimeline from "./DayTimeline";
import OverlapWarnings from "./OverlapWarnings";
import TimeRuleRow from "./TimeRuleRow";
import { useTextContext } from "./useTextContext";

const TimeRuleSection = ({ screen }) => {
    const router = useRouter();
    const runOperation = useOperation();
    const context = useTextContext();
    const winningRuleId = useSelector(
        (state) => selectSource(state, screen, context.now)?.rule?.id
    );
    const rules = useSelector((state) => selectTimeRules(state, screen));

    const addRule = () => router.navigate(`/rules/edit?target=${screen}`);
    const moveRule = (rule, offset) =>
        runOperation(moveTimeRule({ ruleId: rule.id, offset }));

    const header =
        rules.length > 0 ? (
            <DayTimeline screen={screen} />
        ) : (
            <ListRow
                icon="weather-night"
                title="No time rules yet"
                subtitle="Add one to show another album at night or at the weekend"
                onPress={addRule}
            />
        );

    return (
        <>
            <SectionHeader
                title={`Time rules for ${SCREEN_NAMES[screen]}`}
                actionLabel="Add"
                actionIcon="plus"
                actionAccessibilityLabel="Add time rule"
                onAction={addRule}
            />
            <PriorityList
                items={rules}
                itemNoun="rule"
                hint="The higher rule wins."
                header={header}
                getItemName={(rule) => context.albumNames[rule.albumId]}
                renderRow={(rule, moveButtons) => (
                    <TimeRuleRow
                        rule={rule}
                        isWinning={rule.id === winningRuleId}
                        moveButtons={moveButtons}
                        context={context}
                    />
                )}
                onMove={moveRule}
            />
            <OverlapWarnings rules={rules} onMove={moveRule} />
        </>
    );
};

// Its parent renders at each change of the screen's settings, and it can hold 100 rows.
export default memo(TimeRuleSection);
