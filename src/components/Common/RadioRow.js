import Icon from "./Icon";
import ListRow from "./ListRow";

const RadioRow = ({ selected, ...props }) => (
    <ListRow
        role="radio"
        aria-checked={selected}
        trailing={
            <Icon
                name={selected ? "radiobox-marked" : "radiobox-blank"}
                color={selected ? "accent" : "secondaryText"}
            />
        }
        {...props}
    />
);

export default RadioRow;
