import { useState } from "react";

import IconButton from "@/components/Common/IconButton";

import DeleteAlbumDialog from "../DeleteAlbumDialog";

const DeleteAlbumButton = ({ album, leaveScreen }) => {
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label="Delete album"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <DeleteAlbumDialog
                    album={album}
                    leaveScreen={leaveScreen}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
        </>
    );
};

export default DeleteAlbumButton;
