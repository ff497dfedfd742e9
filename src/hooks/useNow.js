import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "react-redux";

import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 1000;

/**
 * Returns the start of the current minute in epoch ms, and re-renders when it changes.
 * The clock is polled, because the user or the network can set it at any moment, and is
 * also read on each store update, so that new state is never paired with an old time.
 */
export const useNow = () => {
    const { clock } = useServices();
    const store = useStore();

    const subscribe = useCallback(
        (listener) => {
            const intervalId = setInterval(listener, POLL_INTERVAL_MS);
            const unsubscribe = store.subscribe(listener);
            return () => {
                clearInterval(intervalId);
                unsubscribe();
            };
        },
        [store]
    );
    const getMinuteStart = () =>
        Math.floor(clock.now() / millisecondsInMinute) * millisecondsInMinute;

    return useSyncExternalStore(subscribe, getMinuteStart);
};
