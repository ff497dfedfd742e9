import { useState } from "react";

import { useServices } from "@/hooks/useServices";

/**
 * `pickPhotos()` opens the system picker and passes a non-empty selection to `onPicked`.
 * `isDenied` is true from a rejection of the picker until the next attempt.
 */
export const usePhotoPicker = (onPicked) => {
    const { pickers } = useServices();
    const [isDenied, setIsDenied] = useState(false);

    const pickPhotos = async () => {
        setIsDenied(false);
        const photos = await pickers.pickPhotos().catch(() => null);
        if (photos === null) setIsDenied(true);
        else if (photos.length > 0) onPicked(photos);
    };

    return { pickPhotos, isDenied, clearDenial: () => setIsDenied(false) };
};
