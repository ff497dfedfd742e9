import { useState } from "react";
import { StyleSheet, View } from "react-native";

import RowGroup from "@/components/Common/RowGroup";
import SwitchRow from "@/components/Common/SwitchRow";
import { isAllDayRule } from "@/rotation/timeRules";

import TimeField from "./TimeField";
import { MIDNIGHT } from "./wording/ruleText";

export const DEFAULT_WINDOW = { start: "22:00", end: "06:00" };

/** Edits a rule's hours. Equal times mean all day, which has a start but no end. */
const WindowFields = ({ rule: { start, end }, onChange }) => {
    const [partialWindow, setPartialWindow] = useState(DEFAULT_WINDOW);
    // Kept as state, so that passing through equal times does not lock them together.
    const [isAllDay, setIsAllDay] = useState(isAllDayRule({ start, end }));

    const changeAllDay = (value) => {
        setIsAllDay(value);
        if (value) setPartialWindow({ start, end });
        onChange(value ? { start: MIDNIGHT, end: MIDNIGHT } : partialWindow);
    };

    return (
        <RowGroup>
            <View style={styles.times}>
                <TimeField
                    label="From"
                    value={start}
                    onChange={(time) =>
                        onChange({ start: time, end: isAllDay ? time : end })
                    }
                />
                {!isAllDay && (
                    <TimeField
                        label="Until"
                        value={end}
                        onChange={(time) => onChange({ end: time })}
                    />
                )}
            </View>
            <SwitchRow title="All day" value={isAllDay} onValueChange={changeAllDay} />
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    times: { flexDirection: "row", flexWrap: "wrap", gap: 2 }
});

export default WindowFields;
