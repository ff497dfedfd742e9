import { useState } from "react";
import { useDispatch } from "react-redux";

import { useOperation } from "@/hooks/useOperation";
import { saveDesignToGallery } from "@/operations/designs/saveToGallery";
import { showMessage } from "@/state/reducers/sessionReducer";

/** Spread `dialogProps` on a GalleryPermissionDialog. `onSaved` gets the saved design. */
export const useSavePng = (design, onSaved) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const [status, setStatus] = useState(null);

    const savePng = async () => {
        setStatus("saving");
        const { value = null } = await runOperation(saveDesignToGallery(design));
        setStatus(value);
        if (value !== "saved") return;
        dispatch(showMessage("Saved to your gallery"));
        onSaved(design);
    };

    const dialogProps = { status, onRetry: savePng, onDismiss: () => setStatus(null) };

    return { savePng, isSaving: status === "saving", dialogProps };
};
