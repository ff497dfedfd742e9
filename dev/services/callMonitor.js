import { mapValues } from "es-toolkit";

// Recording the bytes themselves would keep every deleted file in memory.
const summarizeArgument = (value) =>
    value instanceof Uint8Array ? { byteLength: value.length } : value;

/**
 * Wraps the asynchronous functions of a stand-in, so that their calls are recorded and
 * can be paused or made to reject. `defaultName` is the function that the controls
 * address when they are given no name.
 */
export const monitorCalls = (functions, defaultName) => {
    const calls = mapValues(functions, () => []);
    const queuedErrors = mapValues(functions, () => []);
    let pause = null;

    const monitoredFunctions = mapValues(
        functions,
        (implementation, name) =>
            async (...args) => {
                calls[name].push(args.map(summarizeArgument));
                if (pause?.name === name) {
                    pause.remainingCount -= 1;
                    if (pause.remainingCount < 0) {
                        await new Promise((resume) => pause.waitingCalls.push(resume));
                    }
                }
                if (queuedErrors[name].length > 0) {
                    throw queuedErrors[name].shift();
                }
                return implementation(...args);
            }
    );

    return {
        ...monitoredFunctions,
        /** Returns the argument list of each call, oldest first. */
        getCalls: (name = defaultName) => [...calls[name]],
        clearCalls: () => Object.values(calls).forEach((list) => list.splice(0)),
        rejectNextCall: (error, name = defaultName) => {
            queuedErrors[name].push(error);
        },
        hasQueuedError: (name = defaultName) => queuedErrors[name].length > 0,
        clearQueuedErrors: (name = defaultName) => {
            queuedErrors[name] = [];
        },
        /** Lets `allowedCount` more calls through; later ones wait for `resumeCalls`. */
        pauseCalls: (name = defaultName, allowedCount = 0) => {
            pause = { name, remainingCount: allowedCount, waitingCalls: [] };
        },
        resumeCalls: () => {
            pause?.waitingCalls.forEach((resume) => resume());
            pause = null;
        }
    };
};
