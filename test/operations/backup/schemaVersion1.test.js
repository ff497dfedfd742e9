import { mapValues } from "es-toolkit";
import { readFileSync } from "node:fs";

import { hydrateStore } from "@/state/persistenceThunks";
import { selectStoredState } from "@/state/records";
import { storedStateSchema } from "@/state/schema";
import { selectAllPictures } from "@/state/selectors/pictures";

import storedValues from "../../fixtures/schemaVersion1/storage.json";
import {
    TEST_CROP,
    restoreBackupFile,
    startAppOnOtherDevice
} from "../../support/backups";
import { createFakeServices } from "../../support/fakeServices";
import { startBackgroundStore } from "../../support/testStore";

// Users' phones and backups hold this format. Never regenerate these fixtures: when the
// format changes, add a migration, and new fixtures beside them.

const openStoredState = async () => {
    const services = createFakeServices();
    await services.storage.set(mapValues(storedValues, (value) => JSON.stringify(value)));
    const { store } = startBackgroundStore(services);
    await store.dispatch(hydrateStore());
    return store.getState();
};

const openBackup = async () => {
    const app = await startAppOnOtherDevice();
    const bytes = readFileSync(
        require.resolve("../../fixtures/schemaVersion1/backup.zip")
    );
    await restoreBackupFile(app, { name: "backup.zip", bytes: new Uint8Array(bytes) });
    return app.store.getState();
};

describe.each([
    ["stored state", openStoredState],
    ["backup", openBackup]
])("the schemaVersion 1 %s", (_name, openFixture) => {
    test("opens as a valid state", async () => {
        const state = selectStoredState(await openFixture());

        expect(storedStateSchema.safeParse(state).error).toBeUndefined();
    });

    test("keeps its pictures with their stars, crops and designs", async () => {
        expect(selectAllPictures(await openFixture())).toMatchObject([
            { starred: true },
            { starred: false, crops: { lock: TEST_CROP } },
            { origin: "photo" },
            { origin: "design", design: { family: "gradient" } },
            { sourceKey: "IMG_00005.jpg" }
        ]);
    });

    test("keeps its albums and schedule", async () => {
        const state = await openFixture();

        expect(state).toMatchObject({
            albums: [{ name: "Travels" }, { name: "Camera", source: "folder" }],
            timeRules: [{ start: "22:00", end: "06:00", weekdays: 127 }],
            screens: { lock: { mirrorHome: true, darken: 40, clockShadeOnly: true } },
            modes: expect.arrayContaining([expect.objectContaining({ name: "Holiday" })])
        });
    });
});
