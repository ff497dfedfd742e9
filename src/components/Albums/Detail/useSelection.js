import { useCallback, useState } from "react";

import { useBackHandler } from "@/hooks/useBackHandler";

/** Multi-select state. `selectedIds` is a Set while selecting, and null otherwise. */
export const useSelection = () => {
    const [selectedIds, setSelectedIds] = useState(null);

    const endSelection = () => setSelectedIds(null);
    const selectIds = (ids) => setSelectedIds(new Set(ids));

    const toggleId = useCallback((id) => {
        setSelectedIds((previousIds) => {
            const ids = new Set(previousIds);
            if (!ids.delete(id)) ids.add(id);
            return ids.size > 0 ? ids : null;
        });
    }, []);

    useBackHandler(selectedIds !== null, endSelection);

    return { selectedIds, selectIds, toggleId, endSelection };
};
