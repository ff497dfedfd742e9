import { DESIGN_CATALOG } from "@/designs/catalog";
import { createThumbnailCache } from "@/operations/designs/thumbnailCache";
import { getThumbnailSize } from "@/operations/designs/thumbnailFiles";

import { createFakeServices } from "../../support/fakeServices";
import { decodeBitmap } from "../../support/pixels";

const SCREEN_SIZE = { width: 54, height: 120 };
const [FIRST_DESIGN, SECOND_DESIGN, THIRD_DESIGN] = DESIGN_CATALOG;

const createCache = (services, options) =>
    createThumbnailCache({
        services,
        screenSize: SCREEN_SIZE,
        onError: jest.fn(),
        ...options
    });

const loadThumbnail = async (cache, design) => {
    cache.requestThumbnail(design, () => {});
    await jest.runAllTimersAsync();
    return cache.getStoredPath(design);
};

beforeEach(() => jest.useFakeTimers());

test.each([
    [1080, 2400, { width: 216, height: 480 }],
    [540, 1200, { width: 180, height: 400 }],
    [1600, 2560, { width: 216, height: 346 }]
])("a screen of %ix%i has thumbnails of %j", (width, height, expectedSize) => {
    expect(getThumbnailSize({ width, height })).toEqual(expectedSize);
});

test("stores a requested thumbnail as an image file", async () => {
    const services = createFakeServices();

    const path = await loadThumbnail(createCache(services), FIRST_DESIGN);

    const bitmap = decodeBitmap(await services.files.readBytes(path));
    expect(bitmap).toMatchObject(getThumbnailSize(SCREEN_SIZE));
});

test("renders visible designs before earlier requests", async () => {
    const cache = createCache(createFakeServices());
    const readyDesigns = [];
    for (const design of [FIRST_DESIGN, SECOND_DESIGN, THIRD_DESIGN]) {
        cache.requestThumbnail(design, () => readyDesigns.push(design));
    }

    cache.setVisibleDesigns([THIRD_DESIGN]);
    await jest.runAllTimersAsync();

    expect(readyDesigns).toEqual([THIRD_DESIGN, FIRST_DESIGN, SECOND_DESIGN]);
});

test("renders one thumbnail per task", async () => {
    const services = createFakeServices();
    const cache = createCache(services);
    const countInNextTask = jest.fn(() => services.files.getPaths("thumbnails").length);

    cache.requestThumbnail(FIRST_DESIGN, () => setTimeout(countInNextTask, 0));
    await loadThumbnail(cache, SECOND_DESIGN);

    expect(countInNextTask).toHaveReturnedWith(1);
});

test("renders nothing while the visible rows keep changing", async () => {
    const cache = createCache(createFakeServices());
    cache.requestThumbnail(FIRST_DESIGN, () => {});

    for (const design of DESIGN_CATALOG.slice(0, 10)) {
        cache.setVisibleDesigns([design]);
        await jest.advanceTimersByTimeAsync(50);
    }

    expect(cache.getStoredPath(FIRST_DESIGN)).toBeNull();
});

test("skips a cancelled request", async () => {
    const services = createFakeServices();
    const cache = createCache(services);

    cache.requestThumbnail(FIRST_DESIGN, () => {})();
    const path = await loadThumbnail(cache, SECOND_DESIGN);

    expect(services.files.getPaths("thumbnails")).toEqual([path]);
});

test("renders once for two requests of one design", async () => {
    const services = createFakeServices();
    const cache = createCache(services);
    const onReady = jest.fn();

    cache.requestThumbnail(FIRST_DESIGN, onReady);
    cache.requestThumbnail(FIRST_DESIGN, onReady);
    await jest.runAllTimersAsync();

    expect(onReady).toHaveBeenCalledTimes(2);
    expect(services.files.getCalls("writeBytes")).toHaveLength(1);
});

test("reuses a file after a restart", async () => {
    const services = createFakeServices();
    const expectedPath = await loadThumbnail(createCache(services), FIRST_DESIGN);

    expect(await loadThumbnail(createCache(services), FIRST_DESIGN)).toBe(expectedPath);
    expect(services.files.getCalls("writeBytes")).toHaveLength(1);
});

test.each([
    ["app version", { version: "0.9.0" }],
    ["screen size", { screenSize: { width: 90, height: 120 } }],
    ["design's colours", { changes: { colors: ["#000000", "#ffffff"] } }],
    ["design's seed", { changes: { seed: FIRST_DESIGN.seed + 1 } }]
])("replaces the file when the %s changed", async (_, previous) => {
    const services = createFakeServices();
    const { version = services.application.getVersion(), screenSize = SCREEN_SIZE } =
        previous;
    const previousCache = createCache(
        { ...services, application: { getVersion: () => version } },
        { screenSize }
    );
    const stalePath = await loadThumbnail(previousCache, {
        ...FIRST_DESIGN,
        ...previous.changes
    });

    const path = await loadThumbnail(createCache(services), FIRST_DESIGN);

    expect(path).not.toBe(stalePath);
    expect(services.files.getPaths("thumbnails")).toEqual([path]);
});

test("reports a full disk once, and publishes no truncated file", async () => {
    const services = createFakeServices();
    const onError = jest.fn();
    const cache = createCache(services, { onError });
    services.files.setFreeBytes(10);

    expect(await loadThumbnail(cache, FIRST_DESIGN)).toBeNull();
    expect(await loadThumbnail(cache, SECOND_DESIGN)).toBeNull();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(services.files.getPaths("thumbnails")).toEqual(["thumbnails/partial"]);
});

test("retries a failed thumbnail at its next request", async () => {
    const services = createFakeServices();
    const cache = createCache(services);
    services.files.rejectNextCall(new Error("ENOSPC"));
    await loadThumbnail(cache, FIRST_DESIGN);

    expect(await loadThumbnail(cache, FIRST_DESIGN)).toMatch(/\.jpg$/);
});
