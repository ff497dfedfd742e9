import { Skia } from "@shopify/react-native-skia";
import { range } from "es-toolkit";

import { DESIGN_CATALOG, STARTER_DESIGNS } from "@/designs/catalog";
import { addDesignToAlbum, ensureDesignPicture } from "@/operations/designs/addDesign";
import { encodeDesign } from "@/operations/designs/encodeDesign";
import { saveDesignToGallery } from "@/operations/designs/saveToGallery";
import { createStarterAlbum } from "@/operations/designs/starterAlbum";
import { chooseSource, updateScreen } from "@/operations/schedule";
import { selectStoredState } from "@/state/records";
import { storedStateSchema } from "@/state/schema";
import { selectAlbumPictures, selectAllPictures } from "@/state/selectors/pictures";
import { SCREENS } from "@/utils/screens";

import { getDesignDifference } from "../../support/designPixels";
import { createFakeServices } from "../../support/fakeServices";
import { createKillableServices } from "../../support/faults";
import { addTestAlbum, createTestStore } from "../../support/testStore";

const [DESIGN, OTHER_DESIGN] = DESIGN_CATALOG;

const createStoreWithAlbum = async () => {
    const testApp = await createTestStore();
    return { ...testApp, albumId: await addTestAlbum(testApp) };
};

const startWithDesigns = (store, options) =>
    store.dispatch(
        createStarterAlbum({
            onProgress: () => {},
            signal: new AbortController().signal,
            ...options
        })
    );

const expectEmptyLibrary = (store, services) => {
    expect(store.getState().albums).toEqual([]);
    expect(store.getState().screens.home.defaultAlbumId).toBeNull();
    expect(services.files.getPaths("pictures")).toEqual([]);
};

test("encodeDesign disposes its surface and image", () => {
    const size = { width: 9, height: 20 };
    const surface = Skia.Surface.Make(size.width, size.height);
    const image = surface.makeImageSnapshot();
    jest.spyOn(Skia.Surface, "Make").mockReturnValueOnce(surface);
    jest.spyOn(surface, "makeImageSnapshot").mockReturnValueOnce(image);

    encodeDesign(DESIGN, size, "png");

    expect([surface.ref.isDeleted(), image.ref.isDeleted()]).toEqual([true, true]);
});

describe("addDesignToAlbum", () => {
    test("stores a lossless picture of the screen's size", async () => {
        const { store, services, albumId } = await createStoreWithAlbum();

        await store.dispatch(addDesignToAlbum({ design: DESIGN, albumId }));

        const [picture] = selectAlbumPictures(store.getState(), albumId);
        const bytes = await services.files.readBytes(picture.localPath);
        expect(picture).toMatchObject(store.getState().session.screenSize);
        expect(getDesignDifference(bytes, DESIGN)).toBe(0);
    });

    test("stores a snapshot with its own id, in the stored format", async () => {
        const { store, services, albumId } = await createStoreWithAlbum();
        const { id, name, ...expectedFields } = DESIGN;

        await store.dispatch(addDesignToAlbum({ design: DESIGN, albumId }));

        const state = (await createTestStore({ services })).store.getState();
        const [picture] = selectAlbumPictures(state, albumId);
        expect(picture).toMatchObject({ origin: "design", design: expectedFields });
        expect(picture.design.id).not.toBe(id);
        expect(
            storedStateSchema.safeParse(selectStoredState(state)).error
        ).toBeUndefined();
    });

    test("adds an edited design but not an identical one", async () => {
        const { store, albumId } = await createStoreWithAlbum();
        const results = [];

        for (const design of [DESIGN, DESIGN, { ...DESIGN, seed: DESIGN.seed + 1 }]) {
            results.push(await store.dispatch(addDesignToAlbum({ design, albumId })));
        }

        expect(results).toEqual(["added", "duplicate", "added"]);
        expect(selectAlbumPictures(store.getState(), albumId)).toHaveLength(2);
    });

    test("sets the wallpaper when it fills an assigned empty album", async () => {
        const { store, services, albumId } = await createStoreWithAlbum();
        await store.dispatch(chooseSource({ screens: ["home"], albumId }));

        await store.dispatch(addDesignToAlbum({ design: DESIGN, albumId }));

        const { bytes } = services.wallpaper.getDeviceState().home;
        expect(getDesignDifference(bytes, DESIGN)).toBeLessThan(1);
    });

    test("rejects for a deleted album", async () => {
        const { store } = await createTestStore();

        await expect(
            store.dispatch(addDesignToAlbum({ design: DESIGN, albumId: "deleted" }))
        ).rejects.toMatchObject({ userMessage: "This album no longer exists" });
    });
});

describe("ensureDesignPicture", () => {
    test("collects new designs in one album", async () => {
        const { store } = await createTestStore();

        await store.dispatch(ensureDesignPicture(DESIGN));
        await store.dispatch(ensureDesignPicture(OTHER_DESIGN));

        expect(store.getState().albums).toMatchObject([{ name: "My designs" }]);
        expect(selectAllPictures(store.getState())).toHaveLength(2);
    });

    test("reuses the picture of any album", async () => {
        const { store, albumId } = await createStoreWithAlbum();
        await store.dispatch(addDesignToAlbum({ design: DESIGN, albumId }));

        const pictureId = await store.dispatch(ensureDesignPicture(DESIGN));

        expect(selectAllPictures(store.getState())).toMatchObject([
            { id: pictureId, albumId }
        ]);
    });

    test("creates no album when the picture cannot be written", async () => {
        const { store, services } = await createTestStore();
        services.files.rejectNextCall(new Error("EIO"));

        await expect(store.dispatch(ensureDesignPicture(DESIGN))).rejects.toThrow("EIO");

        expectEmptyLibrary(store, services);
    });
});

describe("saveDesignToGallery", () => {
    test.each([
        ["granted", "saved"],
        ["denied", "denied"],
        ["blocked", "blocked"]
    ])(
        "permission %s gives %s and leaves no file",
        async (permission, expectedStatus) => {
            const { store, services } = await createTestStore();
            services.gallery.setPermission(permission);

            expect(await store.dispatch(saveDesignToGallery(DESIGN))).toBe(
                expectedStatus
            );
            expect(services.files.getPaths("temporary")).toEqual([]);
        }
    );

    test("names the file after the design and the time", async () => {
        const { store, services } = await createTestStore();

        await store.dispatch(saveDesignToGallery({ ...DESIGN, name: "Blue Hills" }));

        expect(services.gallery.getCalls()).toEqual([
            ["temporary/wallturn-blue-hills-20270111-120000.png"]
        ]);
    });

    test("rejects on a full disk and leaves no partial file", async () => {
        const { store, services } = await createTestStore();
        services.files.setFreeBytes(10);

        await expect(store.dispatch(saveDesignToGallery(DESIGN))).rejects.toMatchObject({
            userMessage: expect.stringContaining("free storage")
        });
        expect(services.files.getPaths("temporary")).toEqual([]);
    });
});

describe("createStarterAlbum", () => {
    test("both screens change at the next lock, even if one was paused", async () => {
        const { store, services } = await createTestStore();
        await store.dispatch(updateScreen({ screen: "lock", changes: { paused: true } }));
        await startWithDesigns(store);
        services.wallpaper.clearCalls();

        await services.wallpaper.lockScreen();

        expect(services.wallpaper.getCalls().map(([screen]) => screen)).toEqual(SCREENS);
    });

    test("reports each rendered design", async () => {
        const { store } = await createTestStore();
        const onProgress = jest.fn();

        await startWithDesigns(store, { onProgress });

        expect(onProgress.mock.calls.flat()).toEqual(
            range(1, STARTER_DESIGNS.length + 1)
        );
    });

    test("leaves nothing after a cancellation", async () => {
        const { store, services } = await createTestStore();
        const controller = new AbortController();
        const options = {
            signal: controller.signal,
            onProgress: () => controller.abort()
        };

        expect(await startWithDesigns(store, options)).toBeNull();

        expectEmptyLibrary(store, services);
    });

    test("leaves nothing when the storage write fails", async () => {
        const { store, services } = await createTestStore();
        services.storage.rejectNextCall(new Error("SQLITE_FULL"));

        await expect(startWithDesigns(store)).rejects.toThrow();

        expectEmptyLibrary(store, services);
    });

    test("leaves nothing when the process is killed before the storage write", async () => {
        const services = createFakeServices();
        const hasPictureFiles = () => services.files.getPaths("pictures").length > 0;
        const killable = createKillableServices(
            services,
            (callName) => callName === "storage.set" && hasPictureFiles()
        );
        startWithDesigns((await createTestStore(killable)).store);
        await killable.killed;

        const { store } = await createTestStore({ services });

        expectEmptyLibrary(store, services);
    });

    test("is complete when the process is killed right after the storage write", async () => {
        const services = createFakeServices();
        const killable = createKillableServices(services, () =>
            JSON.stringify(services.storage.getRows()).includes("Designs")
        );
        startWithDesigns((await createTestStore(killable)).store);
        await killable.killed;

        const state = (await createTestStore({ services })).store.getState();

        expect(services.files.getPaths("pictures")).toHaveLength(STARTER_DESIGNS.length);
        expect(selectAllPictures(state)).toHaveLength(STARTER_DESIGNS.length);
        expect(state.screens.lock.defaultAlbumId).toBe(state.albums[0].id);
    });
});
