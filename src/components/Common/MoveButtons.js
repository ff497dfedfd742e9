import IconButton from "./IconButton";

/** Calls `onMove` with -1 for one step up, or 1 for one step down. */
const MoveButtons = ({ itemName, isFirst, isLast, onMove }) => (
    <>
        <IconButton
            icon="arrow-up"
            label={`Move ${itemName} up`}
            disabled={isFirst}
            onPress={() => onMove(-1)}
        />
        <IconButton
            icon="arrow-down"
            label={`Move ${itemName} down`}
            disabled={isLast}
            onPress={() => onMove(1)}
        />
    </>
);

export default MoveButtons;
