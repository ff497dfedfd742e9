import { useState } from "react";
import { useStore } from "react-redux";

import { useOperation } from "@/hooks/useOperation";
import { addDesignToAlbum } from "@/operations/designs/addDesign";
import { selectAlbum } from "@/state/selectors/albums";

const MESSAGE_PREFIXES = { added: "Added to", duplicate: "Already in" };

/**
 * Spread `sheetProps` on an AlbumSheet, which `chooseAlbum(design)` opens. `onSaved` gets
 * `{ design, message }` once the chosen album holds the design.
 */
export const useAddToAlbum = (onSaved) => {
    const store = useStore();
    const runOperation = useOperation();
    const [design, setDesign] = useState(null);
    const [isAdding, setIsAdding] = useState(false);

    const addToAlbum = async (albumId) => {
        const { name } = selectAlbum(store.getState(), albumId);
        setDesign(null);
        setIsAdding(true);
        const { ok, value } = await runOperation(addDesignToAlbum({ design, albumId }));
        setIsAdding(false);
        if (ok) onSaved({ design, message: `${MESSAGE_PREFIXES[value]} ${name}` });
    };

    const sheetProps = {
        visible: design !== null,
        onSelect: addToAlbum,
        onDismiss: () => setDesign(null)
    };

    return { chooseAlbum: setDesign, isAdding, sheetProps };
};
