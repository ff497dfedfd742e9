import { deleteAlbum, updateAlbum } from "@/operations/albums";
import { saveMode } from "@/operations/modes";
import { removePictures, savePictureCrop } from "@/operations/pictures";
import { chooseSource } from "@/operations/schedule";
import { saveTimeRule } from "@/operations/timeRules";
import { showNextPicture } from "@/operations/wallpaper/manualChanges";
import { selectStoredState } from "@/state/records";
import { UserFacingError } from "@/utils/errors";

import {
    addTestRule,
    configureScreen,
    enableDeviceMode,
    getCurrentPicture,
    getPictureIds
} from "../support/scenarios";
import { addTestAlbum, createTestStore } from "../support/testStore";

const getStoredText = ({ store }) => JSON.stringify(selectStoredState(store.getState()));

describe("removing a picture", () => {
    const removePicture = ({ store, albumId }, pictureId) =>
        store.dispatch(removePictures({ albumId, pictureIds: [pictureId] }));

    test("drops it from queues and history and deletes its files", async () => {
        const app = await createTestStore({ pictureCount: 4 });
        const { id } = getCurrentPicture(app);
        await app.store.dispatch(showNextPicture("home"));

        await removePicture(app, id);

        expect(getStoredText(app) + app.services.files.getPaths().join()).not.toContain(
            id
        );
    });

    test("advances a paused screen that shows it, and its mirror", async () => {
        const app = await createTestStore({ pictureCount: 3, order: "sequential" });
        const [firstId, secondId] = getPictureIds(app, app.albumId);
        await configureScreen(app, { mirrorHome: true }, "lock");
        await configureScreen(app, { paused: true });

        await removePicture(app, firstId);

        const currentIds = ["home", "lock"].map(
            (screen) => getCurrentPicture(app, screen).id
        );
        expect(currentIds).toEqual([secondId, secondId]);
    });

    test("keeps the rendered file on screen when it was the last one", async () => {
        const app = await createTestStore({ pictureCount: 1 });

        await removePicture(app, getCurrentPicture(app).id);

        expect(app.services.files.getPaths()).toEqual([
            app.services.wallpaper.getDeviceState().home.path
        ]);
    });
});

describe("deleting an album", () => {
    /** The returned `deletedId` is used by a rule, a mode, a crop and a single picture. */
    const createApp = async () => {
        const app = await createTestStore({ pictureCount: 2 });
        const deletedId = await addTestAlbum(app, { pictureCount: 2 });
        const [pictureId] = getPictureIds(app, deletedId);
        const crop = { fit: "fill", scale: 2, offsetX: 0, offsetY: 0 };
        await addTestRule(app, { albumId: deletedId, start: "09:00", end: "17:00" });
        await enableDeviceMode(app, "charging", deletedId);
        await app.store.dispatch(chooseSource({ screens: ["lock"], pictureId }));
        await app.store.dispatch(savePictureCrop({ pictureId, screen: "lock", crop }));
        app.services.storage.clearCalls();
        await app.store.dispatch(deleteAlbum(deletedId));
        return { ...app, deletedId, pictureId };
    };

    test("leaves no reference to it and none of its files", async () => {
        const app = await createApp();

        expect(getStoredText(app) + app.services.files.getPaths().join()).not.toContain(
            app.deletedId
        );
    });

    test("removes its uses in one write", async () => {
        const { services } = await createApp();

        const [[firstWrite]] = services.storage.getCalls("set");

        expect(Object.keys(firstWrite)).toEqual(
            expect.arrayContaining([
                "albums",
                "modes",
                "rotation",
                "screens",
                "timeRules",
                "chunkCounts"
            ])
        );
    });

    test.each([
        [
            "a rule",
            ({ deletedId }) =>
                saveTimeRule({
                    screen: "home",
                    albumId: deletedId,
                    start: "09:00",
                    end: "17:00",
                    weekdays: 1
                })
        ],
        ["a mode", ({ deletedId }) => saveMode({ name: "Trip", lockAlbumId: deletedId })],
        [
            "a default album",
            ({ deletedId }) => chooseSource({ screens: ["home"], albumId: deletedId })
        ],
        [
            "a single picture",
            ({ pictureId }) => chooseSource({ screens: ["home"], pictureId })
        ],
        [
            "an album edit",
            ({ deletedId }) => updateAlbum({ albumId: deletedId, name: "Trip" })
        ]
    ])("refuses %s that still refers to it", async (description, createEdit) => {
        const app = await createApp();

        await expect(app.store.dispatch(createEdit(app))).rejects.toThrow(
            UserFacingError
        );
    });

    test("moves the screen on to its next source", async () => {
        const app = await createApp();

        expect(getCurrentPicture(app).albumId).toBe(app.albumId);
    });
});
