import { useState } from "react";

import ListRow from "./ListRow";
import QuickAlbumForm from "./QuickAlbumForm";
import RowGroup from "./RowGroup";
import { useAlbumOptions } from "./useAlbumOptions";

/** Lists the albums under "New album", which creates one before it calls `onSelect`. */
const AlbumChoices = ({ onSelect }) => {
    const options = useAlbumOptions();
    const [isCreating, setIsCreating] = useState(false);

    if (isCreating) {
        return (
            <QuickAlbumForm onCreated={onSelect} onCancel={() => setIsCreating(false)} />
        );
    }

    return (
        <RowGroup>
            <ListRow
                icon="plus"
                color="accent"
                title="New album"
                trailing={null}
                onPress={() => setIsCreating(true)}
            />
            {options.map(({ value, label, subtitle, leading }) => (
                <ListRow
                    key={value}
                    title={label}
                    subtitle={subtitle}
                    leading={leading}
                    trailing={null}
                    onPress={() => onSelect(value)}
                />
            ))}
        </RowGroup>
    );
};

export default AlbumChoices;
