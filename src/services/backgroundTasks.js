import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { WallpaperModule } from "../../modules/wallpaper";

// expo-task-manager persists these names: a renamed task is lost until the next launch.
const TRIGGER_TASK_NAME = "wallturn-trigger";
const PERIODIC_TASK_NAME = "wallturn-periodic";

const PERIODIC_INTERVAL_MIN = 15;
// WorkManager stops a worker after 10 minutes.
const PERIODIC_TIME_BUDGET_MS = 2 * 60 * 1000;

/**
 * Defines both tasks. Handlers receive `{ trigger, deadline, modeId }`, where `deadline`
 * is an epoch time in ms, and Android keeps the process awake until they settle.
 */
export const defineBackgroundTasks = () => {
    let handleLock;
    let handleTrigger;

    defineTask(TRIGGER_TASK_NAME, async ({ data: { trigger, deadline, modeId } }) => {
        const handleEvent = trigger === "lock" ? handleLock : handleTrigger;
        await handleEvent({ trigger, deadline, modeId: modeId ?? null });
    });

    defineTask(PERIODIC_TASK_NAME, async () => {
        const deadline = Date.now() + PERIODIC_TIME_BUDGET_MS;
        await handleTrigger({ trigger: "periodic", deadline, modeId: null });
        return BackgroundTaskResult.Success;
    });

    return {
        onLock: (handler) => {
            handleLock = handler;
        },

        onTrigger: (handler) => {
            handleTrigger = handler;
        },

        /** Idempotent; call it at every start. */
        registerBackgroundTasks: async () => {
            await WallpaperModule.registerTriggerTask(TRIGGER_TASK_NAME);
            await registerTaskAsync(PERIODIC_TASK_NAME, {
                minimumInterval: PERIODIC_INTERVAL_MIN
            });
        }
    };
};
