import { useRouter } from "expo-router";
import { createContext, useEffect, useMemo, useState } from "react";

import { useServices } from "@/hooks/useServices";
import { logError } from "@/utils/errors";

export const IncomingPhotosContext = createContext(null);

/**
 * Holds photos that arrive without an album, and opens the screen that asks for one. They
 * come from another app's share, or from a picker whose activity Android destroyed.
 */
const IncomingPhotosProvider = ({ children }) => {
    const router = useRouter();
    const { pickers, sharing } = useServices();
    const [photos, setPhotos] = useState([]);

    useEffect(() => {
        const receivePhotos = (newPhotos) => {
            if (newPhotos.length === 0) return;
            setPhotos((previousPhotos) => [...previousPhotos, ...newPhotos]);
            router.navigate("/share");
        };
        const takeSharedPhotos = () =>
            sharing.takeSharedPhotos().then(receivePhotos, logError);

        takeSharedPhotos();
        pickers.getPendingPhotos().then(receivePhotos, logError);
        return sharing.onShare(takeSharedPhotos);
    }, [pickers, sharing, router]);

    const value = useMemo(() => ({ photos, clearPhotos: () => setPhotos([]) }), [photos]);

    return <IncomingPhotosContext value={value}>{children}</IncomingPhotosContext>;
};

export default IncomingPhotosProvider;
