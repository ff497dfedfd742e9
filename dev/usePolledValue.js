import { useEffect, useEffectEvent, useState } from "react";

const POLL_INTERVAL_MS = 200;

/** Follows `getValue()`, because the stand-ins publish no change events. */
export const usePolledValue = (getValue) => {
    const [value, setValue] = useState(getValue);
    const refreshValue = useEffectEvent(() => setValue(getValue()));

    useEffect(() => {
        const interval = setInterval(() => refreshValue(), POLL_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);

    return value;
};
