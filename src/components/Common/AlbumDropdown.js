import DropdownRow from "./DropdownRow";
import { useAlbumOptions } from "./useAlbumOptions";

/** Chooses an album by its cover. `noneLabel` adds a first option whose value is null. */
const AlbumDropdown = ({
    albumId,
    noneLabel,
    noneIcon = "image-off-outline",
    extraOptions = [],
    placeholder = "Choose an album",
    ...props
}) => {
    const albumOptions = useAlbumOptions();
    const noneOption = { value: null, label: noneLabel, icon: noneIcon };
    const options = [
        ...(noneLabel ? [noneOption] : []),
        ...extraOptions,
        ...albumOptions
    ];
    const hasValue = options.some(({ value }) => value === albumId);

    return (
        <DropdownRow
            options={options}
            value={albumId}
            placeholder={placeholder}
            {...(!hasValue && { icon: "image-multiple-outline" })}
            {...props}
        />
    );
};

export default AlbumDropdown;
