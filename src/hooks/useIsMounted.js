import { useEffect, useRef } from "react";

/** Returns a function that tells async code whether the component is still mounted. */
export const useIsMounted = () => {
    const isMountedRef = useRef(false);
    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);
    return () => isMountedRef.current;
};
