import { useState } from "react";

import ConfirmDialog from "@/components/Common/ConfirmDialog";
import Header from "@/components/Common/Header";
import IconButton from "@/components/Common/IconButton";
import { useOperation } from "@/hooks/useOperation";
import { removePictures } from "@/operations/pictures";
import { formatCount, formatNumber } from "@/utils/format";

const REMOVAL_MESSAGES = {
    picked: "Your original photos aren’t touched.",
    folder: "The originals stay in the folder, and won’t be added to this album again."
};

const SelectionHeader = ({ album, pictures, selection }) => {
    const { selectedIds, selectIds, endSelection } = selection;
    const runOperation = useOperation();
    const [isConfirming, setIsConfirming] = useState(false);
    const isAllSelected = selectedIds.size === pictures.length;

    // Deleting thousands of files takes seconds, so the selection does not wait for it.
    const removeSelected = async () => {
        const pictureIds = [...selectedIds];
        endSelection();
        const { ok } = await runOperation(
            removePictures({ albumId: album.id, pictureIds })
        );
        if (!ok) selectIds(pictureIds);
    };

    return (
        <>
            <Header
                title={`${formatNumber(selectedIds.size)} selected`}
                navigationIcon="close"
                navigationLabel="Cancel selection"
                onNavigate={endSelection}
                actions={
                    <>
                        <IconButton
                            icon={isAllSelected ? "select-off" : "select-all"}
                            label={isAllSelected ? "Select none" : "Select all"}
                            onPress={() =>
                                selectIds(
                                    isAllSelected ? [] : pictures.map(({ id }) => id)
                                )
                            }
                        />
                        <IconButton
                            icon="trash-can-outline"
                            label="Remove from album"
                            disabled={selectedIds.size === 0}
                            onPress={() => setIsConfirming(true)}
                        />
                    </>
                }
            />
            <ConfirmDialog
                destructive
                visible={isConfirming}
                title={`Remove ${formatCount(selectedIds.size, "picture")}?`}
                message={REMOVAL_MESSAGES[album.source]}
                confirmLabel="Remove"
                onConfirm={removeSelected}
                onDismiss={() => setIsConfirming(false)}
            />
        </>
    );
};

export default SelectionHeader;
