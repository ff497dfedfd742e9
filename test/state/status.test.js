import { activateManualMode, saveMode } from "@/operations/modes";
import { chooseSource } from "@/operations/schedule";
import { setPictureNow } from "@/operations/wallpaper/manualChanges";
import { selectModeStatus, selectScreenStatus } from "@/state/selectors/status";

import {
    addTestRule,
    configureScreen,
    enableDeviceMode,
    getPictureIds
} from "../support/scenarios";
import { addTestAlbum, createTestStore } from "../support/testStore";

// The clock stands at 12:00 on this day.
const getTime = (clockTime) => Date.parse(`2027-01-11T${clockTime}:00Z`);

const createApp = async (pictureCount = 2) => {
    const app = await createTestStore({ pictureCount });
    return { ...app, otherId: await addTestAlbum(app, { pictureCount: 2 }) };
};

describe("selectScreenStatus", () => {
    const getStatus = ({ store, services }, screen = "home") =>
        selectScreenStatus(store.getState(), screen, services.clock.now());

    test.each([
        ["12:30", "12:30"],
        ["15:00", "13:00"]
    ])(
        "with a 1 h timer and a rule at %s, the next change is at %s",
        async (start, expectedTime) => {
            const app = await createApp();
            await configureScreen(app, { trigger: "timer", intervalMin: 60 });
            await addTestRule(app, { albumId: app.otherId, start, end: "18:00" });

            expect(getStatus(app).nextChangeTime).toBe(getTime(expectedTime));
        }
    );

    test("expects no change where a rule ends and nothing follows", async () => {
        const app = await createApp();
        await app.store.dispatch(chooseSource({ screens: ["home"] }));
        await addTestRule(app, { albumId: app.otherId, start: "11:00", end: "14:00" });

        expect(getStatus(app)).toMatchObject({
            sourceEndTime: getTime("14:00"),
            nextChangeTime: null
        });
    });

    test("expects no change from a one-picture album", async () => {
        expect(getStatus(await createApp(1))).toMatchObject({
            hasNext: false,
            changesOnLock: false
        });
    });

    test("marks a picture of another album as set by hand after Set now", async () => {
        const app = await createApp();
        const [pictureId] = getPictureIds(app, app.otherId);

        await app.store.dispatch(setPictureNow({ pictureId, screens: ["home"] }));

        expect(getStatus(app)).toMatchObject({
            shownAlbumId: app.otherId,
            isSetByHand: true
        });
    });

    test("does not mark a picture that a pause keeps as set by hand", async () => {
        const app = await createApp();
        await addTestRule(app, { albumId: app.otherId, start: "13:00", end: "14:00" });
        await configureScreen(app, { paused: true });

        app.services.clock.setTime(getTime("13:30"));

        expect(getStatus(app)).toMatchObject({
            isSourceShown: false,
            isSetByHand: false
        });
    });

    test("gives a mirrored Lock the status of Home", async () => {
        const app = await createApp();

        await configureScreen(app, { mirrorHome: true }, "lock");

        expect(getStatus(app, "lock")).toEqual({ ...getStatus(app), isMirrored: true });
    });
});

describe("selectModeStatus", () => {
    const getStatus = ({ store, services }, modeId) => {
        const state = store.getState();
        const mode = state.modes.find(({ id }) => id === modeId);
        return selectModeStatus(state, mode, services.clock.now());
    };

    const startManualMode = async ({ store }, albumIds) => {
        const modeId = await store.dispatch(saveMode({ name: "Gym", ...albumIds }));
        await store.dispatch(activateManualMode(modeId));
        return modeId;
    };

    test("is inactive while the device state is off", async () => {
        const app = await createApp();
        const modeId = await enableDeviceMode(app, "charging", app.otherId);

        expect(getStatus(app, modeId)).toEqual({ outcome: "inactive" });
    });

    test("names the higher mode that wins", async () => {
        const app = await createApp();
        app.services.wallpaper.setDeviceState({ isCharging: true });
        const modeId = await enableDeviceMode(app, "charging", app.otherId);

        await startManualMode(app, { homeAlbumId: app.albumId });

        expect(getStatus(app, modeId)).toEqual({
            outcome: "outranked",
            winnerName: "Gym"
        });
    });

    test("is empty when its album has no pictures", async () => {
        const app = await createApp();

        const modeId = await startManualMode(app, {
            homeAlbumId: await addTestAlbum(app)
        });

        expect(getStatus(app, modeId)).toEqual({ outcome: "empty" });
    });

    test("is mirrored when its only album is for a mirrored Lock", async () => {
        const app = await createApp();
        await configureScreen(app, { mirrorHome: true }, "lock");

        const modeId = await startManualMode(app, { lockAlbumId: app.otherId });

        expect(getStatus(app, modeId)).toEqual({ outcome: "mirrored" });
    });
});
