import { useState } from "react";

import { useOperation } from "@/hooks/useOperation";
import { updateAlbum } from "@/operations/albums";
import { importPhotos } from "@/operations/import/importPhotos";
import { rescanAlbum } from "@/operations/import/rescan";

import { useDirectoryPicker } from "../useDirectoryPicker";
import { usePhotoPicker } from "../usePhotoPicker";

/** The ways of bringing pictures into an album: pick, rescan, reselect the directory. */
export const useAlbumActions = (albumId) => {
    const runOperation = useOperation();
    const [isRescanning, setIsRescanning] = useState(false);

    const rescanDirectory = async () => {
        setIsRescanning(true);
        await runOperation(rescanAlbum(albumId));
        setIsRescanning(false);
    };

    const photoPicker = usePhotoPicker((photos) =>
        runOperation(importPhotos({ albumId, photos }))
    );

    const directoryPicker = useDirectoryPicker(async (directory) => {
        const { ok } = await runOperation(updateAlbum({ albumId, directory }));
        if (ok) await rescanDirectory();
    });

    return { photoPicker, directoryPicker, rescanDirectory, isRescanning };
};
