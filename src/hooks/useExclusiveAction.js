import { useRef, useState } from "react";

/**
 * Returns `[runAction, isRunning]` for an async `action`. A call during a run is ignored,
 * so that a double tap opens one system picker.
 */
export const useExclusiveAction = (action) => {
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    const runAction = async () => {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await action();
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    };

    return [runAction, isRunning];
};
