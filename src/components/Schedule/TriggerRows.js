import DropdownRow from "@/components/Common/DropdownRow";
import { INTERVALS_MIN, formatInterval } from "@/utils/intervals";

const TRIGGER_OPTIONS = [
    {
        value: "onLock",
        label: "On lock",
        subtitle: "A new picture each time you lock",
        icon: "lock-outline"
    },
    {
        value: "timer",
        label: "Timer",
        subtitle: "From 15 minutes to 24 hours",
        icon: "timer-outline"
    }
];

const INTERVAL_OPTIONS = INTERVALS_MIN.map((intervalMin) => ({
    value: intervalMin,
    label: `Every ${formatInterval(intervalMin)}`
}));

const getLabel = (options, value) =>
    options.find((option) => option.value === value).label;

/** `onChange` receives the changed ScreenConfig fields. */
const TriggerRows = ({ config, onChange }) => (
    <>
        <DropdownRow
            label="Change"
            title="Change"
            subtitle={getLabel(TRIGGER_OPTIONS, config.trigger)}
            icon="autorenew"
            options={TRIGGER_OPTIONS}
            value={config.trigger}
            onChange={(trigger) => onChange({ trigger })}
        />
        {config.trigger === "timer" && (
            <DropdownRow
                label="How often"
                title="How often"
                subtitle={getLabel(INTERVAL_OPTIONS, config.intervalMin)}
                icon="timer-outline"
                options={INTERVAL_OPTIONS}
                value={config.intervalMin}
                onChange={(intervalMin) => onChange({ intervalMin })}
            />
        )}
    </>
);

export default TriggerRows;
