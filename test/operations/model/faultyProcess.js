import { interceptCalls } from "../../support/faults";
import { startBackgroundStore } from "../../support/testStore";

export class InjectedError extends Error {}

const TICK_COUNTS = [0, 0, 3, 20, 150];

/** Waits a random number of microtasks, which varies how concurrent thunks interleave. */
export const waitRandomTicks = async (sampleItem) => {
    for (let tickCount = sampleItem(TICK_COUNTS); tickCount > 0; tickCount -= 1) {
        await Promise.resolve();
    }
};

/**
 * Starts an app process on `baseServices` whose I/O calls take a random time. After
 * `setFault({ kind, callIndex })`, that call rejects ("fail") or ends the process
 * ("kill"), which resolves `killed`.
 */
export const startFaultyProcess = (baseServices, sampleItem) => {
    let fault = null;
    let isKilled = false;
    let reportKill;
    const killed = new Promise((resolve) => {
        reportKill = resolve;
    });

    const kill = () => {
        isKilled = true;
        reportKill();
    };

    const services = interceptCalls(baseServices, async (callName, proceed) => {
        await waitRandomTicks(sampleItem);
        const isTarget = fault && fault.callIndex-- === 0;
        if (isTarget && fault.kind === "kill") kill();
        if (isKilled) return new Promise(() => {});
        if (isTarget) throw new InjectedError(`${callName} rejected`);
        const result = await proceed();
        await waitRandomTicks(sampleItem);
        return result;
    });

    return {
        store: startBackgroundStore(services).store,
        killed,
        isKilled: () => isKilled,
        setFault: (newFault) => {
            fault = newFault;
        }
    };
};
