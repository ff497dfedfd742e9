import { useCallback, useEffect, useState } from "react";

import { useForeground } from "@/hooks/useForeground";
import { useServices } from "@/hooks/useServices";
import { logError } from "@/utils/errors";

/** Returns `[status, refreshStatus]`; `status` is null until the system has answered. */
export const useCrossfadeStatus = (screen) => {
    const { wallpaper } = useServices();
    const [statuses, setStatuses] = useState(null);

    const refreshStatus = useCallback(() => {
        wallpaper.getCrossfadeStatus().then(setStatuses, logError);
    }, [wallpaper]);

    useEffect(refreshStatus, [refreshStatus]);
    // The user confirms the live wallpaper on a system screen.
    useForeground(refreshStatus);

    return [statuses?.[screen] ?? null, refreshStatus];
};
