const PERIODIC_INTERVAL_MS = 15 * 60 * 1000;
const JOB_BUDGET_MS = 20 * 1000;

/** The events that Android sends to the app. Each control resolves when its job ends. */
export const createTriggers = ({ clock, getDeviceState, setDeviceState }) => {
    const handlers = { lock: null, trigger: null };

    const createEvent = (trigger, fields) => ({
        trigger,
        deadline: clock.now() + JOB_BUDGET_MS,
        modeId: null,
        ...fields
    });

    /** `fields` may hold `modeId` and `deadline`. */
    const fireTrigger = async (trigger, fields) =>
        handlers.trigger?.(createEvent(trigger, fields));

    /** As on the phone, a lock reaches the app only while its lock monitor runs. */
    const lockScreen = async () => {
        if (getDeviceState().isLockMonitorRunning) {
            await handlers.lock?.(createEvent("lock"));
        }
    };

    const changeDeviceState = (changes) => {
        setDeviceState(changes);
        return fireTrigger("deviceState");
    };

    const fireDueAlarm = async () => {
        const { alarm } = getDeviceState();
        if (alarm && alarm.time <= clock.now()) {
            setDeviceState({ alarm: null });
            await fireTrigger("alarm");
        }
    };

    /** Advances the clock, and runs the alarms and periodic jobs that fall due. */
    const advanceTime = async (durationMs) => {
        const endTime = clock.now() + durationMs;
        while (clock.now() < endTime) {
            const { alarm, areTasksRegistered } = getDeviceState();
            const periodicTime =
                (Math.floor(clock.now() / PERIODIC_INTERVAL_MS) + 1) *
                PERIODIC_INTERVAL_MS;
            const stepTime = Math.min(endTime, periodicTime, alarm?.time ?? Infinity);
            clock.setTime(Math.max(stepTime, clock.now() + 1));
            await fireDueAlarm();
            if (areTasksRegistered && stepTime === periodicTime) {
                await fireTrigger("periodic");
            }
        }
    };

    return {
        onLock: (handler) => {
            handlers.lock = handler;
        },
        onTrigger: (handler) => {
            handlers.trigger = handler;
        },
        fireTrigger,
        lockScreen,
        changeDeviceState,
        fireDueAlarm,
        advanceTime
    };
};
