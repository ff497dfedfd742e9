import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import PriorityList from "@/components/Common/PriorityList";
import SectionHeader from "@/components/Common/SectionHeader";
import { useOperation } from "@/hooks/useOperation";
import { moveMode } from "@/operations/modes";
import { selectModes } from "@/state/selectors/schedule";

import ModeRow from "./ModeRow";

const ModeSection = () => {
    const router = useRouter();
    const runOperation = useOperation();
    const modes = useSelector(selectModes);

    return (
        <>
            <SectionHeader
                title="Modes"
                actionLabel="Add"
                actionIcon="plus"
                actionAccessibilityLabel="Add mode"
                onAction={() => router.navigate("/modes/edit")}
            />
            <PriorityList
                items={modes}
                itemNoun="mode"
                hint="Modes override your schedule, and the higher mode wins."
                getItemName={(mode) => mode.name}
                renderRow={(mode, moveButtons) => (
                    <ModeRow mode={mode} moveButtons={moveButtons} />
                )}
                onMove={(mode, offset) =>
                    runOperation(moveMode({ modeId: mode.id, offset }))
                }
            />
        </>
    );
};

export default ModeSection;
