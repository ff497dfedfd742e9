import { range } from "es-toolkit";

import { openApp } from "@/operations/lifecycle";
import { runChangeJob } from "@/operations/wallpaper/changeJob";
import { readStoredState } from "@/state/records";
import { UserFacingError } from "@/utils/errors";
import { SCREENS } from "@/utils/screens";

import { createRandom } from "../../../dev/services/random";
import { createBackupFile, createTestLibrary } from "../../support/backups";
import { createFakeServices } from "../../support/fakeServices";
import { createTestStore } from "../../support/testStore";
import { createCommands } from "./commands";
import { InjectedError, startFaultyProcess, waitRandomTicks } from "./faultyProcess";
import * as invariants from "./invariants";

// Each step runs up to four random commands at once, often with a failed I/O call or a
// kill, and then checks the invariants. For a longer search, set SEQUENCE_COUNT.
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 10);
const STEP_COUNT = 40;
const FAULT_KINDS = [null, null, null, "fail", "fail", "kill"];

const isExpectedError = (error) =>
    error instanceof UserFacingError || error instanceof InjectedError;

/** Runs one step. Resolves to the errors with which its commands rejected. */
const runStep = async ({ appProcess, services, sampleItem, log }) => {
    const { store } = appProcess;
    const state = store.getState();
    const fault = { kind: sampleItem(FAULT_KINDS), callIndex: sampleItem(range(25)) };
    const commands = range(sampleItem([1, 2, 3, 4])).map(() =>
        sampleItem(Object.entries(createCommands({ state, services, sampleItem })))
    );
    log.push(JSON.stringify({ commands: commands.map(([name]) => name), ...fault }));

    const errors = [];
    const runCommand = async ([, createThunk]) => {
        await waitRandomTicks(sampleItem);
        try {
            const thunk = createThunk();
            if (thunk) await store.dispatch(thunk);
        } catch (error) {
            errors.push(error);
        }
    };
    appProcess.setFault(fault.kind && fault);
    await Promise.race([Promise.all(commands.map(runCommand)), appProcess.killed]);
    appProcess.setFault(null);
    return errors;
};

const runSequence = async (seed, log) => {
    const { getNumber } = createRandom(seed);
    const sampleItem = (items) => items[Math.floor(getNumber() * items.length)];
    const services = createFakeServices({ seed, screenSize: { width: 9, height: 20 } });
    await createBackupFile(await createTestLibrary(services));

    const isRecorded = (state, screen) =>
        state.rotation[screen].renderedPath ===
        services.wallpaper.getDeviceState()[screen]?.path;
    let appProcess = null;
    let recordedScreens = SCREENS;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        if (!appProcess || appProcess.isKilled()) {
            // A kill between setWallpaper and its write shows until the next change.
            const storedState = await readStoredState(services.storage);
            recordedScreens = SCREENS.filter((screen) => isRecorded(storedState, screen));
            appProcess = startFaultyProcess(services, sampleItem);
            await (sampleItem([true, false])
                ? appProcess.store.dispatch(openApp())
                : services.wallpaper.fireTrigger("boot"));
        }
        const { store } = appProcess;

        const errors = await runStep({ appProcess, services, sampleItem, log });

        expect(errors.filter((error) => !isExpectedError(error))).toEqual([]);
        await invariants.expectValidStorage(services);
        if (appProcess.isKilled()) continue;
        await invariants.expectIdleStore(services, store.getState());

        expect(await store.dispatch(runChangeJob())).toEqual({});
        invariants.expectWallpapersToMatch(services, store.getState(), recordedScreens);
        invariants.expectRotationToContinue(services, store.getState());
    }

    const { store } = await createTestStore({ services });
    await invariants.expectNoStaleData(services, store.getState());
};

afterEach(() => jest.restoreAllMocks());

test.each(range(1, SEQUENCE_COUNT + 1))(
    "the invariants hold through the random sequence with seed %i",
    async (seed) => {
        const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
        const log = [];

        await runSequence(seed, log).catch((error) => {
            error.message += `\n\nSteps:\n${log.join("\n")}`;
            throw error;
        });

        const loggedErrors = consoleError.mock.calls.flat();
        expect(loggedErrors.filter((error) => !isExpectedError(error))).toEqual([]);
    }
);
