import { useState } from "react";

import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { STORAGE_RESERVE_BYTES } from "@/utils/limits";

/**
 * `pickPhotos()` opens the system picker and passes a non-empty selection to `onPicked`.
 * `isPicking` outlasts the picker's window, while the selection is copied to the cache.
 * After a rejection, `failure` is "denied" or "storageFull" until the next attempt.
 */
export const usePhotoPicker = (onPicked) => {
    const { files, pickers } = useServices();
    const [failure, setFailure] = useState(null);
    const clearFailure = () => setFailure(null);

    // The picker copies the selection into the cache, so a full disk also makes it reject.
    const diagnoseFailure = async () => {
        const freeBytes = await files.getFreeBytes().catch(() => Infinity);
        setFailure(freeBytes < STORAGE_RESERVE_BYTES ? "storageFull" : "denied");
    };

    const [pickPhotos, isPicking] = useExclusiveAction(async () => {
        clearFailure();
        const photos = await pickers.pickPhotos().catch(() => null);
        if (photos === null) await diagnoseFailure();
        else if (photos.length > 0) onPicked(photos);
    });

    return { pickPhotos, isPicking, failure, clearFailure };
};
