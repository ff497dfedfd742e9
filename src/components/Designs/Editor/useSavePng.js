import { useState } from "react";

import { useOperation } from "@/hooks/useOperation";
import { saveDesignToGallery } from "@/operations/designs/saveToGallery";

/** `dialogProps` are for GalleryPermissionDialog. `onSaved` gets `{ design, message }`. */
export const useSavePng = (design, onSaved) => {
    const runOperation = useOperation();
    const [status, setStatus] = useState(null);

    const savePng = async () => {
        setStatus("saving");
        const { value = null } = await runOperation(saveDesignToGallery(design));
        setStatus(value);
        if (value === "saved") onSaved({ design, message: "Saved to your gallery" });
    };

    const dialogProps = { status, onRetry: savePng, onDismiss: () => setStatus(null) };

    return { savePng, isSaving: status === "saving", dialogProps };
};
