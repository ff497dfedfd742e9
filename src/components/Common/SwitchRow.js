import ListRow from "./ListRow";
import Switch from "./Switch";
import SwitchTrack from "./SwitchTrack";

/** The whole row is the switch, unless `onPress` gives the row an action of its own. */
const SwitchRow = ({ value, onValueChange, onPress, ...props }) =>
    onPress ? (
        <ListRow
            onPress={onPress}
            action={
                <Switch
                    label={props.title}
                    value={value}
                    disabled={props.disabled}
                    onValueChange={onValueChange}
                />
            }
            {...props}
        />
    ) : (
        <ListRow
            role="switch"
            label={props.title}
            accessibilityHint={props.subtitle}
            aria-checked={value}
            onPress={() => onValueChange(!value)}
            trailing={<SwitchTrack value={value} />}
            {...props}
        />
    );

export default SwitchRow;
