/** A settable clock that runs at an offset, kept in `settings`, from `getBaseTime()`. */
export const createClock = ({ getBaseTime, settings }) => {
    const now = () => getBaseTime() + (settings.get("clockOffsetMs") ?? 0);

    /** Takes epoch ms, a Date or an ISO string, and fires no event. */
    const setTime = (time) => {
        settings.set("clockOffsetMs", new Date(time).getTime() - getBaseTime());
    };

    return {
        now,
        is24Hour: () => settings.get("is24Hour") ?? true,
        setTime,
        advance: (durationMs) => setTime(now() + durationMs),
        set24Hour: (is24Hour) => {
            settings.set("is24Hour", is24Hour);
        }
    };
};
